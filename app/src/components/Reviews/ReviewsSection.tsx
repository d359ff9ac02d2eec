import { useNavigation } from '@react-navigation/native';
import { Fragment, type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { joinPages, useReviews } from '../../providers/contentQueries';
import { useErrorToast } from '../../providers/useErrorToast';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';
import { SectionTitle } from '../ui/SectionTitle';
import { ContentPlaceholder } from './ContentPlaceholder';
import { RatingSummary } from './RatingSummary';
import { ReviewCard } from './ReviewCard';

const PREVIEW_COUNT = 3;

interface ReviewsSectionProps extends PropsWithChildren {
    placeId: string;
    /** The user whose review `children` shows, and the list therefore leaves out. */
    ownUid?: string;
}

/** A place's rating and reviews. It needs no account, so the web map mounts it too. */
export function ReviewsSection({ placeId, ownUid, children }: ReviewsSectionProps): ReactElement {
    const { t } = useTranslation('content');
    const navigation = useNavigation();
    const showError = useErrorToast();
    const query = useReviews(placeId);
    const [isExpanded, setIsExpanded] = useState(false);
    const firstPage = query.data?.pages[0];
    const reviews = joinPages(query.data).filter(({ authorUid }) => authorUid !== ownUid);
    const shownReviews = isExpanded ? reviews : reviews.slice(0, PREVIEW_COUNT);

    function showMore(): void {
        if (isExpanded) {
            query.fetchNextPage({ throwOnError: true }).catch(showError);
        }
        setIsExpanded(true);
    }

    return (
        <>
            <SectionTitle>{t('reviews.title')}</SectionTitle>
            {firstPage?.totalCount ? (
                <RatingSummary starCounts={firstPage.starCounts} />
            ) : (
                <ContentPlaceholder section="reviews" query={query} />
            )}
            {children}
            {shownReviews.map((review, index) => (
                <Fragment key={review.id}>
                    {index > 0 && <Divider />}
                    <ReviewCard
                        review={review}
                        action={
                            <IconButton
                                icon="flag-outline"
                                label={t('reviews.report')}
                                onPress={() =>
                                    navigation.navigate('Report', { placeId, reviewId: review.id })
                                }
                            />
                        }
                    />
                </Fragment>
            ))}
            {(shownReviews.length < reviews.length || query.hasNextPage) && (
                <Button
                    label={t('reviews.showMore')}
                    variant="text"
                    isLoading={query.isFetchingNextPage}
                    onPress={showMore}
                />
            )}
        </>
    );
}
