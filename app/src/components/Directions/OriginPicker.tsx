import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaceDetail } from '../../api/types';
import { getHandOffTarget } from '../../services/directions/handOff';
import { getLocationKey, LocationRow } from '../Search/LocationRow';
import { RowGroup } from '../Search/RowGroup';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { TextField } from '../ui/TextField';
import { MIN_ORIGIN_TEXT_LENGTH, useOriginSuggestions } from './directionsQueries';
import { HandOffButton } from './HandOffButton';
import { LocationNotice } from './LocationNotice';
import type { OriginState } from './useOrigin';

const MAX_TEXT_LENGTH = 80;

interface OriginPickerProps {
    place: PlaceDetail;
    originState: OriginState;
}

export function OriginPicker({ place, originState }: OriginPickerProps): ReactElement {
    const { t } = useTranslation('directions');
    const { isLocating, locateFailure, chooseOrigin, locateOrigin } = originState;
    const [text, setText] = useState('');
    const { data: suggestions, error, refetch } = useOriginSuggestions(text.trim());

    function renderSuggestions(): ReactElement {
        if (error) {
            return <ErrorState error={error} onRetry={refetch} />;
        }
        if (!suggestions) {
            return <Skeleton rowHeight={52} />;
        }
        if (suggestions.length === 0) {
            return (
                <EmptyState
                    icon="map-search-outline"
                    title={t('origin.noMatch')}
                    message={t('origin.noMatchHint')}
                />
            );
        }
        return (
            <RowGroup>
                {suggestions.map((location) => (
                    <LocationRow
                        key={getLocationKey(location)}
                        location={location}
                        onPress={() => chooseOrigin(location)}
                    />
                ))}
            </RowGroup>
        );
    }

    const isSearching = text.trim().length >= MIN_ORIGIN_TEXT_LENGTH;
    return (
        <Screen title={t('origin.title')}>
            <TextField
                label={t('origin.label')}
                placeholder={t('origin.placeholder')}
                hint={t('origin.destination', { name: place.name })}
                value={text}
                onChangeText={setText}
                maxLength={MAX_TEXT_LENGTH}
                autoFocus
                autoCorrect={false}
                autoCapitalize="words"
                returnKeyType="search"
            />
            {isSearching ? (
                renderSuggestions()
            ) : (
                <>
                    {locateFailure && (
                        <LocationNotice failure={locateFailure} message={t('origin.typeInstead')} />
                    )}
                    <Button
                        label={t('origin.useMyLocation')}
                        icon="crosshairs-gps"
                        variant="card"
                        isLoading={isLocating}
                        onPress={locateOrigin}
                    />
                </>
            )}
            {(!isSearching || error) && (
                <HandOffButton target={getHandOffTarget(place)} variant="card" />
            )}
        </Screen>
    );
}
