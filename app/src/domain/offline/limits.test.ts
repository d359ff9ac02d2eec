import type { Bounds } from '../geometry';
import { getAreaStatus, getStoredBytes, type OfflineArea } from './area';
import { estimateAreaDownload, estimateNewArea } from './limits';
import { countDetailCells, estimateTileBytes } from './tileCells';

const DAY_MS = 24 * 60 * 60 * 1000;
const FREE_BYTES = 32e9;
const KUOPIO: Bounds = [27.7, 62.9, 27.9, 63.0];
const URHO_KEKKONEN_PARK: Bounds = [27.3, 67.85, 29.5, 68.55];
const LAKELAND: Bounds = [25, 61.7, 28, 63];

function buildReadyArea(bounds: Bounds, overrides: Partial<OfflineArea> = {}): OfflineArea {
    return {
        id: bounds.join(),
        ownerId: 'user-1',
        name: 'Area',
        bounds,
        sizeBytes: estimateTileBytes([bounds]),
        tiles: { packName: 'pack', downloadedAt: 0 },
        content: {
            datasetVersion: 'v1',
            placeCount: 0,
            routeCount: 0,
            thumbnail: { lines: [], points: [] },
        },
        download: null,
        ...overrides,
    };
}

test('an area costs its zoom 11 cells and its zoom 6 cell', () => {
    expect(countDetailCells([KUOPIO])).toBe(6);
    expect(estimateTileBytes([KUOPIO])).toBe(204e6);
});

test('overlapping areas count their shared cells once', () => {
    expect(countDetailCells([KUOPIO, KUOPIO, [27.8, 62.9, 28.0, 63.0]])).toBe(9);
});

test('the size on the phone counts shared tiles once', () => {
    expect(getStoredBytes([buildReadyArea(KUOPIO), buildReadyArea(KUOPIO)])).toBe(204e6);
});

test('tiles that the phone has are not downloaded again', () => {
    const estimate = estimateNewArea(
        [27.8, 62.9, 28.0, 63.0],
        [buildReadyArea(KUOPIO)],
        FREE_BYTES,
    );

    expect(estimate.downloadBytes).toBe(12e6);
});

test.each<[string, Bounds, OfflineArea[], number, string | null]>([
    ['a whole national park', URHO_KEKKONEN_PARK, [], FREE_BYTES, null],
    ['half of the country', [21, 60, 30, 65], [], FREE_BYTES, 'area_too_large'],
    ['an area across the western bound', [18.9, 60, 19.3, 60.2], [], FREE_BYTES, 'outside_finland'],
    [
        'a second large area',
        URHO_KEKKONEN_PARK,
        [buildReadyArea(LAKELAND)],
        FREE_BYTES,
        'pack_budget',
    ],
    [
        'one beside an area on another phone',
        URHO_KEKKONEN_PARK,
        [buildReadyArea(LAKELAND, { tiles: null })],
        FREE_BYTES,
        null,
    ],
    ['an area that would leave under 200 MB free', KUOPIO, [], 403e6, 'disk_space'],
])('the exceeded limit of %s', (_title, bounds, areas, freeBytes, expectedLimit) => {
    expect(estimateNewArea(bounds, areas, freeBytes).exceededLimit).toBe(expectedLimit);
});

test('refreshing places and routes needs no disk space or consent', () => {
    const area = buildReadyArea(KUOPIO);

    expect(estimateAreaDownload(area, [area], 0, DAY_MS)).toEqual({
        downloadBytes: 0,
        exceededLimit: null,
    });
});

test.each([
    [29, 'v1', 'ready'],
    [30, 'v1', 'stale'],
    [1, 'v2', 'stale'],
    [1, null, 'ready'],
])('after %d days, with dataset %s, an area is %s', (dayCount, version, expectedStatus) => {
    expect(getAreaStatus(buildReadyArea(KUOPIO), dayCount * DAY_MS, version)).toBe(expectedStatus);
});
