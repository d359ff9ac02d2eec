import type { Map as MapLibreMap } from 'maplibre-gl';

/** Adds the logo that Mapbox requires, once the style turns out to use Mapbox's tiles. */
export function addMapboxLogo(map: MapLibreMap, serverUrl = ''): void {
    map.once('style.load', () => {
        if (!map.getSource('mapbox')) {
            return;
        }
        const link = Object.assign(document.createElement('a'), {
            className: 'maplibregl-ctrl',
            href: 'https://www.mapbox.com/',
            target: '_blank',
            rel: 'noopener',
        });
        link.append(
            Object.assign(new Image(88, 23), {
                src: `${serverUrl}/mapbox-logo.svg`,
                alt: 'Mapbox',
            }),
        );
        map.addControl({ onAdd: () => link, onRemove: () => link.remove() }, 'bottom-left');
    });
}
