import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import { useColors } from '../../theme/theme';
import { FONTS } from '../../theme/tokens';

const SIZE = 116;
const TICK_ANGLES = Array.from({ length: 23 }, (_, index) => (index + 1) * 15);

export interface CompassProps {
    /** Where the arrow points, in degrees clockwise from north. */
    bearing: number;
    /** Where the top of the screen points. */
    heading: number;
}

export function Compass({ bearing, heading }: CompassProps): ReactElement {
    const colors = useColors();
    const { t } = useTranslation('directions');
    return (
        <Svg width={SIZE} height={SIZE} viewBox="-58 -58 116 116" aria-hidden>
            <Circle r={58} fill={colors.chrome} />
            <G transform={`rotate(${-heading})`}>
                {TICK_ANGLES.map((angle) => (
                    <Line
                        key={angle}
                        y1={-52}
                        y2={angle % 90 === 0 ? -43 : -48}
                        stroke={colors.onChrome}
                        strokeOpacity={angle % 90 === 0 ? 1 : 0.45}
                        strokeWidth={1.5}
                        transform={`rotate(${angle})`}
                    />
                ))}
                <SvgText
                    y={-41}
                    textAnchor="middle"
                    fontFamily={FONTS.bold}
                    fontSize={14}
                    fill={colors.onChrome}
                >
                    {t('straightLine.north')}
                </SvgText>
                <Path
                    d="M0-33 18 22 0 12-18 22z"
                    fill={colors.activeOnChrome}
                    stroke={colors.activeOnChrome}
                    strokeWidth={3}
                    strokeLinejoin="round"
                    transform={`rotate(${bearing})`}
                />
            </G>
        </Svg>
    );
}
