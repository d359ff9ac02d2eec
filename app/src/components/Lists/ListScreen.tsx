import { type StaticScreenProps, useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useObservable, useServices } from '../../providers/services';
import { useCanReachAccount } from '../../providers/session';
import { useToast } from '../../providers/toasts';
import { useErrorToast } from '../../providers/useErrorToast';
import type { SavedItem } from '../../services/lists/listService';
import { PAGE_MARGIN, TOUCH_TARGET } from '../../theme/tokens';
import { useRequireAccount } from '../Account/useRequireAccount';
import { MapBackButton } from '../MapCanvas/MapBackButton';
import { MapSheet } from '../MapSheet/MapSheet';
import { SheetList } from '../MapSheet/SheetList';
import { useMapInsets } from '../MapSheet/useSheetLayout';
import { RecordRow } from '../Record/RecordRow';
import { useOpenRecord } from '../Record/useOpenRecord';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { ListHeader } from './ListHeader';
import { ListMap } from './ListMap';

const COLLAPSED_SHEET_HEIGHT = 96;

/** A list's places and routes on a map, and as rows in the sheet over it. */
export function ListScreen({ route }: StaticScreenProps<{ listId: string }>): ReactElement | null {
    const { listId } = route.params;
    const { savedLists } = useServices();
    const { t } = useTranslation(['lists', 'common']);
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const openRecord = useOpenRecord();
    const requireAccount = useRequireAccount();
    const showToast = useToast();
    const showError = useErrorToast();
    const safeArea = useSafeAreaInsets();
    const sheetHeight = Math.round(useWindowDimensions().height * 0.55);
    const insets = useMapInsets(safeArea.top + TOUCH_TARGET, sheetHeight);
    const list = useObservable(savedLists.lists).find(({ id }) => id === listId);

    useQuery({
        queryKey: ['savedList', listId],
        queryFn: () => savedLists.refreshList(listId).then(() => null),
        enabled: useCanReachAccount(),
    });
    useEffect(() => {
        if (!list && isFocused) {
            navigation.goBack();
        }
    }, [list, isFocused, navigation]);

    function removeItem(item: SavedItem): void {
        const undo = (): void => void savedLists.addItem(listId, item).catch(showError);
        const message = t('removed', { name: item.record.name });
        savedLists
            .removeItem(listId, item)
            .then(() => showToast({ message, action: { label: t('common:undo'), onPress: undo } }))
            .catch(showError);
    }

    if (!list) {
        return null;
    }
    return (
        <View style={styles.screen}>
            <ListMap items={list.items} insets={insets} />
            <MapBackButton left={insets.left} />
            <MapSheet
                snapPoints={[COLLAPSED_SHEET_HEIGHT + safeArea.bottom, sheetHeight, '100%']}
                initialIndex={1}
                surface="page"
            >
                <ListHeader list={list} />
                <SheetList
                    data={list.items}
                    keyExtractor={({ itemType, itemId }) => `${itemType}-${itemId}`}
                    contentContainerStyle={{
                        paddingHorizontal: PAGE_MARGIN,
                        paddingBottom: PAGE_MARGIN + safeArea.bottom,
                    }}
                    ListEmptyComponent={
                        <EmptyState
                            icon="bookmark-plus"
                            title={t('emptyList.title')}
                            message={t('emptyList.message')}
                        />
                    }
                    renderItem={({ item }) => (
                        <View style={styles.row}>
                            <RecordRow
                                record={item.record}
                                onPress={() => openRecord(item.record)}
                                action={
                                    <IconButton
                                        icon="bookmark-remove-outline"
                                        label={t('remove', { name: item.record.name })}
                                        onPress={() =>
                                            requireAccount('lists', () => removeItem(item))
                                        }
                                    />
                                }
                            />
                        </View>
                    )}
                />
            </MapSheet>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    row: { paddingBottom: 8 },
});
