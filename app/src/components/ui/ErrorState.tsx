import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../providers/formatters';
import { useIsOnline } from '../../providers/services';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({
    error,
    onRetry,
}: {
    error: unknown;
    onRetry: () => void;
}): ReactElement {
    const { t } = useTranslation();
    const { formatError } = useFormatters();
    const isOnline = useIsOnline();
    return (
        <EmptyState
            isFailure
            icon={isOnline ? 'alert-circle-outline' : 'cloud-off-outline'}
            title={t(isOnline ? 'loadFailed' : 'offlineTitle')}
            message={formatError(error)}
        >
            <Button label={t('retry')} icon="refresh" onPress={() => onRetry()} />
        </EmptyState>
    );
}
