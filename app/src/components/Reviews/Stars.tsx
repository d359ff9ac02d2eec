import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../providers/formatters';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

function getStarIcon(star: number, rating: number): IconName {
    const roundedRating = Math.round(rating * 2) / 2;
    if (roundedRating >= star) {
        return 'star';
    }
    return roundedRating > star - 1 ? 'star-half-full' : 'star-outline';
}

export function Stars({ rating, size = 16 }: { rating: number; size?: number }): ReactElement {
    const { t } = useTranslation('content');
    const { formatNumber } = useFormatters();
    const value = formatNumber(rating, Number.isInteger(rating) ? 0 : 1);
    return (
        <View accessible role="img" aria-label={t('reviews.rating', { value })} style={styles.row}>
            {STAR_VALUES.map((star) => (
                <Icon
                    key={star}
                    name={getStarIcon(star, rating)}
                    size={size}
                    color="positiveFill"
                />
            ))}
        </View>
    );
}

interface StarInputProps {
    /** 0 until the user chooses. */
    value: number;
    onChange: (value: number) => void;
}

export function StarInput({ value, onChange }: StarInputProps): ReactElement {
    const { t } = useTranslation('content');
    return (
        <View role="radiogroup" aria-label={t('reviews.question')} style={styles.row}>
            {STAR_VALUES.map((star) => (
                <Touchable
                    key={star}
                    role="radio"
                    aria-label={t('reviews.stars', { count: star })}
                    aria-checked={star === value}
                    onPress={() => onChange(star)}
                >
                    <Icon name={getStarIcon(star, value)} size={48} color="positiveFill" />
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
