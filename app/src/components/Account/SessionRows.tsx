import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../providers/dialogs';
import { useServices } from '../../providers/services';
import { useToast } from '../../providers/toasts';
import { useErrorToast } from '../../providers/useErrorToast';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { useRequireAccount } from './useRequireAccount';

/** Sign out and Delete account. */
export function SessionRows(): ReactElement {
    const { session, outbox } = useServices();
    const { t } = useTranslation('account');
    const confirm = useConfirm();
    const showToast = useToast();
    const onError = useErrorToast();
    const requireAccount = useRequireAccount();
    const signOut = useMutation({ mutationFn: session.signOut, onError });
    const deletion = useMutation({
        mutationFn: session.deleteAccount,
        onSuccess: () => showToast({ message: t('deletion.done') }),
        onError,
    });
    const isBusy = signOut.isPending || deletion.isPending;

    async function confirmSignOut(): Promise<void> {
        const hasQueuedItems = outbox.items.getValue().some(({ ownerUid }) => ownerUid !== null);
        const isConfirmed = await confirm({
            title: t('signOut.title'),
            message: t(hasQueuedItems ? 'signOut.waiting' : 'signOut.message'),
            confirmLabel: t('signOut.action'),
        });
        if (isConfirmed) {
            signOut.mutate();
        }
    }

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await confirm({
            title: t('deletion.title'),
            message: t('deletion.message'),
            confirmLabel: t('deletion.confirm'),
            isDestructive: true,
        });
        if (isConfirmed) {
            deletion.mutate();
        }
    }

    return (
        <>
            <ListRow
                icon="logout"
                title={t('signOut.action')}
                disabled={isBusy}
                onPress={confirmSignOut}
            />
            <Divider />
            <ListRow
                icon="delete-outline"
                title={t('deletion.action')}
                isDestructive
                disabled={isBusy}
                onPress={() => requireAccount('account', confirmDeletion)}
            />
        </>
    );
}
