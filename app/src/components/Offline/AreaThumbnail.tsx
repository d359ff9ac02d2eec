import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Polyline } from 'react-native-svg';

import { type Thumbnail, THUMBNAIL_SIDE } from '../../domain/offline/thumbnail';
import { CATEGORY_COLORS, LIGHT_COLORS, MAP_COLORS } from '../../theme/colors';
import { createStyles } from '../../theme/theme';
import { Icon } from '../ui/Icon';

const SIZE_PT = 64;
/** Decorative contour lines behind the sketch. */
const CONTOUR_PATH =
    'M-5 22C12 8 26 30 44 16S78 2 105 14M-5 44C14 28 30 54 50 38S82 22 105 36M-5 68C16 50 34 78 56 60S86 46 105 60M-5 92C18 74 38 102 60 84S88 72 105 84';

/** A sketch of the area's own routes and places, or a cloud while they are not on the phone. */
export const AreaThumbnail = memo(function AreaThumbnail({
    thumbnail,
}: {
    thumbnail?: Thumbnail;
}): ReactElement {
    const styles = useStyles();
    if (!thumbnail) {
        return (
            <View style={[styles.tile, styles.placeholder]}>
                <Icon name="cloud-download-outline" size={28} color="secondaryText" />
            </View>
        );
    }
    return (
        <View style={styles.tile} aria-hidden>
            <Svg
                width={SIZE_PT}
                height={SIZE_PT}
                viewBox={`0 0 ${THUMBNAIL_SIDE} ${THUMBNAIL_SIDE}`}
            >
                <Path
                    d={CONTOUR_PATH}
                    fill="none"
                    stroke={LIGHT_COLORS.positiveFill}
                    opacity={0.25}
                />
                <G
                    fill="none"
                    stroke={MAP_COLORS.routeLine}
                    strokeWidth={3}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                >
                    {thumbnail.lines.map((points, index) => (
                        <Polyline key={index} points={points} />
                    ))}
                </G>
                <G stroke={MAP_COLORS.halo} strokeWidth={1.5}>
                    {thumbnail.points.map(({ x, y, category }, index) => (
                        <Circle
                            key={index}
                            cx={x}
                            cy={y}
                            r={4.5}
                            fill={CATEGORY_COLORS[category]}
                        />
                    ))}
                </G>
            </Svg>
        </View>
    );
});

const useStyles = createStyles((colors) => ({
    tile: {
        width: SIZE_PT,
        height: SIZE_PT,
        borderRadius: 8,
        overflow: 'hidden',
        // Light in both themes, like a map: the darker category colours need it.
        backgroundColor: LIGHT_COLORS.positiveSurface,
    },
    placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.fill },
}));
