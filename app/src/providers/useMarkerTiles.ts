import { useQuery } from '@tanstack/react-query';

import type { Bounds } from '../domain/geometry';
import type { MarkerTile } from '../domain/markers/tile';
import { findTileReferences } from '../services/markers/markerService';
import { hasTileAt } from '../services/markers/tileStore';
import { useGuestServices, useObservable, useIsOnline } from './services';
import { useDatasetRefresh } from './useDataset';

export interface MarkerTiles {
    /** Every tile on the device, whatever became of the latest request. */
    tiles: readonly MarkerTile[];
    /** `incomplete` means that a tile is missing and is not being fetched. */
    status: 'complete' | 'loading' | 'incomplete';
    retry: () => void;
}

/** Loads the tiles of `bounds`. A change of `bounds` cancels the downloads it no longer needs. */
export function useMarkerTiles(bounds: Bounds | null): MarkerTiles {
    const { markers } = useGuestServices();
    const isOnline = useIsOnline();
    const datasetQuery = useDatasetRefresh();
    const dataset = useObservable(markers.dataset);
    const tiles = useObservable(markers.tiles);
    const references = dataset && bounds ? findTileReferences(dataset, bounds) : [];

    const tileQuery = useQuery({
        queryKey: ['markerTiles', dataset?.version, references.map(({ hash }) => hash)],
        queryFn: async ({ signal }) => {
            await markers.loadTiles(bounds!, signal);
            return null;
        },
        enabled: isOnline && references.length > 0,
    });

    const isComplete =
        dataset !== null && references.every((reference) => hasTileAt(tiles, reference));
    const activeQuery = dataset ? tileQuery : datasetQuery;
    const isLoading = bounds === null || (!isComplete && activeQuery.isFetching);
    return {
        tiles,
        status: isLoading ? 'loading' : isComplete ? 'complete' : 'incomplete',
        retry: () => void activeQuery.refetch(),
    };
}
