import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../providers/services';
import { useCurrentUser } from '../../providers/session';
import { ExpiredSessionNotice } from '../Account/ExpiredSessionNotice';
import { SignedOutState } from '../Account/SignedOutState';
import { useRequireAccount } from '../Account/useRequireAccount';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { ListCard } from './ListCard';
import { ListNameForm } from './ListNameForm';
import { useSavedLists } from './useSavedLists';

function SavedLists(): ReactElement {
    const { t } = useTranslation('lists');
    const navigation = useNavigation();
    const { lists, refresh } = useSavedLists();

    if (lists.length > 0) {
        return (
            <>
                {lists.map((list) => (
                    <ListCard
                        key={list.id}
                        list={list}
                        onPress={() => navigation.navigate('List', { listId: list.id })}
                    />
                ))}
            </>
        );
    }
    if (refresh.isLoading) {
        return <Skeleton rowHeight={92} />;
    }
    return refresh.isError ? (
        <ErrorState error={refresh.error} onRetry={refresh.refetch} />
    ) : (
        <EmptyState icon="bookmark" title={t('empty.title')} message={t('empty.message')} />
    );
}

export function SavedScreen(): ReactElement {
    const { t } = useTranslation(['lists', 'common']);
    const queryClient = useQueryClient();
    const user = useCurrentUser();
    const isOnline = useIsOnline();
    const requireAccount = useRequireAccount();
    const [isCreating, setIsCreating] = useState(false);
    const closeDialog = (): void => setIsCreating(false);

    // A tab stays mounted, so returning to it is what picks up changes from another device.
    useFocusEffect(
        useCallback(() => {
            void queryClient.refetchQueries({ queryKey: ['savedLists'], stale: true });
        }, [queryClient]),
    );

    if (!user) {
        return (
            <Screen title={t('common:tabs.saved')} isTab>
                <SignedOutState reason="lists" />
            </Screen>
        );
    }
    return (
        <Screen
            title={t('common:tabs.saved')}
            isTab
            footer={
                <Button
                    label={t('newList')}
                    icon="plus"
                    isDisabled={!isOnline}
                    onPress={() => requireAccount('lists', () => setIsCreating(true))}
                />
            }
        >
            <ExpiredSessionNotice />
            {!isOnline && <Notice tone="warning" icon="cloud-off-outline" message={t('offline')} />}
            <SavedLists />
            {isCreating && (
                <Dialog title={t('newList')} onDismiss={closeDialog}>
                    <ListNameForm onClose={closeDialog} />
                </Dialog>
            )}
        </Screen>
    );
}
