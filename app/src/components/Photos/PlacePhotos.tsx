import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaceDetail } from '../../api/types';
import { MAX_PHOTO_BYTES, MAX_PHOTOS_AT_ONCE, selectPlaceItems } from '../../domain/submissions';
import { joinPages, usePhotos } from '../../providers/contentQueries';
import { useObservable, useServices } from '../../providers/services';
import { useCurrentUser } from '../../providers/session';
import { useToast } from '../../providers/toasts';
import { useRequireAccount } from '../Account/useRequireAccount';
import { OutboxRow } from '../Outbox/OutboxRow';
import { Button } from '../ui/Button';
import { PhotosSection } from './PhotosSection';

/** The photos, with the user's queued ones and the button that adds more. */
export function PlacePhotos({ place: { id, name } }: { place: PlaceDetail }): ReactElement {
    const { outbox, pickPhotos } = useServices();
    const { t } = useTranslation('content');
    const showToast = useToast();
    const requireAccount = useRequireAccount();
    const user = useCurrentUser();
    const queuedItems = selectPlaceItems(useObservable(outbox.items), 'photo', id);

    // A photo whose response was lost is both posted and queued. Left in the queue, it would come
    // back after the user deleted it.
    const postedIds = joinPages(usePhotos(id).data).map((photo) => photo.id);
    const deliveredId = queuedItems.find((item) => postedIds.includes(item.id))?.id;
    useEffect(() => {
        if (deliveredId) {
            outbox.discard(deliveredId).catch(console.warn);
        }
    }, [deliveredId, outbox]);

    const addition = useMutation({
        mutationFn: async () => {
            const photos = await pickPhotos(MAX_PHOTOS_AT_ONCE);
            const smallPhotos = photos.filter(({ sizeBytes }) => sizeBytes <= MAX_PHOTO_BYTES);
            await outbox.enqueuePhotos({ id, name }, smallPhotos.slice(0, MAX_PHOTOS_AT_ONCE));
            if (smallPhotos.length < photos.length) {
                const count = photos.length - smallPhotos.length;
                showToast({ message: t('photos.tooLarge', { count }) });
            } else if (photos.length > MAX_PHOTOS_AT_ONCE) {
                showToast({ message: t('photos.tooMany', { max: MAX_PHOTOS_AT_ONCE }) });
            }
        },
        onError: () => showToast({ message: t('photos.unreadable') }),
    });

    return (
        <PhotosSection placeId={id} ownUid={user?.uid}>
            {queuedItems.map((item) => (
                <OutboxRow key={item.id} item={item} />
            ))}
            <Button
                label={t('photos.add')}
                icon="camera-plus-outline"
                variant="secondary"
                isLoading={addition.isPending}
                onPress={() => requireAccount('photo', () => addition.mutate())}
            />
        </PhotosSection>
    );
}
