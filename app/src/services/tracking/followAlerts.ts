import { getBearing, getCompassPoint } from '../../domain/geometry';
import { type FollowState, isOffRoute } from '../../domain/route/followState';
import { createFormatters } from '../../i18n/formatters';
import { createI18n } from '../../i18n/i18n';
import type { CoreServices } from '../coreServices';
import type { NotificationText, TrackingAdapters } from './adapters';

const NOTIFICATION_ID = 'following';

export type AlertDependencies = Pick<CoreServices, 'getLanguage' | 'playHaptic'> &
    Pick<TrackingAdapters, 'notifications' | 'isForeground' | 'vibrate'>;

export interface FollowAlerts {
    /** Tells the user what has changed, also when the phone is in a pocket. */
    announceChange(
        routeName: string,
        previous: FollowState | null,
        next: FollowState,
    ): Promise<void>;
    dismiss(): Promise<void>;
}

export function createFollowAlerts(dependencies: AlertDependencies): FollowAlerts {
    const { getLanguage, playHaptic, notifications, isForeground, vibrate } = dependencies;
    const dismiss = (): Promise<void> => notifications.dismiss(NOTIFICATION_ID);

    async function notifyInBackground(text: NotificationText, channelName: string): Promise<void> {
        if (!isForeground.getValue()) {
            await notifications.post({
                ...text,
                id: NOTIFICATION_ID,
                channel: 'alert',
                channelName,
            });
        }
    }

    function announceOffRoute({ fix, nearest }: FollowState): Promise<void> {
        const i18n = createI18n(getLanguage());
        const body = i18n.t('follow:wayToRoute', {
            distance: createFormatters(i18n).formatDistance(nearest.offsetM),
            toward: i18n.t(`compassToward.${getCompassPoint(getBearing(fix, nearest.position))}`),
        });
        vibrate();
        return notifyInBackground(
            { title: i18n.t('follow:offRoute'), body },
            i18n.t('follow:channelName'),
        );
    }

    function announceFinish(routeName: string): Promise<void> {
        const { t } = createI18n(getLanguage());
        playHaptic('success');
        return notifyInBackground(
            { title: t('follow:finished'), body: routeName },
            t('follow:channelName'),
        );
    }

    return {
        announceChange: async (routeName, previous, next) => {
            if (next.finishedAt !== null && !previous?.finishedAt) {
                await announceFinish(routeName);
            } else if (isOffRoute(next) && !previous?.deviation.hasAlarmed) {
                await announceOffRoute(next);
            } else if (previous?.deviation.hasAlarmed && !next.deviation.hasAlarmed) {
                await dismiss();
            }
        },
        dismiss,
    };
}
