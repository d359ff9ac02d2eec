import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useColors } from '../../theme/theme';

const SPRUCE_PATH = 'M0 -26 8 -12H4L11 0H-11L-4 -12H-8Z';
const SPRUCE_TRANSFORMS = [
    'translate(172 116)',
    'translate(194 120) scale(0.8)',
    'translate(338 112)',
    'translate(24 114) scale(0.8)',
];
const SIGNAL_RADII = [20, 34, 48];

/** A position on a fell that signals to a house. */
export function ShareIllustration(): ReactElement {
    const colors = useColors();
    return (
        <Svg
            aria-hidden
            height={128}
            width="100%"
            viewBox="0 0 360 128"
            preserveAspectRatio="xMidYMid slice"
        >
            <Path d="M0 0H360V128H0Z" fill={colors.chrome} />
            <G fill={colors.positiveFill}>
                <Path d="M120 128C170 70 200 52 236 62S310 96 360 66V128Z" opacity={0.3} />
                <Path d="M0 98C40 92 64 62 96 62S160 112 230 106 320 98 360 104V128H0Z" />
            </G>
            {SPRUCE_TRANSFORMS.map((transform) => (
                <Path key={transform} d={SPRUCE_PATH} transform={transform} fill={colors.chrome} />
            ))}
            <G fill={colors.activeOnChrome} fillOpacity={0.16}>
                {SIGNAL_RADII.map((radius) => (
                    <Circle key={radius} cx={96} cy={58} r={radius} />
                ))}
            </G>
            <Path
                d="M112 48C160 14 236 20 272 66"
                fill="none"
                stroke={colors.activeOnChrome}
                strokeWidth={3}
                strokeLinecap="round"
                strokeDasharray="0.1 8"
            />
            <Circle cx={96} cy={58} r={10} fill={colors.onChrome} />
            <Circle cx={96} cy={58} r={6} fill={colors.chrome} />
            <Path d="M282 70 302 88H297V106H267V88H262Z" fill={colors.onChrome} />
            <Path d="M278 93H286V106H278Z" fill={colors.chrome} />
        </Svg>
    );
}
