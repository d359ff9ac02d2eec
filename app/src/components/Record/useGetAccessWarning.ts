import { useTranslation } from 'react-i18next';

import type { RoutePlace } from '../../domain/route/followedRoute';

/** Returns a function that gives the reason why someone might not get in, or null. */
export function useGetAccessWarning(): (place: RoutePlace) => string | null {
    const { t } = useTranslation();
    return ({ temporarilyClosed, accessType }) => {
        if (temporarilyClosed) {
            return t('closed');
        }
        return accessType && accessType !== 'open' ? t(`accessType.${accessType}`) : null;
    };
}
