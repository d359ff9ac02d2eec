import { useTranslation } from 'react-i18next';

import type { OfflineArea } from '../../domain/offline/area';
import { estimateAreaDownload } from '../../domain/offline/limits';
import { useConfirm } from '../../providers/dialogs';
import { useFormatters } from '../../providers/formatters';
import { useServices } from '../../providers/services';
import { useToast } from '../../providers/toasts';
import { useRequireAccount } from '../Account/useRequireAccount';
import { useDownloadChecks } from './useDownloadChecks';

interface AreaActions {
    /** Downloads, resumes or updates the area. */
    startDownload: () => void;
    pauseDownload: () => void;
    deleteArea: () => void;
}

export function useAreaActions(area: OfflineArea): AreaActions {
    const { offlineAreas, network, getFreeDiskBytes, getTime } = useServices();
    const { t } = useTranslation(['offline', 'common']);
    const { formatError } = useFormatters();
    const { explainObstacle, requestConsent } = useDownloadChecks();
    const requireAccount = useRequireAccount();
    const confirm = useConfirm();
    const showToast = useToast();
    const showError = (error: unknown): void => showToast({ message: formatError(error) });

    async function queueDownload(): Promise<void> {
        const areas = offlineAreas.areas.getValue();
        const estimate = estimateAreaDownload(area, areas, getFreeDiskBytes(), getTime());
        const obstacle = network.getValue().isOnline ? estimate.exceededLimit : 'no_network';
        if (obstacle) {
            explainObstacle(obstacle);
            return;
        }
        const options = await requestConsent(estimate.downloadBytes);
        if (options) {
            await offlineAreas.queueDownload(area.id, options);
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
