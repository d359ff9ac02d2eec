import fc from 'fast-check';

import { resolveCamera } from './camera';
import { FINLAND_BOUNDS, getBoundsAround, type Position } from './geometry';
import { getWorldSize, projectLat, projectLon } from './mercator';

const SIZE = { width: 390, height: 800 };
const INSETS = { top: 100, bottom: 300, left: 0 };

function toScreen({ lat, lon }: Position, { center, zoom }: { center: Position; zoom: number }) {
    return {
        x: SIZE.width / 2 + (projectLon(lon) - projectLon(center.lon)) * getWorldSize(zoom),
        y: SIZE.height / 2 + (projectLat(lat) - projectLat(center.lat)) * getWorldSize(zoom),
    };
}

test('a centre lands in the middle of the uncovered part of the map', () => {
    const center = { lat: 62, lon: 27 };

    const { x, y } = toScreen(center, resolveCamera({ center, zoom: 12 }, SIZE, INSETS));

    expect([Math.round(x), Math.round(y)]).toEqual([195, 300]);
});

test('a rotated map shifts its centre along the screen, not along the meridian', () => {
    const { center } = resolveCamera(
        { center: { lat: 62, lon: 27 }, zoom: 12, heading: 90 },
        SIZE,
        INSETS,
    );

    expect(center.lat).toBeCloseTo(62, 6);
    expect(center.lon).toBeLessThan(27);
});

test('bounds of one point get a usable zoom', () => {
    expect(resolveCamera({ bounds: [27, 62, 27, 62] }, SIZE, INSETS).zoom).toBe(15);
});

test('fitted bounds stay clear of the insets', () => {
    const [west, south, east, north] = FINLAND_BOUNDS;
    const centers = fc.record({
        lat: fc.double({ min: south, max: north, noNaN: true }),
        lon: fc.double({ min: west, max: east, noNaN: true }),
    });
    fc.assert(
        fc.property(centers, fc.integer({ min: 10, max: 300_000 }), (center, radiusM) => {
            const bounds = getBoundsAround(center, radiusM);
            const camera = resolveCamera({ bounds }, SIZE, INSETS);
            const topLeft = toScreen({ lat: bounds[3], lon: bounds[0] }, camera);
            const bottomRight = toScreen({ lat: bounds[1], lon: bounds[2] }, camera);
            return topLeft.x > 0 && topLeft.y > 100 && bottomRight.x < 390 && bottomRight.y < 500;
        }),
        { seed: 1 },
    );
});
