import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RouteDetail } from '../../api/types';
import { buildGpx, buildGpxFileName } from '../../domain/route/gpx';
import { useFeatureSlots } from '../../providers/featureSlots';
import { useFormatters } from '../../providers/formatters';
import { useGuestServices } from '../../providers/services';
import { useToast } from '../../providers/toasts';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

/** The registry rounds its lengths, so a lit length this close to the whole means all of it. */
const FULLY_LIT_RATIO = 0.95;

export function RouteFacts({ route }: { route: RouteDetail }): ReactElement {
    const { t } = useTranslation('route');
    const { formatDistance } = useFormatters();
    const { RouteRows } = useFeatureSlots();
    const { shareFile } = useGuestServices();
    const showToast = useToast();

    function describeLighting({ lit, litLengthM, lengthM }: RouteDetail): string {
        if (lit === null) {
            return t('lit.unknown');
        }
        if (lit && litLengthM && litLengthM < FULLY_LIT_RATIO * lengthM) {
            return t('lit.partly', { length: formatDistance(litLengthM) });
        }
        return t(lit ? 'lit.yes' : 'lit.no');
    }

    const exportGpx = (): Promise<void> =>
        shareFile({
            name: buildGpxFileName(route),
            mimeType: 'application/gpx+xml',
            text: buildGpx(route),
        }).catch(() => showToast({ message: t('exportFailed') }));

    return (
        <Card style={styles.card}>
            {!!route.description && <Text style={styles.description}>{route.description}</Text>}
            <ListRow
                icon={route.lit ? 'lightbulb-on-outline' : 'lightbulb-outline'}
                title={describeLighting(route)}
            />
            <RouteRows route={route} />
            <ListRow
                icon="file-export-outline"
                title={t('exportGpx')}
                subtitle={t('exportGpxHint')}
                onPress={exportGpx}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: 8, gap: 0 },
    description: { paddingVertical: 8 },
});
