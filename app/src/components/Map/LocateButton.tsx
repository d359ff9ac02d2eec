import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Position } from '../../domain/geometry';
import { useConfirm } from '../../providers/dialogs';
import { useGuestServices } from '../../providers/services';
import { useToast } from '../../providers/toasts';
import { useUserLocation } from '../../providers/useUserLocation';
import { IconButton } from '../ui/IconButton';

export function LocateButton({
    onLocate,
}: {
    onLocate: (position: Position) => void;
}): ReactElement {
    const { t } = useTranslation(['map', 'common']);
    const { openSettings } = useGuestServices();
    const { permission, locate } = useUserLocation();
    const confirm = useConfirm();
    const showToast = useToast();
    const [isLocating, setIsLocating] = useState(false);

    async function explainDenial(): Promise<void> {
        const shouldOpenSettings = await confirm({
            title: t('locate.deniedTitle'),
            message: t(openSettings ? 'locate.deniedInSettings' : 'locate.deniedInBrowser'),
            confirmLabel: t(openSettings ? 'common:openSettings' : 'common:ok'),
            cancelLabel: openSettings ? t('locate.notNow') : null,
        });
        if (shouldOpenSettings) {
            await openSettings?.();
        }
    }

    async function handlePress(): Promise<void> {
        setIsLocating(true);
        const result = await locate().finally(() => setIsLocating(false));
        if (result.status === 'located') {
            onLocate(result.fix);
        } else if (result.status === 'denied') {
            await explainDenial();
        } else {
            showToast({ message: t('locate.unavailable') });
        }
    }

    const isDenied = permission === 'denied' || permission === 'blocked';
    return (
        <IconButton
            icon={isDenied ? 'crosshairs-off' : 'crosshairs-gps'}
            label={t('locate.label')}
            variant="map"
            isLoading={isLocating}
            onPress={handlePress}
        />
    );
}
