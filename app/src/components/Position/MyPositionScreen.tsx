import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../providers/services';
import { useToast } from '../../providers/toasts';
import { useUserLocation } from '../../providers/useUserLocation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { CoordinatesCard } from './CoordinatesCard';
import { NearestShelter } from './NearestShelter';

const EMERGENCY_URL = 'tel:112';

export function MyPositionScreen(): ReactElement {
    const { t } = useTranslation(['follow', 'common']);
    const { openUrl, openSettings } = useServices();
    const showToast = useToast();
    const { permission, fix, locate } = useUserLocation({ isWatching: true });
    const isRefused = permission === 'denied' || permission === 'blocked';

    // Battery mode would otherwise delay the first fix.
    useEffect(() => void locate(), [locate]);

    const callEmergency = (): Promise<void> =>
        openUrl(EMERGENCY_URL).catch(() => showToast({ message: t('position.callFailed') }));

    return (
        <Screen
            title={t('position.title')}
            footer={
                <>
                    <Button
                        label={t('position.call')}
                        icon="phone"
                        variant="danger"
                        style={styles.call}
                        onPress={callEmergency}
                    />
                    <Text variant="caption" color="secondaryText" style={styles.hint}>
                        {t('position.callHint')}
                    </Text>
                </>
            }
        >
            {fix && <CoordinatesCard fix={fix} />}
            {fix && <NearestShelter from={fix} />}
            {isRefused && (
                <EmptyState
                    icon="crosshairs-off"
                    title={t('permission.title')}
                    message={t('position.deniedMessage')}
                >
                    <Button label={t('common:openSettings')} onPress={() => openSettings?.()} />
                </EmptyState>
            )}
            {!fix && !isRefused && (
                <EmptyState
                    icon="crosshairs-question"
                    title={t('locating.title')}
                    message={t('position.locatingMessage')}
                >
                    <Button label={t('common:retry')} variant="card" onPress={locate} />
                </EmptyState>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({ call: { minHeight: 56 }, hint: { textAlign: 'center' } });
