import { createTestServices, restartServices } from '../../../test/createTestServices';
import { buildErrorResponse } from '../../../test/fakes/server';
import { encodeTiles, type TestMarker } from '../../../test/markerTiles';
import { FINLAND_BOUNDS, getBoundsAround } from '../../domain/geometry';
import type { MarkerService } from './markerService';

const KUOPIO = { id: 1, lat: 62.9, lon: 27.7 };
const INARI = { id: 2, lat: 68.9, lon: 27.0 };
const SECOND_IN_KUOPIO = { ...KUOPIO, id: 3 };

function setUpMarkers(initialMarkers: TestMarker[]) {
    const { server, fakes, adapters, services } = createTestServices();
    let tiles: ReturnType<typeof encodeTiles> = [];

    function publishMarkers(markers: TestMarker[]) {
        for (const { hash } of tiles) {
            server.handle(`GET /markers/tiles/${hash}`, () => buildErrorResponse(404, 'not_found'));
        }
        tiles = encodeTiles(markers);
        for (const { hash, bytes } of tiles) {
            server.handle(`GET /markers/tiles/${hash}`, () => new Response(bytes));
        }
        const references = tiles.map(({ x, y, hash }) => ({ x, y, hash }));
        server.handle('GET /dataset', () => ({
            version: references.map(({ hash }) => hash).join(),
            isSample: false,
            providers: [],
            tiles: references,
        }));
        return tiles;
    }

    return {
        server,
        tiles: publishMarkers(initialMarkers),
        markers: services.markers,
        database: services.database,
        publishMarkers,
        goOffline: () => fakes.network.setValue({ isOnline: false, isMetered: false }),
        restartApp: () => restartServices(adapters).markers,
        countTileRequests: () =>
            server.requests.filter(({ url }) => url.includes('/tiles/')).length,
    };
}

async function findIds(markers: MarkerService) {
    return (await markers.findMarkers(FINLAND_BOUNDS)).map(({ id }) => id).sort();
}

async function updateAllTiles(markers: MarkerService) {
    await markers.refreshDataset();
    await markers.loadTiles(FINLAND_BOUNDS);
}

test('downloads only the tiles of the bounds', async () => {
    const { markers } = setUpMarkers([KUOPIO, INARI]);

    await markers.loadTiles(getBoundsAround(KUOPIO, 5000));

    expect(await findIds(markers)).toEqual(['1']);
});

test('a second launch downloads no tile', async () => {
    const { markers, restartApp, countTileRequests } = setUpMarkers([KUOPIO, INARI]);
    await updateAllTiles(markers);

    await updateAllTiles(restartApp());

    expect(countTileRequests()).toBe(2);
});

test('a launch without a network has the stored markers', async () => {
    const { markers, goOffline, restartApp } = setUpMarkers([KUOPIO, INARI]);
    await updateAllTiles(markers);
    goOffline();

    expect(await findIds(restartApp())).toEqual(['1', '2']);
});

test('a correction downloads only its own tile', async () => {
    const { markers, publishMarkers, countTileRequests } = setUpMarkers([KUOPIO, INARI]);
    await updateAllTiles(markers);
    publishMarkers([KUOPIO, INARI, SECOND_IN_KUOPIO]);

    await updateAllTiles(markers);

    expect(await findIds(markers)).toEqual(['1', '2', '3']);
    expect(countTileRequests()).toBe(3);
});

test('an outdated tile stays when its successor cannot be downloaded', async () => {
    const { markers, publishMarkers, goOffline, restartApp } = setUpMarkers([KUOPIO]);
    await updateAllTiles(markers);
    publishMarkers([KUOPIO, SECOND_IN_KUOPIO]);
    await markers.refreshDataset();
    goOffline();

    await expect(markers.loadTiles(FINLAND_BOUNDS)).rejects.toMatchObject({ code: 'network' });

    expect(await findIds(restartApp())).toEqual(['1']);
});

test('a tile that has become empty is removed', async () => {
    const { markers, publishMarkers, restartApp } = setUpMarkers([KUOPIO, INARI]);
    await updateAllTiles(markers);
    publishMarkers([KUOPIO]);

    await markers.refreshDataset();

    expect(await findIds(restartApp())).toEqual(['1']);
});

test('a tile that changed after the dataset was read is found under its new hash', async () => {
    const { markers, publishMarkers } = setUpMarkers([KUOPIO]);
    await markers.refreshDataset();
    publishMarkers([SECOND_IN_KUOPIO]);

    await markers.loadTiles(FINLAND_BOUNDS);

    expect(await findIds(markers)).toEqual(['3']);
});

test('a late response does not overwrite a newer tile', async () => {
    const { server, tiles, markers, publishMarkers } = setUpMarkers([KUOPIO]);
    let lateLoad = Promise.resolve();
    const sendLateResponse = await new Promise<() => void>((onRequest) => {
        server.handle(
            `GET /markers/tiles/${tiles[0].hash}`,
            () => new Promise((respond) => onRequest(() => respond(new Response(tiles[0].bytes)))),
        );
        lateLoad = markers.loadTiles(FINLAND_BOUNDS);
    });
    publishMarkers([SECOND_IN_KUOPIO]);
    await updateAllTiles(markers);

    sendLateResponse();
    await lateLoad;

    expect(await findIds(markers)).toEqual(['3']);
});

test('one failed tile does not discard the others', async () => {
    const { server, tiles, markers } = setUpMarkers([KUOPIO, INARI]);
    server.handle(`GET /markers/tiles/${tiles[0].hash}`, () =>
        buildErrorResponse(503, 'unavailable'),
    );

    await expect(markers.loadTiles(FINLAND_BOUNDS)).rejects.toMatchObject({ status: 503 });

    expect(await findIds(markers)).toEqual(['2']);
});

test('a tile that could not be stored is stored by the next load', async () => {
    const { markers, database, restartApp } = setUpMarkers([KUOPIO]);
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    await markers.refreshDataset();
    await database.run('PRAGMA query_only = ON');
    await markers.loadTiles(FINLAND_BOUNDS);
    await database.run('PRAGMA query_only = OFF');
    warn.mockRestore();

    await markers.loadTiles(FINLAND_BOUNDS);

    expect(await findIds(restartApp())).toEqual(['1']);
});

test('counts places and routes separately', async () => {
    const { markers } = setUpMarkers([KUOPIO, INARI, { ...KUOPIO, kind: 'ski' }]);
    await updateAllTiles(markers);

    expect(await markers.countMarkers(FINLAND_BOUNDS)).toEqual({ placeCount: 2, routeCount: 1 });
});
