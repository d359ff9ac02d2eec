import fc from 'fast-check';

import { buildRoute, type Point, samplePath, toPosition } from '../../../test/routes';
import { getDistanceM } from '../geometry';
import { getElevationAt, splitProfile } from './elevationProfile';
import { prepareRoute } from './followedRoute';
import { getPositionAt, sliceRouteLine } from './routeLine';

const coordinate = fc.integer({ min: -1000, max: 1000 });
const point: fc.Arbitrary<Point> = fc.tuple(coordinate, coordinate);
const parts = fc.array(fc.array(point, { minLength: 2, maxLength: 6 }), {
    minLength: 1,
    maxLength: 3,
});
const SETTINGS = { seed: 1, numRuns: 60 };

test('the nearest point agrees with a search of every metre of the route', () => {
    fc.assert(
        fc.property(parts, point, (paths, from) => {
            const distancesM = paths
                .flatMap((path) => samplePath(path, 1))
                .map(([x, y]) => Math.hypot(x - from[0], y - from[1]));

            const { offsetM } = prepareRoute(buildRoute(paths)).index.findNearest(toPosition(from));

            expect(Math.abs(offsetM - Math.min(...distancesM))).toBeLessThan(1.5);
        }),
        SETTINGS,
    );
});

test('the passes include the nearest point', () => {
    fc.assert(
        fc.property(parts, point, (paths, from) => {
            const { index } = prepareRoute(buildRoute(paths));
            const { offsetM } = index.findNearest(toPosition(from));

            const passes = index.findPasses(toPosition(from), offsetM + 10);

            expect(Math.min(...passes.map((pass) => pass.offsetM))).toBeCloseTo(offsetM, 0);
        }),
        SETTINGS,
    );
});

describe('a route with a gap', () => {
    // prettier-ignore
    const { line } = prepareRoute(buildRoute([[[0, 0], [1000, 0]], [[1500, 0], [2500, 0]]]));

    test('a distance along it skips the gap', () => {
        expect(getDistanceM(getPositionAt(line, 1200), toPosition([1700, 0]))).toBeLessThan(1);
    });

    test('a slice of it stays broken at the gap', () => {
        expect(sliceRouteLine(line, 500, 1500).map((part) => part.length)).toEqual([2, 2]);
    });
});

describe('an elevation profile', () => {
    // prettier-ignore
    const profile = [[0, 100], [100, 120], [300, 100], [400, 150]];

    test('is interpolated between its points', () => {
        expect(getElevationAt(profile, 150)).toBe(115);
    });

    test('is split where a part ends', () => {
        expect(splitProfile(profile, [200])).toEqual([profile.slice(0, 2), profile.slice(2)]);
    });
});
