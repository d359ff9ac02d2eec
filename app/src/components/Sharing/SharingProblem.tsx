import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/services';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface SharingProblemProps {
    isPermissionMissing: boolean;
    hasTaskFailed: boolean;
}

/** What keeps the phone from sharing, with the way to Settings. */
export function SharingProblem({
    isPermissionMissing,
    hasTaskFailed,
}: SharingProblemProps): ReactElement | null {
    const { t } = useTranslation(['sharing', 'common']);
    const { openSettings } = useServices();
    if (!isPermissionMissing && !hasTaskFailed) {
        return null;
    }
    return (
        <>
            <Notice
                tone="danger"
                icon="map-marker-off-outline"
                title={t(isPermissionMissing ? 'permission.blockedTitle' : 'taskFailed.title')}
                message={t(
                    isPermissionMissing ? 'permission.blockedMessage' : 'taskFailed.message',
                )}
            />
            {openSettings && (
                <Button
                    variant="card"
                    icon="cog-outline"
                    label={t('common:openSettings')}
                    onPress={openSettings}
                />
            )}
        </>
    );
}
