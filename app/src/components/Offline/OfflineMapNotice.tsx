import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Viewport } from '../../domain/camera';
import { type Bounds, intersectsBounds } from '../../domain/geometry';
import { useIsOnline } from '../../providers/services';
import { useShowOnMap } from '../Shell/useShowOnMap';
import { ActionMenu } from '../ui/ActionMenu';
import { StatusPill } from '../ui/StatusPill';
import { useUsableAreas } from './useAreas';

function getMiddleThird([west, south, east, north]: Bounds): Bounds {
    const [lonMargin, latMargin] = [(east - west) / 3, (north - south) / 3];
    return [west + lonMargin, south + latMargin, east - lonMargin, north - latMargin];
}

/** Shown offline while the middle of the map is outside every area. It leads to an area. */
export function OfflineMapNotice({ viewport }: { viewport: Viewport | null }): ReactElement | null {
    const { t } = useTranslation('offline');
    const isOnline = useIsOnline();
    const areas = useUsableAreas();
    const showOnMap = useShowOnMap();
    const [isChoosing, setIsChoosing] = useState(false);

    const middle = viewport && getMiddleThird(viewport.bounds);
    if (isOnline || !middle || areas.some(({ bounds }) => intersectsBounds(bounds, middle))) {
        return null;
    }
    if (areas.length === 0) {
        return <StatusPill icon="map-marker-off-outline" label={t('notDownloaded')} />;
    }
    return (
        <>
            <StatusPill
                icon="map-marker-off-outline"
                label={t('goToArea')}
                onPress={() =>
                    areas.length > 1 ? setIsChoosing(true) : showOnMap(areas[0].bounds)
                }
            />
            {isChoosing && (
                <ActionMenu
                    title={t('chooseArea')}
                    actions={areas.map(({ name, bounds }) => ({
                        label: name,
                        icon: 'map-check-outline',
                        onPress: () => showOnMap(bounds),
                    }))}
                    onDismiss={() => setIsChoosing(false)}
                />
            )}
        </>
    );
}
