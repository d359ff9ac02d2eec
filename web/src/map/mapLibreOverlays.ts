import type { MapOverlay, OverlayLayer } from '@tuvalle/app/src/services/mapView';
import { FONTS } from '@tuvalle/app/src/theme/tokens';
import type { GeoJSONSource, LayerSpecification, Map as MapLibreMap } from 'maplibre-gl';

/** With no glyph server, MapLibre draws labels in a font that the page has loaded. */
function toMapLibreLayer(layer: OverlayLayer, source: string): LayerSpecification {
    const localized =
        layer.type === 'symbol'
            ? { ...layer, layout: { ...layer.layout, 'text-font': [FONTS.medium] } }
            : layer;
    return { ...localized, source } as LayerSpecification;
}

function listIds(overlays: readonly MapOverlay[]): string {
    return overlays.map(({ id }) => id).join();
}

/** Changes what `map` draws from the overlays `previous` to the overlays `next`. */
export function updateOverlays(
    map: MapLibreMap,
    previous: readonly MapOverlay[],
    next: readonly MapOverlay[],
): void {
    if (listIds(previous) === listIds(next)) {
        next.filter(({ data }, index) => data !== previous[index].data).forEach(({ id, data }) =>
            map.getSource<GeoJSONSource>(id)?.setData(data),
        );
        return;
    }
    for (const { id, layers } of previous) {
        layers.forEach((layer) => map.removeLayer(layer.id));
        map.removeSource(id);
    }
    for (const { id, data, layers } of next) {
        map.addSource(id, { type: 'geojson', data });
        layers.forEach((layer) => map.addLayer(toMapLibreLayer(layer, id)));
    }
}
