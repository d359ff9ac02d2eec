import fc from 'fast-check';

import { buildTiles, type TestMarker } from '../../../test/markerTiles';
import { EMPTY_FILTERS } from '../filters';
import { getDistanceM, type Position } from '../geometry';
import { clusterMarkers, getRegion, type MarkerGroup, sumCounts } from './clustering';
import { getSquaredDistance } from './grid';
import { findNearestMembers, findSplitView, getRingCategories } from './members';
import type { MarkerTile } from './tile';
import { containsPoint, expandBox, getUnitsPerPoint, toPosition, toWorldPoint } from './worldUnits';

const KUOPIO = { lat: 62.9, lon: 27.7 };
const SETTINGS = { seed: 1, numRuns: 25 };

function offsetByPoints(zoom: number, xPt: number, yPt: number): Position {
    const { x, y } = toWorldPoint(KUOPIO);
    return toPosition(x + xPt * getUnitsPerPoint(zoom), y + yPt * getUnitsPerPoint(zoom));
}

function buildRegion(zoom: number, radiusPt: number, center = KUOPIO) {
    const { x, y } = toWorldPoint(center);
    const box = { left: x, top: y, right: x, bottom: y };
    return getRegion(expandBox(box, radiusPt * getUnitsPerPoint(zoom)), zoom);
}

function clusterAround(tiles: MarkerTile[], zoom: number, radiusPt = 1000, center = KUOPIO) {
    return clusterMarkers(tiles, EMPTY_FILTERS, buildRegion(zoom, radiusPt, center));
}

function buildLattice(zoom: number, count: number, columnCount: number, spacingPt: number) {
    const getOffset = (index: number) => (index - columnCount / 2) * spacingPt;
    return buildTiles(
        Array.from({ length: count }, (_, index) =>
            offsetByPoints(
                zoom,
                getOffset(index % columnCount),
                getOffset(Math.floor(index / columnCount)),
            ),
        ),
    );
}

function countIndividuals(groups: MarkerGroup[]) {
    return groups.filter(({ marker }) => marker).length;
}

/** Up to 2,000 markers within 700 pt of Kuopio, at a zoom where markers cluster. */
const scenes = fc
    .record({
        zoom: fc.integer({ min: 10, max: 25 }).map((halfSteps) => halfSteps / 2),
        count: fc.integer({ min: 1, max: 2000 }),
        seed: fc.nat(),
    })
    .map(({ zoom, count, seed }) => {
        const offset = fc.noBias(fc.integer({ min: -700, max: 700 }));
        const offsets = fc.sample(fc.tuple(offset, offset), { seed, numRuns: count });
        const markers = offsets.map(([x, y]) => offsetByPoints(zoom, x, y));
        return { zoom, markers, tiles: buildTiles(markers) };
    });

