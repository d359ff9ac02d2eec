import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { EMPTY_FILTERS } from '../../domain/filters';
import type { Position } from '../../domain/geometry';
import { useDebouncedValue } from '../../providers/useDebouncedValue';
import type { NamedLocation } from '../../services/search/interpretation';
import { getResultKey } from '../../services/search/results';
import { RecordRow } from '../Record/RecordRow';
import { useOpenRecord } from '../Record/useOpenRecord';
import { ListRow } from '../ui/ListRow';
import { getLocationKey, LocationRow } from './LocationRow';
import { RowGroup } from './RowGroup';
import { useLocationSuggestions, useRecordSuggestions } from './searchQueries';
import { SearchScrollView } from './SearchScrollView';

const LAST_WORD = /\S*$/;
const DEBOUNCE_MS = 200;

interface SuggestionsProps {
    text: string;
    origin: Position;
    onSubmit: (text: string, location?: NamedLocation) => void;
}

/** Locations that complete the last word, and places and routes named like the whole text. */
export function Suggestions({ text, origin, onSubmit }: SuggestionsProps): ReactElement {
    const { t } = useTranslation('search');
    const openRecord = useOpenRecord();
    const keywords = useDebouncedValue(text, DEBOUNCE_MS);
    const locations = useLocationSuggestions(keywords.slice(keywords.search(LAST_WORD)));
    const records = useRecordSuggestions({ filters: EMPTY_FILTERS, keywords, origin });
    return (
        <SearchScrollView>
            <RowGroup>
                <ListRow
                    icon="magnify"
                    title={t('searchFor', { text })}
                    onPress={() => onSubmit(text)}
                />
                {locations.map((location) => (
                    <LocationRow
                        key={getLocationKey(location)}
                        location={location}
                        onPress={() => onSubmit(text.replace(LAST_WORD, location.name), location)}
                    />
                ))}
            </RowGroup>
            {records.map((record) => (
                <RecordRow
                    key={getResultKey(record)}
                    record={record}
                    onPress={() => {
                        Keyboard.dismiss();
                        openRecord(record);
                    }}
                />
            ))}
        </SearchScrollView>
    );
}
