import 'maplibre-gl/dist/maplibre-gl.css';
import './ornaments.css';

import { type Camera, MAX_ZOOM, MIN_ZOOM } from '@tuvalle/app/src/domain/camera';
import { useGuestServices } from '@tuvalle/app/src/providers/services';
import type { MapOverlay, MapViewProps } from '@tuvalle/app/src/services/mapView';
import {
    AttributionControl,
    type CameraOptions,
    Map as MapLibreMap,
    NavigationControl,
    ScaleControl,
} from 'maplibre-gl';
import {
    type CSSProperties,
    type ReactElement,
    useEffect,
    useEffectEvent,
    useImperativeHandle,
    useRef,
    useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import { addMapboxLogo } from './mapboxLogo';
import { forwardEvents, readViewport } from './mapLibreEvents';
import { updateOverlays } from './mapLibreOverlays';
import { addSprites } from './mapLibreSprites';

function toCameraOptions({ center, zoom, heading }: Camera): CameraOptions {
    return { center, zoom, bearing: heading };
}

/** The map in a browser, over the base map that the server describes at /map-style.json. */
export function MapLibreView(props: MapViewProps): ReactElement {
    const { ref, overlays, insets } = props;
    const { apiUrl } = useGuestServices();
    const { t } = useTranslation();
    const containerRef = useRef<HTMLDivElement>(null);
    const mapRef = useRef<MapLibreMap>(null);
    const drawnOverlays = useRef<readonly MapOverlay[]>([]);
    const [isStyleLoaded, setIsStyleLoaded] = useState(false);
    const getProps = useEffectEvent(() => props);
    const getLabel = useEffectEvent(() => t('mapLabel'));

    useImperativeHandle(ref, () => ({
        setCamera: (camera, duration) =>
            void mapRef.current?.easeTo({ ...toCameraOptions(camera), duration }),
    }));

    useEffect(() => {
        const container = containerRef.current!;
        const { initialCamera, isRotationEnabled } = getProps();
        const map = new MapLibreMap({
            container,
            style: `${apiUrl}/map-style.json`,
            ...toCameraOptions(initialCamera),
            minZoom: MIN_ZOOM,
            maxZoom: MAX_ZOOM,
            maxPitch: 0,
            fadeDuration: 0,
            dragRotate: isRotationEnabled,
            renderWorldCopies: false,
            attributionControl: false,
            locale: { 'Map.Title': getLabel() },
        });
        if (!isRotationEnabled) {
            map.touchZoomRotate.disableRotation();
            map.keyboard.disableRotation();
        }
        map.addControl(new NavigationControl({ showZoom: false }), 'top-right');
        map.addControl(new AttributionControl({ compact: false }), 'bottom-left');
        map.addControl(new ScaleControl({ maxWidth: 80 }), 'bottom-left');
        addMapboxLogo(map, apiUrl);
        forwardEvents(map, () => getProps());

        const updateCompass = (): void => {
            container.dataset.isNorthUp = String(map.getBearing() === 0);
        };
        updateCompass();
        map.on('rotate', updateCompass);
        // Tests, screenshots and benchmarks wait on this attribute.
        for (const type of ['dataloading', 'movestart', 'render'] as const) {
            map.on(type, () => (container.dataset.isIdle = 'false'));
        }
        map.on('idle', () => (container.dataset.isIdle = 'true'));
        map.once('style.load', () => void addSprites(map).then(() => setIsStyleLoaded(true)));

        mapRef.current = map;
        getProps().onCameraIdle?.(readViewport(map));
        return () => map.remove();
    }, [apiUrl]);

    useEffect(() => {
        if (isStyleLoaded && mapRef.current) {
            updateOverlays(mapRef.current, drawnOverlays.current, overlays);
            drawnOverlays.current = overlays;
        }
    }, [isStyleLoaded, overlays]);

    const style = {
        position: 'absolute',
        inset: 0,
        '--inset-top': `${insets.top}px`,
        '--inset-bottom': `${insets.bottom}px`,
        '--inset-left': `${insets.left}px`,
    } as CSSProperties;
    return <div ref={containerRef} className="tuvalle-map" style={style} />;
}