describe('clusterMarkers', () => {
    test('counts every marker exactly once', () => {
        fc.assert(
            fc.property(scenes, ({ zoom, markers, tiles }) => {
                expect(sumCounts(clusterAround(tiles, zoom))).toBe(markers.length);
            }),
            SETTINGS,
        );
    });

    test('keeps groups at least 56 pt apart', () => {
        fc.assert(
            fc.property(scenes, ({ zoom, tiles }) => {
                const groups = clusterAround(tiles, zoom);
                const minDistance = 56 * getUnitsPerPoint(zoom);
                const overlapping = groups.filter((group) =>
                    groups.some(
                        (other) =>
                            other !== group && getSquaredDistance(group, other) < minDistance ** 2,
                    ),
                );

                expect(overlapping).toEqual([]);
            }),
            SETTINGS,
        );
    });

    test('gives the same groups wherever the view is panned', () => {
        const pan = fc.integer({ min: -400, max: 400 });
        fc.assert(
            fc.property(scenes, pan, pan, ({ zoom, tiles }, panX, panY) => {
                const region = buildRegion(zoom, 150, offsetByPoints(zoom, panX, panY));
                const expected = clusterAround(tiles, zoom).filter((group) =>
                    containsPoint(region, group),
                );

                expect(clusterMarkers(tiles, EMPTY_FILTERS, region)).toEqual(expected);
            }),
            SETTINGS,
        );
    });

    test.each([
        [12.9, [2]],
        [13, [1, 1]],
    ])('at zoom %d two places 50 m apart have the counts %j', (zoom, expectedCounts) => {
        const tiles = buildTiles([KUOPIO, { lat: 62.9, lon: 27.701 }]);

        expect(clusterAround(tiles, zoom).map(({ count }) => count)).toEqual(expectedCounts);
    });

    test('shows a lone place as a marker at any zoom', () => {
        const [group] = clusterAround(buildTiles([{ ...KUOPIO, id: 7, kind: 'sauna' }]), 5);

        expect(group.marker).toMatchObject({ id: '7', category: 'sauna' });
    });

    test('keeps places at one coordinate together at the closest zoom', () => {
        expect(clusterAround(buildTiles([KUOPIO, KUOPIO]), 18)).toMatchObject([{ count: 2 }]);
    });

    test('shows 500 markers individually', () => {
        expect(countIndividuals(clusterAround(buildLattice(14, 500, 25, 10), 14))).toBe(500);
    });

    test('clusters 501 markers and drops none', () => {
        const groups = clusterAround(buildLattice(14, 501, 25, 10), 14);

        expect(groups.length).toBeLessThan(50);
        expect(sumCounts(groups)).toBe(501);
    });

    test('keeps to 500 markers on a window with room for more', () => {
        const groups = clusterAround(buildLattice(10, 900, 30, 80), 10, 2000);

        expect(countIndividuals(groups)).toBeLessThanOrEqual(500);
        expect(sumCounts(groups)).toBe(900);
    });
});

describe('findSplitView', () => {
    test('zooms far enough that no group holds the whole cluster', () => {
        fc.assert(
            fc.property(scenes, ({ zoom, tiles }) => {
                const cluster = clusterAround(tiles, zoom).find(({ count }) => count > 1);
                const view = cluster && findSplitView(tiles, EMPTY_FILTERS, cluster, zoom);
                fc.pre(Boolean(view));
                const members = findNearestMembers(tiles, EMPTY_FILTERS, [cluster!], KUOPIO, 2000);

                const groupsWithMembers = clusterAround(
                    tiles,
                    view!.zoom,
                    300,
                    view!.center,
                ).filter(({ boxes }) =>
                    members.some((member) =>
                        boxes.some((box) => containsPoint(box, toWorldPoint(member))),
                    ),
                );

                expect(groupsWithMembers.length).toBeGreaterThan(1);
            }),
            SETTINGS,
        );
    });

    test('finds no view for places a metre apart', () => {
        const tiles = buildTiles([KUOPIO, { lat: 62.90001, lon: 27.7 }]);

        expect(findSplitView(tiles, EMPTY_FILTERS, clusterAround(tiles, 8)[0], 8)).toBeNull();
    });
});

describe('findNearestMembers', () => {
    test('returns the nearest markers in order', () => {
        fc.assert(
            fc.property(scenes, ({ zoom, markers, tiles }) => {
                const groups = clusterAround(tiles, zoom);
                const expectedDistances = markers
                    .map((marker) => getDistanceM(KUOPIO, marker))
                    .sort((first, second) => first - second)
                    .slice(0, 20);

                const nearest = findNearestMembers(tiles, EMPTY_FILTERS, groups, KUOPIO, 20);

                expect(nearest.map((marker) => getDistanceM(KUOPIO, marker))).toEqual(
                    expectedDistances.map((distance) => expect.closeTo(distance, -1)),
                );
            }),
            SETTINGS,
        );
    });
});

describe('getRingCategories', () => {
    test('shares the quarters in proportion to the counts', () => {
        const markers: TestMarker[] = [
            ...new Array(6).fill({ ...KUOPIO, kind: 'campfire' }),
            ...new Array(2).fill({ ...KUOPIO, kind: 'lean_to' }),
        ];

        const [cluster] = clusterAround(buildTiles(markers), 8);

        expect(getRingCategories(cluster)).toEqual(['lean_to', 'campfire', 'campfire', 'campfire']);
    });
});
