import { useFormatters } from '../../providers/formatters';

/** Heights stay in whole metres, unlike distances, which are rounded and turn into kilometres. */
export function useFormatElevation(): (metres: number) => string {
    const { formatNumber } = useFormatters();
    return (metres) => `${formatNumber(metres)}\u00A0m`;
}
