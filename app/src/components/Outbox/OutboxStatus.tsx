import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ApiError } from '../../api/errors';
import type { OutboxItem } from '../../domain/submissions';
import { useFormatters } from '../../providers/formatters';
import { useObservable, useServices } from '../../providers/services';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** Says whether a queued item is waiting, is being sent, or was refused and why. */
export function OutboxStatus({ item }: { item: OutboxItem }): ReactElement {
    const { t } = useTranslation('content');
    const { formatError } = useFormatters();
    const progress = useObservable(useServices().outbox.progress);
    const isSending = progress?.id === item.id;

    if (isSending && item.submission.kind === 'photo') {
        return <ProgressBar fraction={progress.fraction} label={t('outbox.sending')} />;
    }
    const color = item.errorCode ? 'danger' : 'warning';
    const status = item.errorCode
        ? t('outbox.refused', { reason: formatError(new ApiError(400, item.errorCode, '')) })
        : t(isSending ? 'outbox.sending' : 'outbox.waiting');
    return (
        <View style={styles.row}>
            <Icon
                name={item.errorCode ? 'alert-circle' : 'clock-outline'}
                size={16}
                color={color}
            />
            <Text variant="captionStrong" color={color} style={styles.status}>
                {status}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    status: { flex: 1 },
});
