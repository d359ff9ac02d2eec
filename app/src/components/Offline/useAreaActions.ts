import { useTranslation } from 'react-i18next';

import type { OfflineArea } from '../../domain/offline/area';
import { estimateAreaDownload, needsMeteredConsent } from '../../domain/offline/limits';
import { useConfirm } from '../../providers/dialogs';
import { useFormatters } from '../../providers/formatters';
import { useServices } from '../../providers/services';
import { useErrorToast } from '../../providers/useErrorToast';
import { useRequireAccount } from '../Account/useRequireAccount';
import { useObstacles } from './useObstacles';

interface AreaActions {
    /** Downloads, resumes or updates the area. */
    startDownload: () => void;
    pauseDownload: () => void;
    deleteArea: () => void;
}

export function useAreaActions(area: OfflineArea): AreaActions {
    const { offlineAreas, network, getFreeDiskBytes, getTime } = useServices();
    const { t } = useTranslation(['offline', 'common']);
    const { formatBytes } = useFormatters();
    const { explainObstacle } = useObstacles();
    const requireAccount = useRequireAccount();
    const confirm = useConfirm();
    const showError = useErrorToast();

    function confirmMeteredDownload(downloadBytes: number): Promise<boolean> {
        return confirm({
            title: t('metered.title'),
            message: t('metered.message', { size: formatBytes(downloadBytes) }),
            confirmLabel: t('action.download'),
            cancelLabel: t('metered.cancel'),
        });
    }

    async function queueDownload(): Promise<void> {
        const areas = offlineAreas.areas.getValue();
        const estimate = estimateAreaDownload(area, areas, getFreeDiskBytes(), getTime());
        const { isOnline, isMetered } = network.getValue();
        const obstacle = isOnline ? estimate.exceededLimit : 'no_network';
        if (obstacle) {
            explainObstacle(obstacle);
            return;
        }
        const needsConsent = needsMeteredConsent(estimate.downloadBytes, isMetered);
        if (!needsConsent || (await confirmMeteredDownload(estimate.downloadBytes))) {
            await offlineAreas.queueDownload(area.id, { isMeteredAllowed: needsConsent });
        }
    }

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await confirm({
            title: t('deletion.title', { name: area.name }),
            message: t('deletion.message'),
            confirmLabel: t('common:delete'),
            isDestructive: true,
        });
        if (isConfirmed) {
            await offlineAreas.deleteArea(area.id);
        }
    }

    return {
        startDownload: () => requireAccount('offline', () => void queueDownload().catch(showError)),
        pauseDownload: () => void offlineAreas.pauseDownload(area.id).catch(showError),
        deleteArea: () => void confirmDeletion().catch(showError),
    };
}
