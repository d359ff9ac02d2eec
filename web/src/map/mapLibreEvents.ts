import type { Viewport } from '@tuvalle/app/src/domain/camera';
import { findNearestFeature } from '@tuvalle/app/src/domain/nearestFeature';
import { type MapViewProps, PRESS_TARGET_SIZE_PT } from '@tuvalle/app/src/services/mapView';
import type { Feature } from 'geojson';
import type { Map as MapLibreMap, MapMouseEvent } from 'maplibre-gl';

export function readViewport(map: MapLibreMap): Viewport {
    const { lat, lng } = map.getCenter();
    const bounds = map.getBounds();
    return {
        center: { lat, lon: lng },
        zoom: map.getZoom(),
        heading: map.getBearing(),
        bounds: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
    };
}

/** Returns what a press at `point` does, or undefined when no overlay takes it. */
function findPressAction(
    { target: map, point, lngLat }: MapMouseEvent,
    { overlays }: MapViewProps,
): (() => void) | undefined {
    const radius = PRESS_TARGET_SIZE_PT / 2;
    const hits: (Feature & { source: string })[] = map.queryRenderedFeatures([
        [point.x - radius, point.y - radius],
        [point.x + radius, point.y + radius],
    ]);
    for (const { id, onPress } of [...overlays].reverse()) {
        const features = hits.filter(({ source }) => source === id);
        if (onPress && features.length > 0) {
            return () =>
                onPress(findNearestFeature(features, { lat: lngLat.lat, lon: lngLat.lng }));
        }
    }
    return undefined;
}

export function forwardEvents(map: MapLibreMap, getProps: () => MapViewProps): void {
    map.on('move', ({ originalEvent }) => {
        if (originalEvent) {
            getProps().onUserMove?.();
        }
        getProps().onCameraChange?.(readViewport(map));
    });
    map.on('moveend', () => getProps().onCameraIdle?.(readViewport(map)));
    map.on('click', (event) => {
        const action = findPressAction(event, getProps());
        if (action) {
            action();
        } else {
            getProps().onPress?.({ lat: event.lngLat.lat, lon: event.lngLat.lng });
        }
    });
    map.on('mousemove', (event) => {
        map.getCanvas().style.cursor = findPressAction(event, getProps()) ? 'pointer' : '';
    });
}
