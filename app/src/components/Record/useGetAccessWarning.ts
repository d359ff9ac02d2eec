import { useTranslation } from 'react-i18next';

import type { RecordSummary } from './RecordRow';

/** Returns a function that gives the reason why someone might not get in, or null. */
export function useGetAccessWarning(): (record: RecordSummary) => string | null {
    const { t } = useTranslation();
    return (record) => {
        if (!record.isVisible) {
            return t('removed');
        }
        if (record.temporarilyClosed) {
            return t('closed');
        }
        const accessType = 'accessType' in record ? record.accessType : null;
        return accessType && accessType !== 'open' ? t(`accessType.${accessType}`) : null;
    };
}
