import { useTranslation } from 'react-i18next';

import type { SavedList } from '../../services/lists/listService';

/** Returns text such as `3 places · 1 route`. */
export function useListSummary({ items }: SavedList): string {
    const { t } = useTranslation('lists');
    const placeCount = items.filter(({ itemType }) => itemType === 'place').length;
    const routeCount = items.length - placeCount;
    const parts = [
        placeCount > 0 && t('placeCount', { count: placeCount }),
        routeCount > 0 && t('routeCount', { count: routeCount }),
    ];
    return parts.filter(Boolean).join(' · ') || t('emptyList.title');
}
