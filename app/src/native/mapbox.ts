import Mapbox from '@rnmapbox/maps';

import { MAPBOX_TOKEN } from './environment';

/** The map and its offline packs must name the same style. */
export const MAPBOX_STYLE_URL = 'mapbox://styles/mapbox/outdoors-v12';

let initialization: Promise<unknown> | undefined;

/** Await it before any map or offline call. */
export async function initializeMapbox(): Promise<void> {
    initialization ??= Mapbox.setAccessToken(MAPBOX_TOKEN).then(() =>
        Mapbox.setTelemetryEnabled(false),
    );
    await initialization;
}
