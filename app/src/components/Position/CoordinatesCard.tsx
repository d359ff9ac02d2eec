import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDegreesMinutes } from '../../domain/position/degreesMinutes';
import { useFormatters } from '../../providers/formatters';
import { useTextActions } from '../../providers/useTextActions';
import type { Fix } from '../../services/location';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { useIsFixOutdated } from './useIsFixOutdated';

export function CoordinatesCard({ fix }: { fix: Fix }): ReactElement {
    const { t } = useTranslation('follow');
    const { formatDate, formatDistance, formatTime } = useFormatters();
    const { copyText } = useTextActions();
    const isOutdated = useIsFixOutdated(fix);
    const coordinates = formatDegreesMinutes(fix);
    const time = formatTime(fix.timestamp);
    return (
        <Card style={styles.card}>
            <Text variant="strong" color="heading">
                {t('position.instruction')}
            </Text>
            <View>
                {coordinates.map((text, index) => (
                    <Text
                        key={index}
                        variant="display"
                        allowFontScaling={false}
                        style={styles.coordinate}
                    >
                        {text}
                    </Text>
                ))}
                <Text variant="caption" color="secondaryText">
                    {t('position.format')}
                </Text>
            </View>
            {isOutdated && (
                <Notice
                    tone="warning"
                    icon="clock-alert-outline"
                    message={t('position.outdated', {
                        time: `${formatDate(fix.timestamp)} ${time}`,
                    })}
                />
            )}
            <Divider />
            <ListRow
                icon="crosshairs-gps"
                title={
                    fix.accuracyM === null
                        ? t('position.accuracyUnknown')
                        : t('position.accuracy', { distance: formatDistance(fix.accuracyM) })
                }
                subtitle={t('position.updated', { time })}
                trailing={
                    <IconButton
                        icon="content-copy"
                        label={t('position.copy')}
                        variant="filled"
                        onPress={() => copyText(coordinates.join(' '))}
                    />
                }
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingBottom: 8, gap: 8 },
    // Large enough without scaling, which would push the last digits off a small screen.
    coordinate: { fontSize: 38, lineHeight: 48, fontVariant: ['tabular-nums'] },
});
