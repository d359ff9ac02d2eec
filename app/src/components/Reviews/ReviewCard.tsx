import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Review } from '../../providers/contentQueries';
import { useFormatters } from '../../providers/formatters';
import { Avatar } from '../Account/Avatar';
import { Text } from '../ui/Text';
import { Decoration } from '../ui/textScale';
import { Stars } from './Stars';

interface ReviewCardProps extends PropsWithChildren {
    /** A review that is still in the outbox has no date. */
    review: Pick<Review, 'authorName' | 'stars' | 'text'> & { updatedAt?: string };
    /** Replaces the author's name. */
    title?: string;
    action: ReactNode;
}

export function ReviewCard({ review, title, action, children }: ReviewCardProps): ReactElement {
    const { t } = useTranslation('content');
    const { formatDate } = useFormatters();
    return (
        <View style={styles.card}>
            <View style={styles.header}>
                <Decoration>
                    <Avatar name={review.authorName} />
                </Decoration>
                <View style={styles.byline}>
                    <Text variant="strong" numberOfLines={1}>
                        {title ?? review.authorName ?? t('anonymous')}
                    </Text>
                    <View style={styles.rating}>
                        <Stars rating={review.stars} />
                        {review.updatedAt && (
                            <Text variant="caption" color="secondaryText">
                                {formatDate(review.updatedAt)}
                            </Text>
                        )}
                    </View>
                </View>
                <View style={styles.action}>{action}</View>
            </View>
            {review.text ? <Text>{review.text}</Text> : null}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { gap: 8 },
    header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    byline: { flex: 1 },
    rating: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
    action: { flexDirection: 'row', marginHorizontal: -12 },
});
