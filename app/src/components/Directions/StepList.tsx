import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../providers/formatters';
import type { Directions, DirectionsStep } from '../../services/directions/directionsService';
import { PAGE_MARGIN } from '../../theme/tokens';
import { SheetList } from '../MapSheet/SheetList';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { ManeuverIcon } from './ManeuverIcon';
import { describeStep } from './stepText';

interface StepListProps {
    directions: Directions | undefined;
    header: ReactElement;
    onShowStep: (step: DirectionsStep) => void;
}

export function StepList({ directions, header, onShowStep }: StepListProps): ReactElement {
    const { t } = useTranslation(['directions', 'common']);
    const { formatDistance } = useFormatters();
    const rows = directions?.distanceM
        ? directions.steps.map((step) => ({ step, ...describeStep(t, step, directions.roadEnd) }))
        : [];
    return (
        <SheetList
            data={rows}
            contentContainerStyle={styles.content}
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={header}
            renderItem={({ item: { step, instruction, road } }) => (
                <ListRow
                    style={styles.step}
                    leading={<ManeuverIcon maneuver={step.maneuver} />}
                    title={instruction}
                    subtitle={step.distanceM ? `${road} · ${formatDistance(step.distanceM)}` : road}
                    accessibilityHint={t('common:showOnMap')}
                    onPress={() => onShowStep(step)}
                />
            )}
            ListFooterComponent={
                directions && (
                    <Text variant="caption" color="secondaryText" style={styles.credit}>
                        {t(directions.isSample ? 'sampleRoads' : 'roadCredit')}
                    </Text>
                )
            }
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: PAGE_MARGIN, paddingBottom: PAGE_MARGIN },
    step: { paddingVertical: 8 },
    credit: { marginTop: 12 },
});
