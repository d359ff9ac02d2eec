import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useConfirm } from '../../providers/dialogs';
import { useServices } from '../../providers/services';
import { useErrorToast } from '../../providers/useErrorToast';
import type { SavedList } from '../../services/lists/listService';
import { PAGE_MARGIN } from '../../theme/tokens';
import { useRequireAccount } from '../Account/useRequireAccount';
import { Dialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { PinnedText } from '../ui/textScale';
import { ListNameForm } from './ListNameForm';
import { useListSummary } from './useListSummary';

export function ListHeader({ list }: { list: SavedList }): ReactElement {
    const { savedLists } = useServices();
    const { t } = useTranslation(['lists', 'common']);
    const confirm = useConfirm();
    const requireAccount = useRequireAccount();
    const summary = useListSummary(list);
    const [isRenaming, setIsRenaming] = useState(false);
    const closeDialog = (): void => setIsRenaming(false);
    const deletion = useMutation({ mutationFn: savedLists.deleteList, onError: useErrorToast() });

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await confirm({
            title: t('deleteTitle', { name: list.name }),
            message: t('deleteMessage'),
            confirmLabel: t('common:delete'),
            isDestructive: true,
        });
        if (isConfirmed) {
            deletion.mutate(list.id);
        }
    }

    return (
        <View style={styles.header}>
            <PinnedText>
                <View style={styles.texts}>
                    <Text role="heading" variant="title" numberOfLines={2}>
                        {list.name}
                    </Text>
                    {list.items.length > 0 && (
                        <Text variant="caption" color="secondaryText">
                            {summary}
                        </Text>
                    )}
                </View>
            </PinnedText>
            <IconButton
                icon="pencil-outline"
                label={t('rename')}
                onPress={() => requireAccount('lists', () => setIsRenaming(true))}
            />
            <IconButton
                icon="delete-outline"
                label={t('delete')}
                isLoading={deletion.isPending}
                onPress={() => requireAccount('lists', confirmDeletion)}
            />
            {isRenaming && (
                <Dialog title={t('rename')} onDismiss={closeDialog}>
                    <ListNameForm list={list} onClose={closeDialog} />
                </Dialog>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', paddingLeft: PAGE_MARGIN, paddingRight: 8, paddingBottom: 12 },
    texts: { flex: 1, justifyContent: 'center' },
});
