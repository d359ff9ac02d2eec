import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getStoredBytes } from '../../domain/offline/area';
import { MAX_AREA_COUNT } from '../../domain/offline/limits';
import { useFormatters } from '../../providers/formatters';
import { useCurrentUser } from '../../providers/session';
import { FLOATING_SHADOW, PAGE_MARGIN, TOUCH_TARGET } from '../../theme/tokens';
import { SignedOutState } from '../Account/SignedOutState';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { PinnedText } from '../ui/textScale';
import { AreaCard } from './AreaCard';
import { resynchronizeAreas, useAccountAreas, useAreaSynchronization } from './useAreas';
import { useOpenAddArea } from './useOpenAddArea';

export function OfflineScreen(): ReactElement {
    const { t } = useTranslation('offline');
    const { formatBytes } = useFormatters();
    const queryClient = useQueryClient();
    const user = useCurrentUser();
    const areas = useAccountAreas();
    const { isEnabled, isLoading, error, refetch } = useAreaSynchronization();
    const openAddArea = useOpenAddArea();

    useFocusEffect(
        useCallback(() => {
            if (isEnabled) {
                void resynchronizeAreas(queryClient);
            }
        }, [isEnabled, queryClient]),
    );

    function renderWithoutAreas(): ReactElement {
        if (!user) {
            return <SignedOutState reason="offline" />;
        }
        if (isLoading) {
            return <Skeleton rowHeight={88} />;
        }
        if (error && isEnabled) {
            return <ErrorState error={error} onRetry={refetch} />;
        }
        return (
            <EmptyState icon="cloud-download" title={t('empty.title')} message={t('empty.message')}>
                <Button label={t('addArea')} icon="plus" onPress={() => openAddArea()} />
            </EmptyState>
        );
    }

    if (areas.length === 0) {
        return (
            <Screen isTab title={t('title')}>
                {renderWithoutAreas()}
            </Screen>
        );
    }
    return (
        <Screen isTab title={t('title')} isScrollable={false}>
            <ScrollView contentContainerStyle={styles.list} keyboardShouldPersistTaps="handled">
                <Text color="secondaryText">
                    {t('summary', {
                        areaCount: areas.length,
                        maxCount: MAX_AREA_COUNT,
                        size: formatBytes(getStoredBytes(areas)),
                    })}
                </Text>
                {[...areas].reverse().map((area) => (
                    <AreaCard key={area.id} area={area} />
                ))}
            </ScrollView>
            <PinnedText>
                <View style={styles.footer}>
                    <Button
                        label={t('addArea')}
                        icon="plus"
                        onPress={() => openAddArea()}
                        style={styles.addButton}
                    />
                </View>
            </PinnedText>
        </Screen>
    );
}

const styles = StyleSheet.create({
    list: { paddingHorizontal: PAGE_MARGIN, paddingBottom: 2 * TOUCH_TARGET, gap: 12 },
    footer: { position: 'absolute', right: PAGE_MARGIN, bottom: 16 },
    addButton: { paddingHorizontal: 20, boxShadow: FLOATING_SHADOW },
});
