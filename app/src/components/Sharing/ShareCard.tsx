import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConfirm } from '../../providers/dialogs';
import { useFormatters } from '../../providers/formatters';
import { useServices } from '../../providers/services';
import { useToast } from '../../providers/toasts';
import { useTextActions } from '../../providers/useTextActions';
import type { Share } from '../../services/sharing/shareStore';
import { createStyles } from '../../theme/theme';
import { RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Decoration } from '../ui/textScale';
import { UploadStatus } from './UploadStatus';
import { useFormatMoment } from './useFormatMoment';

export function ShareCard({ share, now }: { share: Share; now: number }): ReactElement {
    const { token, url, label, status, expiresAt } = share;
    const styles = useStyles();
    const { t } = useTranslation('sharing');
    const { sharing, playHaptic } = useServices();
    const { formatDuration } = useFormatters();
    const formatMoment = useFormatMoment(now);
    const { copyText, shareText } = useTextActions();
    const confirm = useConfirm();
    const showToast = useToast();
    const [isAwaitingStop, setIsAwaitingStop] = useState(false);

    async function stopShare(): Promise<void> {
        const isConfirmed = await confirm({
            title: t('stopQuestion.title'),
            message: t('stopQuestion.message'),
            confirmLabel: t('stopQuestion.confirm'),
            isDestructive: true,
        });
        if (!isConfirmed) {
            return;
        }
        setIsAwaitingStop(true);
        const isClosed = await sharing.stopShare(token);
        setIsAwaitingStop(false);
        playHaptic(isClosed ? 'success' : 'warning');
        if (isClosed) {
            showToast({ message: t('stopped') });
        }
    }

    const isSending = status === 'sending';
    return (
        <Card>
            <View style={styles.header}>
                <Decoration>
                    <View style={[styles.badge, isSending && styles.sendingBadge]}>
                        <Icon
                            name={isSending ? 'access-point' : 'access-point-off'}
                            color={isSending ? 'onChrome' : 'secondaryText'}
                        />
                    </View>
                </Decoration>
                <View style={styles.texts}>
                    <Text variant="heading">{label ?? t('unnamed')}</Text>
                    <Text variant="caption" color="secondaryText">
                        {expiresAt === null
                            ? t('untilStopped')
                            : t('endsAt', {
                                  time: formatMoment(expiresAt),
                                  duration: formatDuration((expiresAt - now) / 1000),
                              })}
                    </Text>
                </View>
            </View>
            {status === 'stopping' && !isAwaitingStop ? (
                <Notice
                    tone="warning"
                    icon="timer-sand"
                    title={t('stopping.title')}
                    message={t('stopping.message')}
                />
            ) : (
                <>
                    <UploadStatus share={share} now={now} />
                    <View style={styles.link}>
                        <Text color="secondaryText" numberOfLines={1} style={styles.texts}>
                            {url.replace(/^https?:\/\//, '')}
                        </Text>
                        <IconButton
                            icon="content-copy"
                            label={t('copy')}
                            onPress={() => copyText(url)}
                        />
                    </View>
                    <View style={styles.actions}>
                        <Button
                            icon="share-variant"
                            label={t('share')}
                            onPress={() => shareText(t('shareMessage', { url }))}
                            style={styles.action}
                        />
                        <Button
                            variant="danger"
                            icon="stop"
                            label={t('stop')}
                            isLoading={isAwaitingStop}
                            onPress={stopShare}
                            style={styles.action}
                        />
                    </View>
                </>
            )}
        </Card>
    );
}

const useStyles = createStyles((colors) => ({
    header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    badge: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        borderRadius: RADIUS,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.fill,
    },
    sendingBadge: { backgroundColor: colors.positiveFill },
    texts: { flex: 1 },
    link: {
        paddingLeft: 12,
        borderRadius: RADIUS,
        flexDirection: 'row',
        alignItems: 'center',
        backgroundColor: colors.fill,
    },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    action: { flexGrow: 1 },
}));
