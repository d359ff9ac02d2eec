import { formatCoordinates } from '@tuvalle/app/src/domain/geometry';

import type { Messages } from './messages';
import { getFix, type ShareView, type Status } from './share';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

function formatAge(ageMs: number, { locale, justNow }: Messages): string {
    const format = new Intl.RelativeTimeFormat(locale);
    if (ageMs < MINUTE_MS) {
        return justNow;
    }
    if (ageMs < 2 * HOUR_MS) {
        return format.format(-Math.floor(ageMs / MINUTE_MS), 'minute');
    }
    return ageMs < 2 * DAY_MS
        ? format.format(-Math.floor(ageMs / HOUR_MS), 'hour')
        : format.format(-Math.floor(ageMs / DAY_MS), 'day');
}

/** Returns the time of day, with the date when it is not the date of `now`. */
function formatMoment(timestamp: number, now: number, locale: string): string {
    const isToday = new Date(timestamp).toDateString() === new Date(now).toDateString();
    return new Date(timestamp).toLocaleString(locale, {
        hour: '2-digit',
        minute: '2-digit',
        ...(!isToday && { day: 'numeric', month: 'short' }),
    });
}

/** Returns the text of each `data-text` element of the page. */
export function buildTexts(
    share: ShareView,
    status: Status,
    now: number,
    messages: Messages,
): Record<string, string> {
    const { locale, notKnown } = messages;
    const { accuracyM, batteryLevel, expiresAt } = share;
    const statusTexts = {
        ...messages,
        status: messages[status],
        statusHint: status === 'live' ? '' : messages[`${status}Hint`],
    };
    const fix = getFix(share);
    if (!fix || status === 'ended') {
        return statusTexts;
    }
    return {
        ...statusTexts,
        age: messages.updated.replace('{{age}}', formatAge(now - fix.timestamp, messages)),
        time: messages.recordedAt.replace('{{time}}', formatMoment(fix.timestamp, now, locale)),
        coordinates: formatCoordinates(fix),
        accuracyValue:
            accuracyM === null ? notKnown : `±${Math.ceil(accuracyM).toLocaleString(locale)} m`,
        batteryValue: batteryLevel?.toLocaleString(locale, { style: 'percent' }) ?? notKnown,
        expiryValue: expiresAt
            ? formatMoment(Date.parse(expiresAt), now, locale)
            : messages.untilStopped,
    };
}
