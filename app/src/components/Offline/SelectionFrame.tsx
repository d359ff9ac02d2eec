import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Point, Frame } from '../../domain/offline/selection';
import { LIGHT_COLORS, MAP_COLORS } from '../../theme/colors';
import { FLOATING_SHADOW, TOUCH_TARGET } from '../../theme/tokens';

/** How far a screen reader's adjust gesture moves a corner. */
const ADJUST_STEP_PT = 24;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** `moved` is the corner under the finger, and `fixed` the opposite one. */
type SpanHandler = (fixed: Point, moved: Point) => void;

interface CornerHandleProps {
    label: string;
    position: Point;
    opposite: Point;
    color: string;
    onSpan: SpanHandler;
}

function CornerHandle({
    label,
    position,
    opposite,
    color,
    onSpan,
}: CornerHandleProps): ReactElement {
    const [dragStart, setDragStart] = useState({ position, opposite });
    const drag = Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .onBegin(() => setDragStart({ position, opposite }))
        .onUpdate(({ translationX, translationY }) =>
            onSpan(dragStart.opposite, {
                x: dragStart.position.x + translationX,
                y: dragStart.position.y + translationY,
            }),
        );

    function adjustCorner(actionName: string): void {
        const step = actionName === 'increment' ? ADJUST_STEP_PT : -ADJUST_STEP_PT;
        onSpan(opposite, {
            x: position.x + Math.sign(position.x - opposite.x) * step,
            y: position.y + Math.sign(position.y - opposite.y) * step,
        });
    }

    return (
        <GestureDetector gesture={drag}>
            <View
                accessible
                role="slider"
                aria-label={label}
                aria-valuenow={Math.round(Math.abs(position.x - opposite.x))}
                accessibilityActions={ADJUST_ACTIONS}
                onAccessibilityAction={({ nativeEvent }) => adjustCorner(nativeEvent.actionName)}
                style={[styles.handle, { left: position.x, top: position.y }]}
            >
                <View style={[styles.knob, { borderColor: color }]} />
            </View>
        </GestureDetector>
    );
}

interface SelectionFrameProps {
    frame: Frame;
    isValid: boolean;
    /** While true, a drag draws a new frame instead of moving the map. */
    isDrawing: boolean;
    onSpan: SpanHandler;
    onDrawEnd: () => void;
}

/** The rectangle over the map. Touches between its corner handles reach the map. */
export function SelectionFrame({
    frame: { left, top, right, bottom },
    isValid,
    isDrawing,
    onSpan,
    onDrawEnd,
}: SelectionFrameProps): ReactElement {
    const { t } = useTranslation('offline');
    const color = isValid ? LIGHT_COLORS.positiveFill : LIGHT_COLORS.dangerFill;
    const height = bottom - top;
    const draw = Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .onUpdate(({ x, y, translationX, translationY }) =>
            onSpan({ x: x - translationX, y: y - translationY }, { x, y }),
        )
        .onEnd(onDrawEnd);
    const corners = [
        ['topLeft', { x: left, y: top }, { x: right, y: bottom }],
        ['topRight', { x: right, y: top }, { x: left, y: bottom }],
        ['bottomLeft', { x: left, y: bottom }, { x: right, y: top }],
        ['bottomRight', { x: right, y: bottom }, { x: left, y: top }],
    ] as const;

    return (
        <>
            <View style={styles.drawing}>
                <View style={[styles.shade, { top: 0, height: top, left: 0, right: 0 }]} />
                <View style={[styles.shade, { top: bottom, bottom: 0, left: 0, right: 0 }]} />
                <View style={[styles.shade, { top, height, left: 0, width: left }]} />
                <View style={[styles.shade, { top, height, left: right, right: 0 }]} />
                <View
                    style={[
                        styles.border,
                        { top, height, left, width: right - left, borderColor: color },
                    ]}
                />
            </View>
            {isDrawing ? (
                <GestureDetector gesture={draw}>
                    <View style={StyleSheet.absoluteFill} />
                </GestureDetector>
            ) : (
                corners.map(([name, position, opposite]) => (
                    <CornerHandle
                        key={name}
                        label={t(`selection.corner.${name}`)}
                        position={position}
                        opposite={opposite}
                        color={color}
                        onSpan={onSpan}
                    />
                ))
            )}
        </>
    );
}

const styles = StyleSheet.create({
    drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    shade: { position: 'absolute', backgroundColor: MAP_COLORS.nightShade, opacity: 0.25 },
    border: { position: 'absolute', borderWidth: 3 },
    handle: {
        position: 'absolute',
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        marginLeft: -TOUCH_TARGET / 2,
        marginTop: -TOUCH_TARGET / 2,
        alignItems: 'center',
        justifyContent: 'center',
    },
    knob: {
        width: 26,
        height: 26,
        borderRadius: 13,
        borderWidth: 4,
        backgroundColor: MAP_COLORS.halo,
        boxShadow: FLOATING_SHADOW,
    },
});
