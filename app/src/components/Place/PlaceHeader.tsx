import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../providers/formatters';
import { useUserLocation } from '../../providers/useUserLocation';
import { CategoryBadge } from '../ui/CategoryBadge';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Decoration } from '../ui/textScale';
import type { PlacePreview } from './placePreview';

interface PlaceHeaderProps {
    place: PlacePreview;
    onClose: () => void;
}

export function PlaceHeader({ place, onClose }: PlaceHeaderProps): ReactElement {
    const { t } = useTranslation(['common', 'place']);
    const { formatDistanceAndDirection, formatNumber } = useFormatters();
    const { fix } = useUserLocation();
    const categoryName = t(`category.${place.category}`);
    const summary = [
        categoryName,
        place.accessType === 'open' && t('accessType.open'),
        place.municipalityName,
        fix && formatDistanceAndDirection(fix, place),
    ];
    const average = place.ratingAvg ? formatNumber(place.ratingAvg, 1) : null;
    return (
        <View style={styles.header}>
            <Decoration>
                <CategoryBadge category={place.category} size={48} />
            </Decoration>
            <View style={styles.texts}>
                <Text role="heading" variant="title" style={styles.name}>
                    {place.name ?? categoryName}
                </Text>
                <View style={styles.summary}>
                    <Text variant="caption" color="secondaryText">
                        {summary.filter(Boolean).join(' · ')}
                    </Text>
                    {average && (
                        <Text
                            variant="captionStrong"
                            color="positive"
                            accessibilityLabel={t('place:rating', {
                                average,
                                total: place.ratingCount,
                            })}
                        >
                            {`★ ${average} (${place.ratingCount})`}
                        </Text>
                    )}
                </View>
            </View>
            <View style={styles.close}>
                <IconButton icon="close" label={t('close')} onPress={onClose} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', gap: 12 },
    texts: { flex: 1, justifyContent: 'center' },
    name: { fontSize: 22, lineHeight: 28 },
    summary: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
    close: { marginHorizontal: -12 },
});
