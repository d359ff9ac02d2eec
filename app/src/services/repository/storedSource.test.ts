import fc from 'fast-check';

import { openMemoryConnection } from '../../../test/fakes/sqlConnection';
import { AREA_BOUNDS, buildAreaRoute } from '../../../test/offlineScenario';
import { buildPlace } from '../../../test/records';
import type { PlaceDetail, PlaceQuery } from '../../api/types';
import { getDistanceM } from '../../domain/geometry';
import { createDatabase } from '../../storage/database';
import { type AreaRecords, replaceAreaRecords } from '../../storage/offline/recordWrites';
import { createStoredSource } from './storedSource';

const SAVED_PLACE = buildPlace({ id: '99', name: 'Tallennettu laavu' });

async function createSource(records: Partial<AreaRecords>) {
    const database = createDatabase(openMemoryConnection);
    await database.run("INSERT INTO offline_areas VALUES ('a', '{}')");
    await replaceAreaRecords(database, 'a', { places: [], routes: [], parks: [], ...records });
    return createStoredSource({
        database,
        getAreaBounds: async () => [AREA_BOUNDS],
        findSavedPlace: (id) => (id === SAVED_PLACE.id ? SAVED_PLACE : null),
    });
}

/** Stores `places` with the ids 1, 2, 3 and so on, and returns the ids that `query` finds. */
async function findIds(places: Partial<PlaceDetail>[], query: PlaceQuery) {
    const source = await createSource({
        places: places.map((place, index) => buildPlace({ id: String(index + 1), ...place })),
    });
    return (await source.listPlaces(query)).items.map(({ id }) => Number(id));
}

test('a place and a route with the same id each come back whole', async () => {
    const source = await createSource({ places: [buildPlace()], routes: [buildAreaRoute()] });

    expect(await source.getPlace('1')).toEqual(buildPlace());
    expect(await source.getRoute('1')).toEqual(buildAreaRoute());
});

test('a record outside every area is not downloaded', async () => {
    const source = await createSource({});

    await expect(source.getRoute('1')).rejects.toMatchObject({ code: 'not_downloaded' });
});

test('a saved place opens outside every area', async () => {
    expect(await (await createSource({})).getPlace('99')).toEqual(SAVED_PLACE);
});

test.each([{ bbox: '24,60,25,61' }, { near: '60,24' }])('%j is not downloaded', async (query) => {
    await expect(findIds([{}], query)).rejects.toMatchObject({ code: 'not_downloaded' });
});

test.each(['jarvi', 'JÄRVI', 'laavu ISOJ', 'a\u0308rvi'])(
    '"%s" finds Isojärvi laavu',
    async (q) => {
        expect(await findIds([{ name: 'Isojärvi laavu' }, { name: 'Koskikota' }], { q })).toEqual([
            1,
        ]);
    },
);

test.each(['%', '_', "' OR 1 --"])('"%s" is text, not a pattern', async (q) => {
    expect(await findIds([{}], { q })).toEqual([]);
});

test('an exact name comes first, then a name that starts with the keyword', async () => {
    const places = [{ name: 'Iso Koli' }, { name: 'Kolin laavu' }, { name: 'Koli' }];

    expect(await findIds(places, { q: 'koli' })).toEqual([3, 2, 1]);
});

test.each([
    [{ firewood: true }, [1]],
    [{ firewood: false }, [2]],
    [{ firewood: true, includeUnknown: true }, [1, 3]],
    [{ firewood: true, overnight: true }, []],
])('the attribute filter %j finds %j', async (query, expectedIds) => {
    const places = [{ firewood: true }, { firewood: false }, { firewood: null }];

    expect(await findIds(places, query)).toEqual(expectedIds);
});

test('parking is listed only when it is asked for', async () => {
    const places = [{ category: 'parking' as const }, { category: 'kota' as const }];

    expect(await findIds(places, {})).toEqual([2]);
    expect(await findIds(places, { category: ['parking'] })).toEqual([1]);
});

test('a bounding box lists its places from the centre outwards', async () => {
    const places = [{ lon: 27.71 }, { lon: 27.8 }, { lon: 28.5 }];

    expect(await findIds(places, { bbox: AREA_BOUNDS.join() })).toEqual([2, 1]);
});

test('a cursor continues the list', async () => {
    const source = await createSource({ places: ['1', '2', '3'].map((id) => buildPlace({ id })) });

    const first = await source.listPlaces({ limit: 2 });
    const second = await source.listPlaces({ limit: 2, cursor: first.nextCursor! });

    expect(second).toMatchObject({ items: [{ id: '3' }], totalCount: 3, nextCursor: null });
});

test('the radius agrees with the great-circle distance to 0.1%', async () => {
    const center = { lat: 62.95, lon: 27.8 };
    const offset = fc.integer({ min: -1000, max: 1000 }).map((value) => value / 1000);
    await fc.assert(
        fc.asyncProperty(offset, offset, async (latOffset, lonOffset) => {
            fc.pre(latOffset !== 0 || lonOffset !== 0);
            const place = { lat: center.lat + latOffset, lon: center.lon + lonOffset };
            const distanceKm = getDistanceM(center, place) / 1000;
            const near = '62.95,27.8';
            expect(await findIds([place], { near, radiusKm: distanceKm * 1.001 })).toEqual([1]);
            expect(await findIds([place], { near, radiusKm: distanceKm * 0.999 })).toEqual([]);
        }),
        { seed: 8, numRuns: 25 },
    );
});

test('routes filter by type and lighting, and their summaries carry no line', async () => {
    const source = await createSource({
        routes: [
            buildAreaRoute({ id: '1', type: 'ski', lit: true }),
            buildAreaRoute({ id: '2', type: 'ski', lit: false }),
            buildAreaRoute({ id: '3', type: 'hiking', lit: true }),
        ],
    });

    const { items } = await source.listRoutes({ type: ['ski'], lit: true });

    expect(items.map(({ id }) => id)).toEqual(['1']);
    expect(items[0]).not.toHaveProperty('geometry');
});

test('marker records leave out the ids that are not stored', async () => {
    const source = await createSource({ places: [buildPlace()] });

    expect(await source.getMarkerRecords({ placeId: ['1', '2'], routeId: [] })).toEqual({
        places: [buildPlace()],
        routes: [],
    });
});

test('shapes include a line and an outline that only reach into the box', async () => {
    const route = buildAreaRoute({ lit: true });
    const ring = [
        [27, 62],
        [27.62, 62],
        [27.62, 63],
        [27, 62],
    ];
    const park = { id: '5', coordinates: [[ring]] };
    const source = await createSource({ routes: [route], parks: [park] });

    expect(await source.getMapShapes({ bbox: '27.6,62.9,27.65,63', zoom: 12 })).toEqual({
        routes: [
            {
                id: '1',
                type: 'hiking',
                lit: true,
                lat: 62.96,
                lon: 27.8,
                coordinates: route.geometry.coordinates,
            },
        ],
        parks: [park],
    });
});
