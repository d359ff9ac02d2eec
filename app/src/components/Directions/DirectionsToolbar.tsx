import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../../theme/theme';
import { FLOATING_SHADOW, RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { BackButton } from '../ui/BackButton';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { OriginState } from './useOrigin';

const MARGIN = 12;
export const TOOLBAR_HEIGHT = TOUCH_TARGET + 2 * MARGIN;

interface DirectionsToolbarProps {
    /** The width of the side panel, if there is one. */
    left: number;
    originState: OriginState;
    onShowOverview: () => void;
}

export function DirectionsToolbar({
    left,
    originState: { origin, isLocating, setIsPicking },
    onShowOverview,
}: DirectionsToolbarProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation('directions');
    const { top } = useSafeAreaInsets();
    const name = origin
        ? (origin.name ?? t('origin.myLocation'))
        : t(isLocating ? 'origin.locating' : 'origin.notChosen');
    return (
        <View pointerEvents="box-none" style={[styles.toolbar, { top, left }]}>
            <BackButton variant="map" />
            <Touchable
                aria-label={t('origin.change', { name })}
                style={styles.origin}
                onPress={() => setIsPicking(true)}
            >
                <View style={styles.texts}>
                    <Text variant="caption" color="secondaryText" numberOfLines={1}>
                        {t('origin.label')}
                    </Text>
                    <Text variant="strong" numberOfLines={1}>
                        {name}
                    </Text>
                </View>
                <Icon name="pencil-outline" size={20} color="secondaryText" />
            </Touchable>
            <IconButton
                icon="fit-to-screen-outline"
                label={t('showWholeTrip')}
                variant="map"
                onPress={onShowOverview}
            />
        </View>
    );
}

const useStyles = createStyles((colors) => ({
    toolbar: { position: 'absolute', right: 0, padding: MARGIN, flexDirection: 'row', gap: 8 },
    origin: {
        flex: 1,
        maxWidth: 420,
        minHeight: TOUCH_TARGET,
        paddingHorizontal: 12,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        borderRadius: RADIUS,
        backgroundColor: colors.card,
        boxShadow: FLOATING_SHADOW,
    },
    texts: { flex: 1 },
}));
