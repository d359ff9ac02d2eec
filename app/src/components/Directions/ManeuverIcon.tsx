import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { DirectionsStep } from '../../services/directions/directionsService';
import { createStyles, useColors } from '../../theme/theme';
import { Icon, type IconName } from '../ui/Icon';

/** Strokes in a 24-point square. `otherRoad` is the way not taken. */
interface Arrow {
    path: string;
    otherRoad?: string;
    isMirrored?: boolean;
}

const SLIGHT = { path: 'M9 21v-7.5L18 4.5M11.5 4h7v7' };
const TURN = { path: 'M6 21v-8a4 4 0 0 1 4-4h9.5M15 4l5 5-5 5' };
const SHARP = { path: 'M6 21V5l12.5 12.5M19 11v7h-7' };
const KEEP = { path: 'M12 21v-8l7-8M13.5 4.5h6v6', otherRoad: 'M12 13 5 5' };
const RAMP = { path: 'M7 21v-4L18.5 6.5M12.5 6H19v6.5', otherRoad: 'M7 17V3' };

const SYMBOLS: Record<DirectionsStep['maneuver'], Arrow | IconName> = {
    depart: 'car',
    continue: { path: 'M12 21V4M6.5 9 12 3.5 17.5 9' },
    slight_left: { ...SLIGHT, isMirrored: true },
    slight_right: SLIGHT,
    turn_left: { ...TURN, isMirrored: true },
    turn_right: TURN,
    sharp_left: { ...SHARP, isMirrored: true },
    sharp_right: SHARP,
    keep_left: { ...KEEP, isMirrored: true },
    keep_right: KEEP,
    ramp_left: { ...RAMP, isMirrored: true },
    ramp_right: RAMP,
    merge: { path: 'M18 21c0-5-8-5-8-11V4M5 8.5l5-5 5 5', otherRoad: 'M10 10v11' },
    roundabout: {
        path: 'M12 22v-4a4.5 4.5 0 0 0 0-9V2.5M8.5 5.5 12 2l3.5 3.5',
        otherRoad: 'M12 18a4.5 4.5 0 0 1 0-9',
    },
    board_ferry: 'ferry',
    leave_ferry: 'car',
    arrive: 'parking',
};

export function ManeuverIcon({ maneuver }: Pick<DirectionsStep, 'maneuver'>): ReactElement {
    const styles = useStyles();
    const colors = useColors();
    const symbol = SYMBOLS[maneuver];
    return (
        <View style={styles.tile}>
            {typeof symbol === 'string' ? (
                <Icon name={symbol} />
            ) : (
                <Svg width={24} height={24} aria-hidden>
                    <G
                        fill="none"
                        stroke={colors.heading}
                        strokeWidth={2.4}
                        strokeLinecap="round"
                        strokeLinejoin="round"
                        transform={symbol.isMirrored ? 'translate(24 0) scale(-1 1)' : undefined}
                    >
                        {symbol.otherRoad && <Path d={symbol.otherRoad} strokeOpacity={0.3} />}
                        <Path d={symbol.path} />
                    </G>
                </Svg>
            )}
        </View>
    );
}

const useStyles = createStyles((colors) => ({
    tile: {
        width: 40,
        height: 40,
        borderRadius: 10,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.fill,
    },
}));
