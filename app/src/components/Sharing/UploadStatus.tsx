import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline, useObservable, useServices } from '../../providers/services';
import type { Share } from '../../services/sharing/shareStore';
import { getUploadIntervalMs } from '../../services/sharing/shareTracking';
import { useAppSelector } from '../../store/hooks';
import { Notice } from '../ui/Notice';
import { useFormatMoment } from './useFormatMoment';

const OVERDUE_INTERVAL_COUNT = 2.5;

/** When the link last got a position, and why it is getting none. */
export function UploadStatus({ share, now }: { share: Share; now: number }): ReactElement {
    const { status, lastUploadAt } = share;
    const { t } = useTranslation('sharing');
    const formatMoment = useFormatMoment(now);
    const { tracker, session } = useServices();
    const hasTaskFailed = useObservable(tracker.hasFailed);
    const isSessionExpired = useObservable(session.isExpired);
    const isOnline = useIsOnline();
    const isBatteryMode = useAppSelector((state) => state.preferences.isBatteryMode);
    const title =
        lastUploadAt === null
            ? t('noUpload')
            : t('lastUpload', { time: formatMoment(lastUploadAt) });

    if (status === 'remote') {
        return <Notice tone="warning" icon="cellphone" title={title} message={t('remote')} />;
    }
    if (!isOnline) {
        return (
            <Notice tone="warning" icon="cloud-off-outline" title={title} message={t('offline')} />
        );
    }
    if (lastUploadAt === null) {
        return <Notice tone="warning" icon="crosshairs-question" title={title} />;
    }
    // The screen gives the cause above the links.
    if (hasTaskFailed || isSessionExpired) {
        return <Notice tone="warning" icon="clock-alert-outline" title={title} />;
    }
    if (now - lastUploadAt > OVERDUE_INTERVAL_COUNT * getUploadIntervalMs(isBatteryMode)) {
        return (
            <Notice
                tone="warning"
                icon="clock-alert-outline"
                title={title}
                message={t('delayed')}
            />
        );
    }
    return <Notice tone="positive" icon="check-circle-outline" title={title} />;
}
