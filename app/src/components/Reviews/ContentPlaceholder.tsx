import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../providers/formatters';
import { useIsOnline } from '../../providers/services';
import { Button } from '../ui/Button';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

interface ContentPlaceholderProps {
    section: 'photos' | 'reviews';
    query: { isPending: boolean; error: unknown; refetch: () => unknown };
}

/** Says why a place shows no photos or no reviews. */
export function ContentPlaceholder({ section, query }: ContentPlaceholderProps): ReactElement {
    const { t } = useTranslation(['content', 'common']);
    const { formatError } = useFormatters();

    if (!useIsOnline()) {
        return <Text color="secondaryText">{t(`${section}.offline`)}</Text>;
    }
    if (query.isPending) {
        return <Skeleton rowCount={1} rowHeight={96} />;
    }
    return query.error ? (
        <>
            <Text color="secondaryText">{formatError(query.error)}</Text>
            <Button
                label={t('common:retry')}
                icon="refresh"
                variant="secondary"
                onPress={() => query.refetch()}
            />
        </>
    ) : (
        <Text color="secondaryText">{t(`${section}.empty`)}</Text>
    );
}
