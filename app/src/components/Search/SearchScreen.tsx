import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { countActiveFilters } from '../../domain/filters';
import type { NamedLocation } from '../../services/search/interpretation';
import { useAppSelector } from '../../store/hooks';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { MissingLocation } from './MissingLocation';
import { ResultList } from './ResultList';
import { SearchField } from './SearchField';
import { SearchScrollView } from './SearchScrollView';
import { SearchStart } from './SearchStart';
import { Suggestions } from './Suggestions';
import { useSearch } from './useSearch';

export function SearchScreen(): ReactElement {
    const { t } = useTranslation('search');
    const navigation = useNavigation();
    const hasFilters = useAppSelector((state) => countActiveFilters(state.filters) > 0);
    const controls = useSearch();
    const { search, isPending, updateSearch } = controls;
    const [text, setText] = useState('');
    const [isEditing, setIsEditing] = useState(false);

    function changeText(newText: string): void {
        setText(newText);
        setIsEditing(newText.trim() !== '');
        if (newText.trim() === '') {
            controls.clearSearch();
        }
    }

    function submitText(newText: string, location?: NamedLocation): void {
        if (newText.trim() !== '') {
            Keyboard.dismiss();
            setText(newText);
            setIsEditing(false);
            controls.submitQuery(newText.trim(), location);
        }
    }

    function openFilters(): void {
        Keyboard.dismiss();
        controls.browseFilters();
        navigation.navigate('Filters');
    }

    function renderContent(): ReactElement {
        if (isEditing) {
            const origin = controls.getSortOrigin();
            return <Suggestions text={text.trim()} origin={origin} onSubmit={submitText} />;
        }
        if (isPending) {
            return (
                <SearchScrollView>
                    <Skeleton rowCount={5} />
                </SearchScrollView>
            );
        }
        const retry = (): void => submitText(text);
        if (search && (search.unresolvedLocation !== null || search.locateFailure)) {
            return <MissingLocation search={search} onUpdate={updateSearch} onRetry={retry} />;
        }
        if (search && (search.text !== '' || hasFilters)) {
            return <ResultList search={search} onUpdate={updateSearch} onRetry={retry} />;
        }
        return <SearchStart onSubmit={submitText} onBrowseFilters={controls.browseFilters} />;
    }

    return (
        <Screen
            isTab
            isScrollable={false}
            title={t('title')}
            headerAction={<IconButton icon="tune" label={t('filters')} onPress={openFilters} />}
        >
            <SearchField value={text} onChangeText={changeText} onSubmit={() => submitText(text)} />
            {renderContent()}
        </Screen>
    );
}
