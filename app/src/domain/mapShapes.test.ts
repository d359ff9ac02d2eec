import type { Schemas } from '../api/types';
import type { Viewport } from './camera';
import { EMPTY_FILTERS, type Filters } from './filters';
import { getBoundsAround, getDistanceM } from './geometry';
import { buildCircle, getShapeQuery, selectRouteLines } from './mapShapes';

const KUOPIO = { lat: 62.9, lon: 27.7 };
const LINES: Schemas['RouteLine'][] = [
    { id: 'lit', type: 'ski', lit: true, ...KUOPIO, coordinates: [] },
    { id: 'dark', type: 'ski', lit: false, ...KUOPIO, coordinates: [] },
    { id: 'distant', type: 'hiking', lit: null, lat: 65, lon: 25, coordinates: [] },
];

function buildViewport(zoom: number, center = KUOPIO): Viewport {
    return { center, zoom, heading: 0, bounds: getBoundsAround(center, 5000) };
}

test.each<[Partial<Filters>, string[]]>([
    [{ categories: ['ski_track'] }, ['lit', 'dark']],
    [{ attributes: ['lit'] }, ['lit']],
    [{ attributes: ['lit'], includeUnknown: true }, ['lit', 'distant']],
    [{ attributes: ['firewood'] }, []],
    [{ near: { name: 'Kuopio', ...KUOPIO, radiusKm: 25 } }, ['lit', 'dark']],
])('filters %j keep the lines %j', (filters, expectedIds) => {
    const lines = selectRouteLines(LINES, { ...EMPTY_FILTERS, ...filters });

    expect(lines.map(({ id }) => id)).toEqual(expectedIds);
});

test('requests no shapes for the whole country', () => {
    expect(getShapeQuery(buildViewport(5))).toBeNull();
});

test('a small pan reuses the request', () => {
    expect(getShapeQuery(buildViewport(10.2, { lat: 62.901, lon: 27.701 }))).toEqual(
        getShapeQuery(buildViewport(10.7)),
    );
});

test('every point of a circle lies at its radius', () => {
    const [ring] = buildCircle(KUOPIO, 200_000).coordinates;

    for (const [lon, lat] of ring) {
        expect(getDistanceM(KUOPIO, { lat, lon })).toBeCloseTo(200_000, 0);
    }
});
