import { useMemo } from 'react';

import type { MapCategory } from '../../domain/categories';
import type { Filters } from '../../domain/filters';
import { countByCategory, countMatches, countUnknown } from '../../domain/markers/selection';
import { toBounds, WHOLE_WORLD } from '../../domain/markers/worldUnits';
import { useMarkerTiles } from '../../providers/useMarkerTiles';

const WORLD_BOUNDS = toBounds(WHOLE_WORLD);

interface FilterCounts {
    resultCount: number;
    unknownCount: number;
    /** What each category would give with the other filters. */
    countsByCategory: ReadonlyMap<MapCategory, number>;
}

/** Counts over the whole country. Returns null while a tile is missing. */
export function useFilterCounts(filters: Filters): FilterCounts | null {
    const { tiles, status } = useMarkerTiles(WORLD_BOUNDS);
    return useMemo(() => {
        if (status !== 'complete') {
            return null;
        }
        const anyCategory = { ...filters, categories: [], routeTypes: [] };
        return {
            resultCount: countMatches(tiles, filters, WHOLE_WORLD),
            unknownCount: countUnknown(tiles, filters, WHOLE_WORLD),
            countsByCategory: countByCategory(tiles, anyCategory, WHOLE_WORLD),
        };
    }, [tiles, status, filters]);
}
