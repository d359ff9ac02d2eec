import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PlaceDetail } from '../../api/types';
import { getDistanceM } from '../../domain/geometry';
import { useFormatters } from '../../providers/formatters';
import { getHandOffTarget } from '../../services/directions/handOff';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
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
    const { formatDistance } = useFormatters();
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
            <Card style={styles.list}>
                {suggestions.map((suggestion) => (
                    <ListRow
                        key={`${suggestion.name},${suggestion.lat},${suggestion.lon}`}
                        icon="map-marker-outline"
                        title={suggestion.name}
                        subtitle={suggestion.municipalityName ?? suggestion.region ?? undefined}
                        trailing={
                            <Text variant="caption" color="secondaryText">
                                {formatDistance(getDistanceM(suggestion, place))}
                            </Text>
                        }
                        onPress={() => chooseOrigin(suggestion)}
                    />
                ))}
            </Card>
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

const styles = StyleSheet.create({ list: { paddingVertical: 6, gap: 4 } });
