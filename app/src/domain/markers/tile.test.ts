import { decodeTile, readMarker } from './tile';

const REFERENCE = { x: 73, y: 35, hash: 'a' };

// The same tile as in api/tests/markers/test_tiles.py: one kota at 62.9, 27.7 with id 258.
const KOTA_TILE = Uint8Array.from([
    ...[0, 0, 0, 0, 1, 0, 0, 0, ...new Array(52).fill(0)],
    ...[2, 1, 0, 0],
    ...[162, 178, 1, 0],
    ...[23, 6, 0, 0],
    ...[1, 2, 15, 0],
]);

test('decodes the position, kind and flags that the server wrote', () => {
    const { columnsByKind } = decodeTile(REFERENCE, KOTA_TILE);

    expect(readMarker(columnsByKind[1], 1, 0)).toEqual({
        id: '258',
        category: 'kota',
        routeType: null,
        lat: expect.closeTo(62.9, 4),
        lon: expect.closeTo(27.7, 4),
        firewood: true,
        overnight: false,
        free: null,
        wheelchair: null,
        dogsAllowed: null,
        lit: null,
        nearWater: null,
        temporarilyClosed: true,
        needsKey: true,
        accessType: 'reservation',
    });
});

test.each([
    ['a truncated tile', KOTA_TILE.slice(0, -1)],
    ['an empty body', new Uint8Array()],
    ['a web page', new TextEncoder().encode('<p>Sign in to the Wi-Fi</p>'.repeat(9))],
])('refuses %s', (_name, bytes) => {
    expect(() => decodeTile(REFERENCE, bytes)).toThrow(/bounds|expected/);
});
