import fc from 'fast-check';

import { type Bounds, containsPosition } from '../geometry';
import { getUncoveredRectangles } from './coverage';
import { getBoundsFrame, getFrameBounds, padBounds, spanFrame } from './selection';

const SIZE = { width: 390, height: 600 };
const INSETS = { top: 60, bottom: 30, left: 0 };
const CAMERA = { center: { lat: 68.3, lon: 28 }, zoom: 8, heading: 0 };
const SEEDED = { seed: 8 };

const coordinate = fc.integer({ min: -200, max: 900 });
const point = fc.record({ x: coordinate, y: coordinate });

test('any drag leaves a frame clear of the insets, whose handles do not overlap', () => {
    fc.assert(
        fc.property(point, point, (fixed, moved) => {
            const { left, top, right, bottom } = spanFrame(fixed, moved, SIZE, INSETS);
            expect(Math.min(left, top - 60, 390 - right, 570 - bottom)).toBeGreaterThanOrEqual(24);
            expect(Math.min(right - left, bottom - top)).toBeGreaterThanOrEqual(64);
        }),
        SEEDED,
    );
});

test('dragging a corner past the opposite one flips the frame', () => {
    expect(spanFrame({ x: 200, y: 200 }, { x: 50, y: 400 }, SIZE, INSETS)).toEqual({
        left: 50,
        top: 200,
        right: 200,
        bottom: 400,
    });
});

test('a frame converts to bounds and back', () => {
    const frame = { left: 40, top: 100, right: 300, bottom: 500 };

    const result = getBoundsFrame(getFrameBounds(frame, CAMERA, SIZE), CAMERA, SIZE);

    expect(result).toEqual({
        left: expect.closeTo(40),
        top: expect.closeTo(100),
        right: expect.closeTo(300),
        bottom: expect.closeTo(500),
    });
});

test("the margin around a route stops at Finland's bounds", () => {
    expect(padBounds([27, 70, 28, 70.199], 1500)[3]).toBe(70.2);
});

test('a position is shaded exactly once when it is outside every area, and else never', () => {
    const degree = fc.integer({ min: 0, max: 9 });
    const area = fc
        .tuple(degree, degree, degree, degree)
        .map(([west, south, width, height]): Bounds => [
            west,
            south,
            west + width + 1,
            south + height + 1,
        ]);
    fc.assert(
        fc.property(fc.array(area, { maxLength: 10 }), degree, degree, (areas, lon, lat) => {
            const containsPoint = (bounds: Bounds) =>
                containsPosition(bounds, { lon: lon + 0.5, lat: lat + 0.5 });
            expect(getUncoveredRectangles(areas).filter(containsPoint)).toHaveLength(
                areas.some(containsPoint) ? 0 : 1,
            );
        }),
        SEEDED,
    );
});
