import { useMutation, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OutboxItem } from '../../domain/submissions';
import { useConfirm } from '../../providers/dialogs';
import { useServices } from '../../providers/services';
import { useErrorToast } from '../../providers/useErrorToast';
import { createStyles } from '../../theme/theme';
import { TOUCH_TARGET } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { OutboxStatus } from './OutboxStatus';

const KIND_ICONS = { review: 'star', photo: 'image', report: 'flag' } as const;

function QueuedPhoto({ id }: { id: string }): ReactElement {
    const { photoFiles } = useServices();
    const { data: uri } = useQuery({
        queryKey: ['queuedPhoto', id],
        queryFn: () => photoFiles.getUri(id),
        staleTime: 'static',
    });
    return <Image source={uri} alt="" style={useStyles().photo} />;
}

/** A queued item with its status. `hasPlaceName` is for lists that span places. */
export function OutboxRow({
    item,
    hasPlaceName,
}: {
    item: OutboxItem;
    hasPlaceName?: boolean;
}): ReactElement {
    const styles = useStyles();
    const { outbox } = useServices();
    const { t } = useTranslation(['content', 'common']);
    const confirm = useConfirm();
    const onError = useErrorToast();
    const retry = useMutation({ mutationFn: outbox.retry, onError });
    const discard = useMutation({ mutationFn: outbox.discard, onError });
    const { kind, place } = item.submission;
    const title = [t(`outbox.${kind}`), hasPlaceName && place?.name].filter(Boolean).join(' · ');

    async function confirmDiscard(): Promise<void> {
        const confirmLabel = t('common:discard.confirm');
        if (await confirm({ title: t('outbox.discardTitle'), confirmLabel, isDestructive: true })) {
            discard.mutate(item.id);
        }
    }

    return (
        <View style={styles.row}>
            <View style={styles.tile}>
                <Icon name={KIND_ICONS[kind]} color="secondaryText" />
                {kind === 'photo' && <QueuedPhoto id={item.id} />}
            </View>
            <View style={styles.texts}>
                <Text variant="label" numberOfLines={2}>
                    {title}
                </Text>
                <OutboxStatus item={item} />
            </View>
            <View style={styles.actions}>
                {item.errorCode && (
                    <IconButton
                        icon="refresh"
                        label={t('common:retry')}
                        onPress={() => retry.mutate(item.id)}
                    />
                )}
                <IconButton icon="close" label={t('outbox.discard')} onPress={confirmDiscard} />
            </View>
        </View>
    );
}

const useStyles = createStyles((colors) => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    tile: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        borderRadius: 8,
        overflow: 'hidden',
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.fill,
    },
    photo: { position: 'absolute', width: TOUCH_TARGET, height: TOUCH_TARGET },
    texts: { flex: 1, gap: 4 },
    actions: { flexDirection: 'row', marginHorizontal: -12 },
}));
