import type { Bounds } from '../geometry';

const WORLD_BOUNDS: Bounds = [-180, -85, 180, 85];

/**
 * Returns rectangles that cover the world outside `areas`. One polygon with holes would not do:
 * holes that overlap are drawn wrongly.
 */
export function getUncoveredRectangles(areas: readonly Bounds[]): Bounds[] {
    const [worldWest, worldSouth, worldEast, worldNorth] = WORLD_BOUNDS;
    const edges = [worldWest, worldEast, ...areas.flatMap(([west, , east]) => [west, east])];
    const lons = [...new Set(edges)].sort((first, second) => first - second);

    return lons.slice(1).flatMap((stripEast, index) => {
        const stripWest = lons[index];
        const stripAreas = areas
            .filter(([west, , east]) => west <= stripWest && east >= stripEast)
            .sort((first, second) => first[1] - second[1]);
        const rectangles: Bounds[] = [];
        let gapSouth = worldSouth;
        for (const [, south, , north] of stripAreas) {
            if (south > gapSouth) {
                rectangles.push([stripWest, gapSouth, stripEast, south]);
            }
            gapSouth = Math.max(gapSouth, north);
        }
        return [...rectangles, [stripWest, gapSouth, stripEast, worldNorth]];
    });
}
