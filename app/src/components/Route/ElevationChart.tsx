import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import type { RouteDetail } from '../../api/types';
import { type ElevationProfile, getElevationAt } from '../../domain/route/elevationProfile';
import { useFormatters } from '../../providers/formatters';
import { useObservable } from '../../providers/services';
import type { MutableObservable } from '../../services/observable';
import { useColors } from '../../theme/theme';
import { Text } from '../ui/Text';
import { buildChartShape, CHART_HEIGHT } from './chartShape';
import { useFormatElevation } from './useFormatElevation';

const SCREEN_READER_STEP_COUNT = 20;

interface ElevationChartProps {
    route: RouteDetail;
    profile: ElevationProfile;
    cursorM: MutableObservable<number | null>;
}

export function ElevationChart({ route, profile, cursorM }: ElevationChartProps): ReactElement {
    const { t } = useTranslation('route');
    const colors = useColors();
    const { formatDistance } = useFormatters();
    const formatElevation = useFormatElevation();
    const [width, setWidth] = useState(1);
    const shape = useMemo(() => buildChartShape(route, profile, width), [route, profile, width]);
    const { lengthM } = route;
    const alongM = useObservable(cursorM);
    const cursor = alongM === null ? null : { alongM, elevationM: getElevationAt(profile, alongM) };
    const cursorText =
        cursor && `${formatDistance(cursor.alongM)} · ${formatElevation(cursor.elevationM)}`;
    const [lowest, highest] = [shape.lowestM, shape.highestM].map(formatElevation);

    const gesture = useMemo(() => {
        const moveCursor = ({ x }: { x: number }): void =>
            cursorM.setValue(Math.max(0, Math.min(1, x / width)) * lengthM);
        // A vertical drag is left to the sheet.
        return Gesture.Pan()
            .runOnJS(true)
            .activeOffsetX([-4, 4])
            .failOffsetY([-8, 8])
            .onBegin(moveCursor)
            .onUpdate(moveCursor);
    }, [cursorM, width, lengthM]);

    function stepCursor(stepCount: number): void {
        const nextM = (alongM ?? 0) + (stepCount * lengthM) / SCREEN_READER_STEP_COUNT;
        cursorM.setValue(Math.max(0, Math.min(lengthM, nextM)));
    }

    return (
        <View
            accessible
            role="slider"
            aria-label={t('profileLabel', { lowest, highest })}
            aria-valuemin={0}
            aria-valuemax={lengthM}
            aria-valuenow={Math.round(alongM ?? 0)}
            aria-valuetext={cursorText ?? undefined}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent }) =>
                stepCursor(nativeEvent.actionName === 'increment' ? 1 : -1)
            }
        >
            <View style={styles.labels}>
                <Text variant="caption" color="secondaryText">
                    {`${lowest} – ${highest}`}
                </Text>
                <Text variant="captionStrong" color="positive">
                    {cursorText}
                </Text>
            </View>
            <GestureDetector gesture={gesture}>
                <View
                    collapsable={false}
                    style={styles.chart}
                    onLayout={({ nativeEvent }) => setWidth(Math.max(1, nativeEvent.layout.width))}
                >
                    <Svg width={width} height={CHART_HEIGHT}>
                        <Path d={shape.areaPath} fill={colors.positiveFill} fillOpacity={0.2} />
                        <Path
                            d={shape.linePath}
                            fill="none"
                            stroke={colors.positive}
                            strokeWidth={2}
                            strokeLinejoin="round"
                        />
                        {cursor && (
                            <>
                                <Line
                                    x1={shape.getX(cursor.alongM)}
                                    x2={shape.getX(cursor.alongM)}
                                    y1={0}
                                    y2={CHART_HEIGHT}
                                    stroke={colors.outline}
                                />
                                <Circle
                                    cx={shape.getX(cursor.alongM)}
                                    cy={shape.getY(cursor.elevationM)}
                                    r={6}
                                    fill={colors.primary}
                                    stroke={colors.card}
                                    strokeWidth={2}
                                />
                            </>
                        )}
                    </Svg>
                </View>
            </GestureDetector>
            <View style={styles.labels}>
                {['0', formatDistance(lengthM / 2), formatDistance(lengthM)].map((label, index) => (
                    <Text
                        key={index}
                        variant="caption"
                        color="secondaryText"
                        style={AXIS_LABEL_STYLES[index]}
                    >
                        {label}
                    </Text>
                ))}
            </View>
        </View>
    );
}

const AXIS_LABEL_STYLES = (['left', 'center', 'right'] as const).map((textAlign) => ({
    flex: 1,
    textAlign,
}));

const styles = StyleSheet.create({
    labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
    chart: { height: CHART_HEIGHT, marginBottom: 4 },
});
