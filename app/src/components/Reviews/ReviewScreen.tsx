import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_REVIEW_LENGTH, type PlaceReference } from '../../domain/submissions';
import { useIsOnline, useServices } from '../../providers/services';
import { useCurrentUser } from '../../providers/session';
import { useToast } from '../../providers/toasts';
import { useErrorToast } from '../../providers/useErrorToast';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { STAR_VALUES, StarInput } from './Stars';
import { useOwnReview } from './useOwnReview';

export function ReviewScreen({
    route,
}: StaticScreenProps<{ place: PlaceReference }>): ReactElement {
    const { place } = route.params;
    const { outbox, playHaptic } = useServices();
    const { t } = useTranslation('content');
    const navigation = useNavigation();
    const showToast = useToast();
    const isOnline = useIsOnline();
    const authorName = useCurrentUser()?.displayName ?? t('anonymous');
    const { posted, queued } = useOwnReview(place.id);
    // The form is usable at once. An earlier review fills the fields that are still untouched.
    const earlier = queued?.submission ?? posted;
    const [edits, setEdits] = useState<{ stars?: number; text?: string }>({});
    const [isRatingMissing, setIsRatingMissing] = useState(false);
    const stars = edits.stars ?? earlier?.stars ?? 0;
    const text = edits.text ?? earlier?.text ?? '';
    const chosenStars = STAR_VALUES.find((value) => value === stars);

    const submission = useMutation({
        mutationFn: () => outbox.enqueue({ kind: 'review', place, stars, text: text.trim() }),
        onError: useErrorToast(),
        onSuccess: () => {
            playHaptic('success');
            showToast({ message: t(isOnline ? 'reviews.thanks' : 'reviews.queued') });
        },
    });
    useDiscardGuard(text !== (earlier?.text ?? '') && !submission.isSuccess);
    // An effect, so that the guard is off before the screen closes.
    useEffect(() => {
        if (submission.isSuccess) {
            navigation.goBack();
        }
    }, [submission.isSuccess, navigation]);

    return (
        <Screen
            title={t('reviews.own')}
            footer={
                <Button
                    label={t('reviews.post')}
                    isLoading={submission.isPending}
                    onPress={() => (chosenStars ? submission.mutate() : setIsRatingMissing(true))}
                />
            }
        >
            <Card style={styles.rating}>
                <Text variant="heading" style={styles.centered}>
                    {place.name}
                </Text>
                <StarInput
                    value={stars}
                    onChange={(value) => {
                        playHaptic('selection');
                        setIsRatingMissing(false);
                        setEdits({ ...edits, stars: value });
                    }}
                />
                <Text
                    role={isRatingMissing ? 'alert' : undefined}
                    color={isRatingMissing ? 'danger' : 'secondaryText'}
                    style={styles.centered}
                >
                    {t(chosenStars ? `reviews.verdict.${chosenStars}` : 'reviews.question')}
                </Text>
            </Card>
            <TextField
                label={t('reviews.textLabel')}
                placeholder={t('reviews.placeholder')}
                hint={t('reviews.shownAs', { name: authorName })}
                value={text}
                onChangeText={(value) => setEdits({ ...edits, text: value })}
                maxLength={MAX_REVIEW_LENGTH}
                multiline
            />
            {!isOnline && (
                <Notice
                    tone="warning"
                    icon="cloud-off-outline"
                    message={t('reviews.offlineHint')}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    rating: { alignItems: 'center', gap: 8 },
    centered: { textAlign: 'center' },
});
