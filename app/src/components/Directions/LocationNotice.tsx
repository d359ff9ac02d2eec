import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGuestServices, useObservable } from '../../providers/services';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface LocationNoticeProps {
    failure: 'denied' | 'unavailable';
    message: string;
}

/** Says why the user's position is missing, and leads to Settings when only that helps. */
export function LocationNotice({ failure, message }: LocationNoticeProps): ReactElement {
    const { t } = useTranslation(['directions', 'common']);
    const { openSettings, locationPermission } = useGuestServices();
    const isBlocked = useObservable(locationPermission) === 'blocked';
    return (
        <Notice
            tone="warning"
            icon="crosshairs-off"
            title={t(`origin.${failure}`)}
            message={message}
        >
            {isBlocked && openSettings && (
                <Button
                    label={t('common:openSettings')}
                    variant="card"
                    style={styles.button}
                    onPress={() => void openSettings()}
                />
            )}
        </Notice>
    );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', marginTop: 8 } });
