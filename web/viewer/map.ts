import { MAX_ZOOM, MIN_ZOOM } from '@tuvalle/app/src/domain/camera';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@tuvalle/app/src/domain/geometry';
import { getWorldSize } from '@tuvalle/app/src/domain/mercator';
import { AttributionControl, Map as MapLibreMap, Marker, ScaleControl } from 'maplibre-gl';

import { addMapboxLogo } from '../src/map/mapboxLogo';
import { getElement } from './markup';
import type { SharedFix } from './share';

const INITIAL_ZOOM = 12;

export interface PositionMap {
    /** Rejects when the base map's style cannot be loaded. */
    loaded: Promise<unknown>;
    showFix(fix: SharedFix): void;
    remove(): void;
}

function getAccuracyDiameterPx({ lat, accuracyM }: SharedFix, zoom: number): number {
    const worldWidthM = 360 * METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
    return ((2 * (accuracyM ?? 0)) / worldWidthM) * getWorldSize(zoom);
}

/** The camera follows the position until the user pans. Throws in a browser without WebGL. */
export function createPositionMap(initialFix: SharedFix, label: string): PositionMap {
    const container = getElement('map');
    const map = new MapLibreMap({
        container,
        style: '/map-style.json',
        center: initialFix,
        zoom: INITIAL_ZOOM,
        minZoom: MIN_ZOOM,
        maxZoom: MAX_ZOOM,
        maxPitch: 0,
        dragRotate: false,
        attributionControl: false,
        // MapLibre's worker ignores the page's policy, and would send the token as its Referer.
        transformRequest: (url) => ({ url, referrerPolicy: 'strict-origin' }),
        locale: { 'Map.Title': label },
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    map.addControl(new AttributionControl({ compact: false }), 'bottom-left');
    map.addControl(new ScaleControl({ maxWidth: 80 }), 'bottom-left');
    addMapboxLogo(map);
    // Tests and screenshots wait on this attribute.
    map.on('render', () => (container.dataset.isIdle = 'false'));
    map.on('idle', () => (container.dataset.isIdle = 'true'));

    let fix = initialFix;
    let isFollowing = true;
    const element = Object.assign(document.createElement('div'), { className: 'position-marker' });
    element.setAttribute('aria-hidden', 'true');
    const marker = new Marker({ element }).setLngLat(fix).addTo(map);

    function drawMarker(): void {
        marker.setLngLat(fix);
        element.style.setProperty('--diameter', `${getAccuracyDiameterPx(fix, map.getZoom())}px`);
    }

    drawMarker();
    map.on('zoom', drawMarker);
    map.on('dragstart', () => (isFollowing = false));
    getElement('zoom-in').onclick = () => map.zoomIn();
    getElement('zoom-out').onclick = () => map.zoomOut();
    getElement('recenter').onclick = () => {
        isFollowing = true;
        map.easeTo({ center: fix });
    };

    return {
        loaded: new Promise((resolve, reject) => {
            map.once('style.load', resolve);
            map.once('error', reject);
        }),
        showFix: (nextFix) => {
            const hasMoved = nextFix.lat !== fix.lat || nextFix.lon !== fix.lon;
            fix = nextFix;
            drawMarker();
            if (hasMoved && isFollowing) {
                map.easeTo({ center: fix });
            }
        },
        remove: () => map.remove(),
    };
}
