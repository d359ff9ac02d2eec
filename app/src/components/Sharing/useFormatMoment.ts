import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../providers/formatters';

/** Returns a function that gives `at 14:32`, with the day when it is not the day of `now`. */
export function useFormatMoment(now: number): (moment: number) => string {
    const { t } = useTranslation('sharing');
    const { formatDate, formatTime } = useFormatters();
    const tomorrow = new Date(now).setDate(new Date(now).getDate() + 1);
    return (moment) => {
        const date = formatDate(moment);
        const time = formatTime(moment);
        if (date === formatDate(now)) {
            return t('todayAt', { time });
        }
        return date === formatDate(tomorrow) ? t('tomorrowAt', { time }) : `${date} ${time}`;
    };
}
