import fc from 'fast-check';

import { buildTiles } from '../../../test/markerTiles';
import { EMPTY_FILTERS, type Filters } from '../filters';
import { getDistanceM } from '../geometry';
import { countByCategory, countUnknown, findMatches } from './selection';
import { toWorldBox, WHOLE_WORLD } from './worldUnits';

const KUOPIO = { lat: 62.9, lon: 27.7 };
const TILES = buildTiles([
    { id: 1, ...KUOPIO, firewood: true, overnight: true },
    { id: 2, ...KUOPIO, firewood: true, overnight: false },
    { id: 3, ...KUOPIO, firewood: true },
    { id: 4, lat: 68.4, lon: 23.6, kind: 'sauna' },
    { id: 5, lat: 60.2, lon: 24.9, kind: 'ski', lit: true },
]);

function findIds(filters: Partial<Filters>, tiles = TILES, box = WHOLE_WORLD) {
    return findMatches(tiles, { ...EMPTY_FILTERS, ...filters }, box)
        .map(({ id }) => Number(id))
        .sort((first, second) => first - second);
}

test('selects any of the categories, routes included', () => {
    expect(findIds({ categories: ['sauna', 'ski_track'] })).toEqual([4, 5]);
});

test('requires yes for every attribute', () => {
    expect(findIds({ attributes: ['firewood', 'overnight'] })).toEqual([1]);
});

test('including not known still leaves out a no', () => {
    expect(findIds({ attributes: ['overnight'], includeUnknown: true })).toEqual([1, 3, 4, 5]);
});

test('counts the markers hidden as not known', () => {
    const filters: Filters = { ...EMPTY_FILTERS, attributes: ['overnight'] };

    expect(countUnknown(TILES, filters, WHOLE_WORLD)).toBe(3);
});

test('counts a route under its category', () => {
    const counts = countByCategory(TILES, EMPTY_FILTERS, WHOLE_WORLD);

    expect(Object.fromEntries(counts)).toEqual({ lean_to: 3, sauna: 1, ski_track: 1 });
});

test('keeps to the box', () => {
    expect(findIds({}, TILES, toWorldBox([20, 65, 30, 70]))).toEqual([4]);
});

test('near selects by great-circle distance', () => {
    const position = fc.record({
        lat: fc.integer({ min: 5950, max: 7000 }).map((value) => value / 100),
        lon: fc.integer({ min: 1900, max: 3150 }).map((value) => value / 100),
    });
    fc.assert(
        fc.property(position, position, (center, marker) => {
            const distanceKm = getDistanceM(center, marker) / 1000;
            fc.pre(distanceKm > 0);
            const findWithin = (radiusKm: number) =>
                findIds({ near: { name: '', ...center, radiusKm } }, buildTiles([marker]));

            expect(findWithin(distanceKm + 0.005)).toEqual([1]);
            expect(findWithin(distanceKm - 0.005)).toEqual([]);
        }),
        { seed: 1 },
    );
});
