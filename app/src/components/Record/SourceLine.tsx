import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaceDetail, RouteDetail } from '../../api/types';
import { useFormatters } from '../../providers/formatters';
import { Text } from '../ui/Text';

export function SourceLine({ record }: { record: PlaceDetail | RouteDetail }): ReactElement {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const source = record.isSample
        ? t('sampleData')
        : (record.credit ?? `${record.providerName} (${t(`source.${record.source}`)})`);
    return (
        <Text variant="caption" color="secondaryText">
            {t('sourceLine', { source, date: formatDate(record.updatedAt) })}
        </Text>
    );
}
