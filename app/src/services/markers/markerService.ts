import type { MarkerTileCache } from '../../storage/markerTiles';
import type { CoreServices } from '../coreServices';

export type MarkerService = object;

/** `cache` is null in a browser, whose HTTP cache keeps the immutable tiles. */
export function createMarkerService(
    _core: CoreServices,
    _cache: MarkerTileCache | null,
): MarkerService {
    return {};
}
