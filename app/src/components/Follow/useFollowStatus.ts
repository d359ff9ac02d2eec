import { useTranslation } from 'react-i18next';

import { getBearing } from '../../domain/geometry';
import { useFormatters } from '../../providers/formatters';
import { useObservable, useServices } from '../../providers/services';
import type { FollowSession } from '../../services/tracking/following';
import { useIsFixOutdated } from '../Position/useIsFixOutdated';
import type { IconName } from '../ui/Icon';

/** A phone that allows only approximate location reports no better than this. */
const APPROXIMATE_ACCURACY_M = 1000;

export interface FollowStatus {
    tone: 'neutral' | 'positive' | 'warning' | 'danger';
    title: string;
    message?: string;
    icon: IconName;
    /** The direction to the route. */
    bearing?: number;
    onPress?: () => void;
}

/** Returns what most needs the user's attention, or null while all is well. */
export function useFollowStatus({ route, state }: FollowSession): FollowStatus | null {
    const { t } = useTranslation('follow');
    const { formatDistance, formatTime, formatToward } = useFormatters();
    const { tracker, lastFix, openSettings } = useServices();
    const hasFailed = useObservable(tracker.hasFailed);
    const accuracyM = useObservable(lastFix)?.accuracyM ?? 0;
    const isSignalLost = useIsFixOutdated(state?.fix ?? null);

    function buildSettingsWarning(
        cause: 'locationOff' | 'approximate',
        icon: IconName,
    ): FollowStatus {
        return {
            tone: 'warning',
            icon,
            title: t(`${cause}.title`),
            message: t(`${cause}.message`),
            onPress: () => void openSettings?.(),
        };
    }

    if (state?.finishedAt) {
        return {
            tone: 'positive',
            icon: 'flag-checkered',
            title: t('finished'),
            message: route.detail.name,
        };
    }
    if (hasFailed) {
        return buildSettingsWarning('locationOff', 'crosshairs-off');
    }
    if (accuracyM >= APPROXIMATE_ACCURACY_M && (!state || isSignalLost)) {
        return buildSettingsWarning('approximate', 'crosshairs-question');
    }
    if (!state) {
        return {
            tone: 'neutral',
            icon: 'crosshairs-question',
            title: t('locating.title'),
            message: t('locating.message'),
        };
    }
    if (isSignalLost) {
        const message = t('signalLost.message', { time: formatTime(state.fix.timestamp) });
        return {
            tone: 'warning',
            icon: 'crosshairs-question',
            title: t('signalLost.title'),
            message,
        };
    }
    if (state.deviation.status === 'onRoute') {
        return null;
    }
    const bearing = getBearing(state.fix, state.nearest.position);
    const message = t('wayToRoute', {
        distance: formatDistance(state.nearest.offsetM),
        toward: formatToward(bearing),
    });
    return state.deviation.status === 'offRoute'
        ? { tone: 'danger', icon: 'navigation', title: t('offRoute'), message, bearing }
        : { tone: 'neutral', icon: 'navigation', title: t('approaching'), message, bearing };
}
