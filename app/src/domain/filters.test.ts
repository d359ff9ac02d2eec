import {
    buildRecordQueries,
    EMPTY_FILTERS,
    getSelectedKinds,
    toggleCategory,
    toggleRouteType,
} from './filters';

test('no category selects every place and route', () => {
    const { placeCategories, routeTypes } = getSelectedKinds(EMPTY_FILTERS);

    expect(placeCategories).toHaveLength(12);
    expect(routeTypes).toEqual(['hiking', 'ski', 'bike']);
});

test('the trail category includes bike routes', () => {
    expect(getSelectedKinds({ ...EMPTY_FILTERS, categories: ['hiking_trail'] })).toEqual({
        placeCategories: ['hiking_trail'],
        routeTypes: ['hiking', 'bike'],
    });
});

test('a route type narrows only its own category', () => {
    const kinds = getSelectedKinds({
        ...EMPTY_FILTERS,
        categories: ['sauna', 'hiking_trail'],
        routeTypes: ['bike'],
    });

    expect(kinds).toEqual({ placeCategories: ['sauna'], routeTypes: ['bike'] });
});

test('switching a category off clears its route types', () => {
    const filters = toggleCategory({ ...EMPTY_FILTERS, routeTypes: ['bike'] }, 'hiking_trail');

    expect(filters).toEqual(EMPTY_FILTERS);
});

test('switching the last route type off clears its category', () => {
    const filters = toggleRouteType(
        { ...EMPTY_FILTERS, categories: ['ski_track'], routeTypes: ['ski'] },
        'ski',
    );

    expect(filters).toEqual(EMPTY_FILTERS);
});

test('builds a query only for the list that can match', () => {
    const queries = buildRecordQueries({
        ...EMPTY_FILTERS,
        categories: ['lean_to'],
        attributes: ['nearWater'],
        near: { name: 'Kuopio', lat: 62.9, lon: 27.7, radiusKm: 25 },
    });

    expect(queries).toEqual({
        places: { category: ['lean_to'], nearWater: true, near: '62.9,27.7', radiusKm: 25 },
        routes: null,
    });
});
