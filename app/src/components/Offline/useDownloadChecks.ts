import { useTranslation } from 'react-i18next';

import { LARGE_DOWNLOAD_BYTES, MAX_AREA_COUNT, type SizeLimit } from '../../domain/offline/limits';
import { useConfirm } from '../../providers/dialogs';
import { useFormatters } from '../../providers/formatters';
import { useServices } from '../../providers/services';
import type { DownloadOptions } from '../../services/offline/offlineAreas';

type Obstacle = SizeLimit | 'area_count' | 'no_network';

interface DownloadChecks {
    describeObstacle: (obstacle: Obstacle) => { title: string; message: string };
    explainObstacle: (obstacle: Obstacle) => void;
    /** Asks before a large download on mobile data. Resolves to null when the user declines. */
    requestConsent: (downloadBytes: number) => Promise<DownloadOptions | null>;
}

export function useDownloadChecks(): DownloadChecks {
    const { t } = useTranslation(['offline', 'common']);
    const { network, getFreeDiskBytes } = useServices();
    const { formatBytes } = useFormatters();
    const confirm = useConfirm();

    const describeObstacle: DownloadChecks['describeObstacle'] = (obstacle) => {
        const values = { maxCount: MAX_AREA_COUNT, freeSize: formatBytes(getFreeDiskBytes()) };
        return {
            title: t(`limit.${obstacle}.title`, values),
            message: t(`limit.${obstacle}.message`, values),
        };
    };

    return {
        describeObstacle,
        explainObstacle: (obstacle) =>
            void confirm({
                ...describeObstacle(obstacle),
                confirmLabel: t('common:ok'),
                cancelLabel: null,
            }),
        requestConsent: async (downloadBytes) => {
            if (!network.getValue().isMetered || downloadBytes < LARGE_DOWNLOAD_BYTES) {
                return { isMeteredAllowed: false };
            }
            const isConfirmed = await confirm({
                title: t('metered.title'),
                message: t('metered.message', { size: formatBytes(downloadBytes) }),
                confirmLabel: t('action.download'),
                cancelLabel: t('metered.cancel'),
            });
            return isConfirmed ? { isMeteredAllowed: true } : null;
        },
    };
}
