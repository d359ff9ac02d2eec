import type { Feature } from 'geojson';
import { type ReactElement, useMemo } from 'react';

import type { CameraTarget, MapInsets } from '../../domain/camera';
import { FINLAND_BOUNDS, getBounds } from '../../domain/geometry';
import { useUserLocation } from '../../providers/useUserLocation';
import type { SavedItem } from '../../services/lists/listService';
import { buildFeatureCollection, buildPointFeature } from '../MapCanvas/features';
import { buildMarkerLayer } from '../MapCanvas/layers';
import { MapCanvas } from '../MapCanvas/MapCanvas';
import { usePositionOverlay } from '../MapCanvas/usePositionOverlay';
import { getRecordCategory } from '../Record/getRecordCategory';
import { useOpenRecord } from '../Record/useOpenRecord';

const SINGLE_ITEM_ZOOM = 11;
// Keeps the names of the outermost markers on the screen.
const LABEL_MARGIN_RATIO = 0.12;
const LAYERS = [buildMarkerLayer('saved-items')];

function getView(items: readonly SavedItem[]): CameraTarget {
    if (items.length === 1) {
        return { center: items[0].record, zoom: SINGLE_ITEM_ZOOM };
    }
    if (items.length === 0) {
        return { bounds: FINLAND_BOUNDS };
    }
    const [west, south, east, north] = getBounds(
        items.map(({ record }) => [record.lon, record.lat]),
    );
    const margin = (east - west) * LABEL_MARGIN_RATIO;
    return { bounds: [west - margin, south, east + margin, north] };
}

interface ListMapProps {
    items: readonly SavedItem[];
    insets: MapInsets;
}

export function ListMap({ items, insets }: ListMapProps): ReactElement {
    const openRecord = useOpenRecord();
    const positionOverlay = usePositionOverlay(useUserLocation().fix);
    const data = useMemo(
        () =>
            buildFeatureCollection(
                items.map((item, index) =>
                    buildPointFeature(item.record, {
                        index,
                        name: item.record.name,
                        sprite: `marker-${getRecordCategory(item.record)}`,
                    }),
                ),
            ),
        [items],
    );
    const openItem = ({ properties }: Feature): void => {
        const item = items.at(properties?.index);
        if (item) {
            openRecord(item.record);
        }
    };
    return (
        <MapCanvas
            initialView={getView(items)}
            insets={insets}
            overlays={[
                positionOverlay,
                { id: 'saved-items', data, layers: LAYERS, onPress: openItem },
            ]}
        />
    );
}
