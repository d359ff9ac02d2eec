import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import type { PlaceDetail } from '../../api/types';
import type { Position } from '../../domain/geometry';
import { MAX_REPORT_LENGTH, type ReportDraft } from '../../domain/submissions';
import { useFormatters } from '../../providers/formatters';
import { useGuestServices } from '../../providers/services';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { PinField } from './PinField';
import { ReportConfirmation } from './ReportConfirmation';
import { ReportTypeField } from './ReportTypeField';

type ReportType = ReportDraft['type'];

/** With no `placeId` it reports a missing place; with `reviewId` or `photoId`, that content. */
type ReportParams = { placeId?: string; reviewId?: string; photoId?: string; pin?: Position };

function getFixedType({ placeId, reviewId, photoId }: ReportParams): ReportType | null {
    if (reviewId || photoId) {
        return 'inappropriate';
    }
    return placeId ? null : 'missing_place';
}

export function ReportScreen({ route }: StaticScreenProps<ReportParams | undefined>): ReactElement {
    const params = route.params ?? {};
    const { placeId, reviewId, photoId, pin } = params;
    const { reports, createUuid, playHaptic } = useGuestServices();
    const { t } = useTranslation('reports');
    const { formatError } = useFormatters();
    const navigation = useNavigation();
    // The place's sheet is open under this screen, so the cache has the place, offline too.
    const place = useQueryClient().getQueryData<PlaceDetail>(['place', placeId]);
    const scrollRef = useRef<ScrollView>(null);
    const [id] = useState(createUuid);
    const [chosenType, setChosenType] = useState<ReportType>('wrong_info');
    const [text, setText] = useState('');
    const [areErrorsShown, setAreErrorsShown] = useState(false);

    const fixedType = getFixedType(params);
    const type = fixedType ?? chosenType;
    const isMissingPlace = type === 'missing_place';
    const needsPin = isMissingPlace && !pin;
    const needsText = (isMissingPlace || type === 'wrong_info') && text.trim() === '';

    const submission = useMutation({
        mutationFn: () =>
            reports.submit({
                id,
                report: { type, text, ...(isMissingPlace ? pin : { placeId, reviewId, photoId }) },
                place: place && !isMissingPlace ? { id: place.id, name: place.name } : null,
            }),
        onSuccess: () => playHaptic('success'),
    });
    useDiscardGuard(text.trim() !== '' && !submission.isSuccess);

    function submit(): void {
        setAreErrorsShown(true);
        if (!needsPin && !needsText) {
            submission.mutate();
        } else {
            // On a small screen the fields that have errors are below the fold.
            scrollRef.current?.scrollToEnd();
        }
    }

    if (submission.isSuccess) {
        return <ReportConfirmation outcome={submission.data} />;
    }
    const contentTitle = (reviewId && t('title.review')) || (photoId && t('title.photo'));
    return (
        <Screen
            scrollRef={scrollRef}
            title={contentTitle || t(placeId ? 'title.place' : 'types.missing_place')}
            footer={
                <>
                    {submission.isError && (
                        <Notice
                            tone="danger"
                            icon="alert-circle"
                            message={formatError(submission.error)}
                        />
                    )}
                    <Button label={t('send')} isLoading={submission.isPending} onPress={submit} />
                </>
            }
        >
            {fixedType ? (
                <Text color="secondaryText">
                    {t(isMissingPlace ? 'intro.missing' : 'intro.content')}
                </Text>
            ) : (
                <ReportTypeField place={place} value={type} onChange={setChosenType} />
            )}
            {isMissingPlace && (
                <PinField
                    pin={pin}
                    error={areErrorsShown && needsPin ? t('pin.required') : null}
                    onPress={() => {
                        const start = pin ?? (place && { lat: place.lat, lon: place.lon });
                        navigation.navigate('ReportPin', { start });
                    }}
                />
            )}
            <TextField
                label={t(`textLabel.${type}`)}
                placeholder={t(`placeholder.${type}`)}
                error={areErrorsShown && needsText ? t('textRequired') : null}
                value={text}
                onChangeText={setText}
                maxLength={MAX_REPORT_LENGTH}
                multiline
            />
        </Screen>
    );
}
