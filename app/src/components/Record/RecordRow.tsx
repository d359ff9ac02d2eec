import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlaceSummary, RouteSummary } from '../../api/types';
import { ATTRIBUTES } from '../../domain/categories';
import { useFormatters } from '../../providers/formatters';
import { createStyles } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';
import { ATTRIBUTE_ICONS } from '../ui/attributeIcons';
import { CategoryBadge } from '../ui/CategoryBadge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Decoration } from '../ui/textScale';
import { Touchable } from '../ui/Touchable';
import { getRecordCategory } from './getRecordCategory';
import { useGetAccessWarning } from './useGetAccessWarning';

export type RecordSummary = PlaceSummary | RouteSummary;

interface RecordRowProps {
    record: RecordSummary;
    onPress: () => void;
    /** Where it is, such as `6.1 km from Kuopio`. Defaults to its municipality. */
    locationText?: string;
    /** A control beside the row, in place of the chevron. */
    action?: ReactNode;
}

/** A place or a route as a card in a list. */
export function RecordRow({ record, onPress, locationText, action }: RecordRowProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { formatDistance, formatNumber } = useFormatters();
    const isPlace = 'category' in record;
    const summary = [
        isPlace
            ? t(`category.${record.category}`)
            : `${t(`routeType.${record.type}`)} ${formatDistance(record.lengthM)}`,
        locationText ?? record.municipalityName,
        isPlace && record.ratingAvg !== null && `★\u00A0${formatNumber(record.ratingAvg, 1)}`,
    ]
        .filter(Boolean)
        .join(' · ');
    const attributes = ATTRIBUTES.filter((name) =>
        isPlace ? record[name] : name === 'lit' && record.lit,
    );
    const warning = useGetAccessWarning()(record);
    const label = [
        record.name,
        summary,
        warning,
        ...attributes.map((name) => t(`attribute.${name}`)),
    ];

    return (
        <View style={styles.card}>
            <Touchable
                aria-label={label.filter(Boolean).join(', ')}
                onPress={onPress}
                style={styles.row}
            >
                <Decoration>
                    <CategoryBadge category={getRecordCategory(record)} />
                </Decoration>
                <View style={styles.texts}>
                    <Text variant="strong" numberOfLines={3}>
                        {record.name}
                    </Text>
                    <Text variant="caption" color="secondaryText">
                        {summary}
                    </Text>
                    <View style={styles.attributes}>
                        {warning && (
                            <Text variant="captionStrong" color="warning">
                                {warning}
                            </Text>
                        )}
                        {attributes.map((name) => (
                            <Icon
                                key={name}
                                name={ATTRIBUTE_ICONS[name]}
                                size={16}
                                color="positive"
                            />
                        ))}
                    </View>
                </View>
                {!action && (
                    <Decoration>
                        <Icon name="chevron-right" color="secondaryText" />
                    </Decoration>
                )}
            </Touchable>
            {action}
        </View>
    );
}

const useStyles = createStyles((colors) => ({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: RADIUS,
        backgroundColor: colors.card,
    },
    row: { flex: 1, flexDirection: 'row', alignItems: 'center', padding: 12, gap: 12 },
    texts: { flex: 1, gap: 2 },
    attributes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
}));
