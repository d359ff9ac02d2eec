import {
    type StaticScreenProps,
    ThemeProvider,
    useIsFocused,
    useNavigation,
} from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { readData } from '../../api/client';
import { ignoreStatus } from '../../api/ignoreStatus';
import { invalidatePlaceContent, joinPages, usePhotos } from '../../providers/contentQueries';
import { useConfirm } from '../../providers/dialogs';
import { useFormatters } from '../../providers/formatters';
import { useGuestServices } from '../../providers/services';
import { useErrorToast } from '../../providers/useErrorToast';
import { DARK_COLORS } from '../../theme/colors';
import { DARK_THEME } from '../../theme/theme';
import { ContentPlaceholder } from '../Reviews/ContentPlaceholder';
import { BackButton } from '../ui/BackButton';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { PhotoPager } from './PhotoPager';

type PhotoViewerParams = { placeId: string; photoId: string; ownUid?: string };

export function PhotoViewerScreen({ route }: StaticScreenProps<PhotoViewerParams>): ReactElement {
    const { placeId, photoId, ownUid } = route.params;
    const { api } = useGuestServices();
    const { t } = useTranslation(['content', 'common']);
    const { formatDate } = useFormatters();
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const queryClient = useQueryClient();
    const confirm = useConfirm();
    const query = usePhotos(placeId);
    const photos = joinPages(query.data);
    const totalCount = query.data?.pages[0].totalCount ?? 0;
    const [scrolledIndex, setScrolledIndex] = useState<number | null>(null);
    const openedIndex = Math.max(
        0,
        photos.findIndex(({ id }) => id === photoId),
    );
    const index = Math.min(scrolledIndex ?? openedIndex, photos.length - 1);
    const photo = photos.at(index);

    const deletion = useMutation({
        mutationFn: (id: string) =>
            readData(api.DELETE('/photos/{id}', { params: { path: { id } } })).catch(
                ignoreStatus(404),
            ),
        onSuccess: () => void invalidatePlaceContent(queryClient, placeId),
        onError: useErrorToast(),
    });

    async function confirmDeletion(id: string): Promise<void> {
        const confirmLabel = t('common:delete');
        if (await confirm({ title: t('photos.deleteTitle'), confirmLabel, isDestructive: true })) {
            deletion.mutate(id, { onSuccess: navigation.goBack });
        }
    }

    return (
        <ThemeProvider value={DARK_THEME}>
            {isFocused && <StatusBar style="light" />}
            <SafeAreaView style={styles.screen}>
                <View style={styles.header}>
                    <BackButton />
                    {photo && (
                        <>
                            <View style={styles.caption}>
                                <Text variant="strong" numberOfLines={1}>
                                    {photo.authorName ?? t('anonymous')}
                                </Text>
                                <Text variant="caption" color="secondaryText" maxFontScale={1.6}>
                                    {`${formatDate(photo.createdAt)} · ${index + 1} / ${totalCount}`}
                                </Text>
                            </View>
                            {photo.authorUid === ownUid ? (
                                <IconButton
                                    icon="delete-outline"
                                    label={t('photos.delete')}
                                    isLoading={deletion.isPending}
                                    onPress={() => confirmDeletion(photo.id)}
                                />
                            ) : (
                                <IconButton
                                    icon="flag-outline"
                                    label={t('photos.report')}
                                    onPress={() =>
                                        navigation.navigate('Report', {
                                            placeId,
                                            photoId: photo.id,
                                        })
                                    }
                                />
                            )}
                        </>
                    )}
                </View>
                {photo ? (
                    <PhotoPager
                        photos={photos}
                        totalCount={totalCount}
                        index={index}
                        onChangeIndex={setScrolledIndex}
                        onEndReached={() => query.hasNextPage && query.fetchNextPage()}
                    />
                ) : (
                    <View style={styles.placeholder}>
                        <ContentPlaceholder section="photos" query={query} />
                    </View>
                )}
            </SafeAreaView>
        </ThemeProvider>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: DARK_COLORS.page },
    header: { flexDirection: 'row', alignItems: 'center', padding: 8, gap: 4 },
    caption: { flex: 1 },
    placeholder: { padding: 20, gap: 12 },
});
