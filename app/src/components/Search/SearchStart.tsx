import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countActiveFilters } from '../../domain/filters';
import { useIsOnline } from '../../providers/services';
import { useToast } from '../../providers/toasts';
import { useAppSelector } from '../../store/hooks';
import { Button } from '../ui/Button';
import { CategoryBadge } from '../ui/CategoryBadge';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { ActiveFilterChips } from './ActiveFilterChips';
import { RowGroup } from './RowGroup';
import { SearchScrollView } from './SearchScrollView';
import { useRecentQueries } from './useRecentQueries';

const EXAMPLE_CATEGORIES = ['lean_to', 'ski_track', 'wilderness_hut', 'beach', 'campfire'] as const;

interface SearchStartProps {
    onSubmit: (text: string) => void;
    onBrowseFilters: () => void;
}

/** What the screen shows before a query: the map's filters, recent queries and examples. */
export function SearchStart({ onSubmit, onBrowseFilters }: SearchStartProps): ReactElement {
    const { t } = useTranslation(['search', 'common']);
    const showToast = useToast();
    const isOnline = useIsOnline();
    const hasFilters = useAppSelector((state) => countActiveFilters(state.filters) > 0);
    const [recentQueries, updateRecentQueries] = useRecentQueries();

    function clearRecentQueries(): void {
        updateRecentQueries(() => []);
        showToast({
            message: t('recent.cleared'),
            action: {
                label: t('common:undo'),
                onPress: () => updateRecentQueries(() => recentQueries),
            },
        });
    }

    return (
        <SearchScrollView>
            {!isOnline && (
                <Notice tone="warning" icon="cloud-off-outline" message={t('fallback.offline')} />
            )}
            {hasFilters && (
                <>
                    <ActiveFilterChips />
                    <Button
                        label={t('browseFilters')}
                        icon="format-list-bulleted"
                        variant="card"
                        onPress={onBrowseFilters}
                    />
                </>
            )}
            {recentQueries.length > 0 && (
                <RowGroup
                    title={t('recent.title')}
                    action={
                        <Button
                            label={t('recent.clear')}
                            variant="text"
                            onPress={clearRecentQueries}
                        />
                    }
                >
                    {recentQueries.map(({ text }) => (
                        <ListRow
                            key={text}
                            icon="history"
                            title={text}
                            onPress={() => onSubmit(text)}
                        />
                    ))}
                </RowGroup>
            )}
            {isOnline && (
                <RowGroup title={t('examplesTitle')}>
                    {EXAMPLE_CATEGORIES.map((category) => (
                        <ListRow
                            key={category}
                            leading={<CategoryBadge category={category} size={36} />}
                            title={t(`examples.${category}`)}
                            onPress={() => onSubmit(t(`examples.${category}`))}
                        />
                    ))}
                </RowGroup>
            )}
        </SearchScrollView>
    );
}
