import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useFormatters } from '../../providers/formatters';
import { useIsOnline, useServices } from '../../providers/services';
import { containsItem, type ItemKey, type SavedList } from '../../services/lists/listService';
import { useColors } from '../../theme/theme';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';
import { ListNameForm } from './ListNameForm';
import { useListSummary } from './useListSummary';
import { useSavedLists } from './useSavedLists';

function ListToggle({ list, item }: { list: SavedList; item: ItemKey }): ReactElement {
    const { savedLists, playHaptic } = useServices();
    const { formatError } = useFormatters();
    const colors = useColors();
    const summary = useListSummary(list);
    const isChecked = containsItem(list, item);
    const toggle = useMutation({
        mutationFn: () =>
            isChecked ? savedLists.removeItem(list.id, item) : savedLists.addItem(list.id, item),
        onSuccess: () => playHaptic('selection'),
    });
    return (
        <>
            <ListRow
                role="checkbox"
                aria-label={list.name}
                aria-checked={isChecked}
                title={list.name}
                subtitle={summary}
                leading={
                    <Icon
                        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                        color={isChecked ? 'positive' : 'outline'}
                    />
                }
                trailing={toggle.isPending && <ActivityIndicator color={colors.positive} />}
                disabled={toggle.isPending}
                onPress={() => toggle.mutate()}
            />
            {toggle.isError && (
                <Notice tone="danger" icon="alert-circle" message={formatError(toggle.error)} />
            )}
        </>
    );
}

export function SaveDialog({
    item,
    onClose,
}: {
    item: ItemKey;
    onClose: () => void;
}): ReactElement {
    const { t } = useTranslation('lists');
    const isOnline = useIsOnline();
    const { lists, refresh } = useSavedLists();
    const [isCreating, setIsCreating] = useState(false);
    const [isFirstList, setIsFirstList] = useState(false);
    // Latched, so that the form stays while its list is created and the item is added.
    if (lists.length === 0 && refresh.isSuccess && isOnline && !isFirstList) {
        setIsFirstList(true);
    }

    if (isFirstList || isCreating) {
        return (
            <Dialog title={t('newList')} onDismiss={onClose}>
                <ListNameForm
                    firstItem={item}
                    suggestedName={isFirstList ? t('firstListName') : undefined}
                    onClose={isFirstList ? onClose : () => setIsCreating(false)}
                />
            </Dialog>
        );
    }
    return (
        <Dialog title={t('saveToList')} onDismiss={onClose}>
            {!isOnline && <Notice tone="warning" icon="cloud-off-outline" message={t('offline')} />}
            {lists.length === 0 && refresh.isLoading && <Skeleton rowCount={2} rowHeight={48} />}
            <View>
                {lists.map((list) => (
                    <ListToggle key={list.id} list={list} item={item} />
                ))}
                <ListRow
                    aria-label={t('newList')}
                    icon="plus"
                    title={t('newList')}
                    disabled={!isOnline}
                    onPress={() => setIsCreating(true)}
                />
            </View>
            <Button label={t('done')} onPress={onClose} />
        </Dialog>
    );
}
