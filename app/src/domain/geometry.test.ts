import { getBearing, getCompassPoint, getDistanceM } from './geometry';

const HELSINKI = { lat: 60.1699, lon: 24.9384 };
const ROVANIEMI = { lat: 66.5039, lon: 25.7294 };

test('Helsinki is 705 km from Rovaniemi', () => {
    expect(Math.round(getDistanceM(HELSINKI, ROVANIEMI) / 1000)).toBe(705);
});

test('Rovaniemi lies at 3 degrees from Helsinki', () => {
    expect(Math.round(getBearing(HELSINKI, ROVANIEMI))).toBe(3);
});

test.each([
    [0, 'n'],
    [23, 'ne'],
    [270, 'w'],
    [359, 'n'],
])('a bearing of %d is %s', (bearing, expected) => {
    expect(getCompassPoint(bearing)).toBe(expected);
});
