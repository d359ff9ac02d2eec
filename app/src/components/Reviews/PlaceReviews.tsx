import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { readData } from '../../api/client';
import { ignoreStatus } from '../../api/ignoreStatus';
import type { PlaceDetail } from '../../api/types';
import { invalidatePlaceContent } from '../../providers/contentQueries';
import { useConfirm } from '../../providers/dialogs';
import { useServices } from '../../providers/services';
import { useCurrentUser } from '../../providers/session';
import { useErrorToast } from '../../providers/useErrorToast';
import { createStyles } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';
import { useRequireAccount } from '../Account/useRequireAccount';
import { OutboxStatus } from '../Outbox/OutboxStatus';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { ReviewCard } from './ReviewCard';
import { ReviewsSection } from './ReviewsSection';
import { useOwnReview } from './useOwnReview';

/** The reviews, with the user's own first or the button that starts one. */
export function PlaceReviews({ place: { id, name } }: { place: PlaceDetail }): ReactElement {
    const styles = useStyles();
    const { api, outbox } = useServices();
    const { t } = useTranslation(['content', 'common']);
    const navigation = useNavigation();
    const queryClient = useQueryClient();
    const confirm = useConfirm();
    const requireAccount = useRequireAccount();
    const user = useCurrentUser();
    const { posted, queued } = useOwnReview(id);
    const review = queued
        ? { ...queued.submission, authorName: user?.displayName ?? null }
        : posted;

    const deletion = useMutation({
        mutationFn: async () => {
            if (queued) {
                await outbox.discard(queued.id);
            } else {
                const request = api.DELETE('/places/{id}/review', { params: { path: { id } } });
                await readData(request).catch(ignoreStatus(404));
                await invalidatePlaceContent(queryClient, id);
            }
        },
        onError: useErrorToast(),
    });

    async function confirmDeletion(): Promise<void> {
        const title = t(queued ? 'outbox.discardTitle' : 'reviews.deleteTitle');
        const confirmLabel = t(queued ? 'common:discard.confirm' : 'common:delete');
        if (await confirm({ title, confirmLabel, isDestructive: true })) {
            deletion.mutate();
        }
    }
    const openEditor = (): void =>
        requireAccount('review', () => navigation.navigate('Review', { place: { id, name } }));

    return (
        <ReviewsSection placeId={id} ownUid={review ? user?.uid : undefined}>
            {review ? (
                <View style={styles.ownReview}>
                    <ReviewCard
                        review={review}
                        title={t('reviews.own')}
                        action={
                            <>
                                <IconButton
                                    icon="pencil-outline"
                                    label={t('reviews.edit')}
                                    onPress={openEditor}
                                />
                                <IconButton
                                    icon="delete-outline"
                                    label={t('reviews.delete')}
                                    isLoading={deletion.isPending}
                                    onPress={confirmDeletion}
                                />
                            </>
                        }
                    >
                        {queued && <OutboxStatus item={queued} />}
                        {posted?.status === 'hidden' && (
                            <Notice tone="warning" icon="eye-off" message={t('reviews.hidden')} />
                        )}
                    </ReviewCard>
                </View>
            ) : (
                <Button
                    label={t('reviews.write')}
                    icon="star-outline"
                    variant="secondary"
                    onPress={openEditor}
                />
            )}
        </ReviewsSection>
    );
}

const useStyles = createStyles((colors) => ({
    ownReview: { padding: 12, borderRadius: RADIUS, borderWidth: 1, borderColor: colors.border },
}));
