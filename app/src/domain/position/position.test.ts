import { toPosition } from '../../../test/routes';
import type { Marker } from '../markers/tile';
import { formatDegreesMinutes } from './degreesMinutes';
import { selectNearestShelter } from './shelter';

test.each([
    [{ lat: 62.8924, lon: 27.677 }, ['N 62° 53.544′', 'E 27° 40.620′']],
    [{ lat: 60.05, lon: 24.9999999 }, ['N 60° 03.000′', 'E 25° 00.000′']],
    [{ lat: -33.5, lon: -70.25 }, ['S 33° 30.000′', 'W 70° 15.000′']],
])('%j is read out as %j', (position, expected) => {
    expect(formatDegreesMinutes(position)).toEqual(expected);
});

describe('the nearest shelter', () => {
    function buildMarker(eastM: number, overrides: Partial<Marker> = {}) {
        return { category: 'lean_to', ...toPosition([eastM, 0]), ...overrides } as Marker;
    }
    const from = toPosition([0, 0]);
    const distant = buildMarker(3000);

    test('is the nearest in a straight line', () => {
        const hut = buildMarker(-900, { category: 'wilderness_hut' });

        expect(selectNearestShelter([distant, hut], from, 50_000)).toBe(hut);
    });

    test.each<Partial<Marker>>([
        { temporarilyClosed: true },
        { accessType: 'reservation' },
        { needsKey: true },
        { category: 'campfire' },
    ])('is never one with %j', (overrides) => {
        expect(selectNearestShelter([buildMarker(100, overrides), distant], from, 50_000)).toBe(
            distant,
        );
    });

    test('is null when none is within the radius', () => {
        expect(selectNearestShelter([distant], from, 2000)).toBeNull();
    });
});
