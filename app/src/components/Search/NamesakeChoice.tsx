import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { buildNearFilter, type NamedLocation } from '../../services/search/interpretation';
import { useFilterEditor } from '../Filters/useFilterEditor';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { InlineAction } from './InlineAction';
import { describeLocation, getLocationKey, LocationRow } from './LocationRow';

/** Says which of several locations with one name is in use, and offers the others. */
export function NamesakeChoice({
    candidates,
}: {
    candidates: NamedLocation[];
}): ReactElement | null {
    const { t } = useTranslation('search');
    const { t: tCommon } = useTranslation();
    const [{ near }, changeFilters] = useFilterEditor();
    const [isOpen, setIsOpen] = useState(false);
    const selected = candidates.find(({ lat, lon }) => lat === near?.lat && lon === near.lon);
    if (!near || !selected || candidates.length < 2) {
        return null;
    }

    function selectLocation(location: NamedLocation, radiusKm: number): void {
        changeFilters({ near: buildNearFilter({ ...location, radiusKm }) });
        setIsOpen(false);
    }

    return (
        <>
            <InlineAction
                message={`${selected.name}: ${describeLocation(t, selected)}`}
                actionLabel={t('namesakes.others', { count: candidates.length - 1 })}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <Dialog title={t('namesakes.title')} onDismiss={() => setIsOpen(false)}>
                    <View>
                        {candidates.map((location) => (
                            <LocationRow
                                key={getLocationKey(location)}
                                location={location}
                                onPress={() => selectLocation(location, near.radiusKm)}
                            />
                        ))}
                    </View>
                    <Button
                        label={tCommon('cancel')}
                        variant="secondary"
                        onPress={() => setIsOpen(false)}
                    />
                </Dialog>
            )}
        </>
    );
}
