import type { i18n as I18n } from 'i18next';

import { getBearing, getCompassPoint, getDistanceM, type Position } from '../domain/geometry';
import { getErrorMessage } from './errorMessage';

type Moment = string | number;

export interface Formatters {
    formatNumber: (value: number, fractionDigits?: number) => string;
    /** `650 m`, `7.4 km`, `124 km`. */
    formatDistance: (metres: number) => string;
    /** `NE`. */
    formatDirection: (from: Position, to: Position) => string;
    /** `12 km NE`. */
    formatDistanceAndDirection: (from: Position, to: Position) => string;
    /** `to the north-east`, for a bearing in degrees. */
    formatToward: (bearing: number) => string;
    formatDuration: (seconds: number) => string;
    formatBytes: (bytes: number) => string;
    formatDate: (moment: Moment) => string;
    formatTime: (moment: Moment) => string;
    formatError: (error: unknown) => string;
}

const LOCALES: Record<string, string> = { fi: 'fi-FI', sv: 'sv-FI', en: 'en-GB' };
const NO_BREAK_SPACE = '\u00A0';

export function createFormatters(i18n: I18n): Formatters {
    const locale = LOCALES[i18n.language];
    // Constructing an Intl formatter is slow on Hermes, so each is built once.
    const numberFormats = [0, 1, 2].map(
        (digits) =>
            new Intl.NumberFormat(locale, {
                minimumFractionDigits: digits,
                maximumFractionDigits: digits,
            }),
    );
    const dateFormat = new Intl.DateTimeFormat(locale, {
        day: 'numeric',
        month: i18n.language === 'fi' ? 'numeric' : 'short',
        year: 'numeric',
    });
    const timeFormat = new Intl.DateTimeFormat(locale, { hour: '2-digit', minute: '2-digit' });

    const formatNumber = (value: number, fractionDigits = 0): string =>
        numberFormats[fractionDigits].format(value);
    const formatQuantity = (value: number, unit: string, fractionDigits = 0): string =>
        formatNumber(value, fractionDigits) + NO_BREAK_SPACE + unit;

    function formatDistance(metres: number): string {
        if (metres < 995) {
            return formatQuantity(metres < 100 ? metres : Math.round(metres / 10) * 10, 'm');
        }
        return formatQuantity(metres / 1000, 'km', metres < 99_950 ? 1 : 0);
    }

    const formatDirection = (from: Position, to: Position): string =>
        i18n.t(`compassShort.${getCompassPoint(getBearing(from, to))}`);

    function formatDuration(seconds: number): string {
        const totalMinutes = Math.max(1, Math.round(seconds / 60));
        const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
        return [
            hours > 0 && formatQuantity(hours, 'h'),
            minutes > 0 && formatQuantity(minutes, 'min'),
        ]
            .filter(Boolean)
            .join(' ');
    }

    return {
        formatNumber,
        formatDistance,
        formatDuration,
        formatDirection,
        formatDistanceAndDirection: (from, to) =>
            `${formatDistance(getDistanceM(from, to))} ${formatDirection(from, to)}`,
        formatToward: (bearing) => i18n.t(`compassToward.${getCompassPoint(bearing)}`),
        formatBytes: (bytes) =>
            bytes < 1e9
                ? formatQuantity(Math.ceil(bytes / 1e6), i18n.t('megabytes'))
                : formatQuantity(bytes / 1e9, i18n.t('gigabytes'), 1),
        formatDate: (moment) => dateFormat.format(new Date(moment)),
        formatTime: (moment) => timeFormat.format(new Date(moment)),
        formatError: (error) => getErrorMessage(i18n, error),
    };
}
