import { useTranslation } from 'react-i18next';

import {
    type AreaStatus,
    getAreaStatus,
    isAreaUsable,
    type OfflineArea,
} from '../../domain/offline/area';
import { useFormatters } from '../../providers/formatters';
import { useIsOnline, useServices } from '../../providers/services';
import { useDataset } from '../../providers/useDataset';

interface AreaDescription {
    status: AreaStatus;
    statusText: string;
    /** The size, with the counts or the progress. */
    sizeText: string;
}

export function useAreaDescription(area: OfflineArea): AreaDescription {
    const { t } = useTranslation('offline');
    const { formatBytes, formatDate } = useFormatters();
    const isOnline = useIsOnline();
    const status = getAreaStatus(area, useServices().getTime(), useDataset()?.version ?? null);
    const { tiles, content, download, sizeBytes } = area;
    const size = formatBytes(sizeBytes);
    const progress = download?.progress ?? 0;

    function getStatusText(): string {
        switch (status) {
            case 'queued':
                return t(isOnline ? 'status.queued' : 'status.waitingForNetwork');
            case 'downloading':
                return t(isAreaUsable(area) ? 'status.updating' : 'status.downloading', {
                    percent: Math.round(progress * 100),
                });
            case 'failed':
                return t(`failure.${download?.failureReason ?? 'unknown'}`);
            case 'ready':
                return t('status.ready', { date: tiles && formatDate(tiles.downloadedAt) });
            default:
                return t(`status.${status}`);
        }
    }

    function getSizeText(): string {
        if (tiles && content) {
            const places = t('placeCount', { count: content.placeCount });
            return [size, places, t('routeCount', { count: content.routeCount })].join(' · ');
        }
        return progress > 0
            ? t('partialSize', { done: formatBytes(sizeBytes * progress), total: size })
            : t('approximateSize', { size });
    }

    return { status, statusText: getStatusText(), sizeText: getSizeText() };
}
