import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { buildErrorResponse } from '../../../test/fakes/server';
import { buildPlace } from '../../../test/records';
import { renderScreen } from '../../../test/renderScreen';
import type { Schemas } from '../../api/types';

const KUOPIO: Schemas['NamedLocation'] = {
    name: 'Kuopio',
    kind: 'municipality',
    municipalityName: null,
    region: 'North Savo',
    lat: 62.9,
    lon: 27.7,
    radiusKm: 25,
};

async function renderSearch(
    filters: Partial<Schemas['ParsedFilters']> = {},
    result: Partial<Schemas['ParseResult']> = {},
) {
    const context = createTestServices();
    const { server, services } = context;
    server.handle('POST /search/parse', () => ({
        filters: {
            categories: ['lean_to'],
            routeTypes: [],
            attributes: [],
            near: null,
            nearUserLocation: false,
            radiusKm: 25,
            ...filters,
        },
        keywords: null,
        unknownWords: [],
        locationCandidates: [],
        unresolvedLocation: null,
        ...result,
    }));
    server.handle('GET /places', () => buildPage([buildPlace()]));
    server.handle('GET /routes', () => buildPage([]));
    await renderScreen(services, 'Home', { screen: 'Search' });
    const getFilters = () => services.store.getState().filters;
    const getUrls = (path: string) =>
        server.requests.map(({ url }) => new URL(url)).filter((url) => url.pathname === path);
    return { ...context, getFilters, getUrls };
}

function buildPage(items: unknown[]) {
    return { items, totalCount: items.length, nextCursor: null };
}

function typeText(text: string) {
    fireEvent.changeText(screen.getByLabelText('Search places and routes'), text);
}

function submitText(text = 'laavu') {
    typeText(text);
    fireEvent(screen.getByLabelText('Search places and routes'), 'submitEditing');
}

async function pressButton(name: string | RegExp) {
    fireEvent.press(await screen.findByRole('button', { name }));
}

test('lists the words that were not understood', async () => {
    await renderSearch({}, { unknownWords: ['cosy', 'no dogs'] });

    submitText();

    await screen.findByText('1 place');
    expect(screen.getByText('Not understood: “cosy”, “no dogs”')).toBeOnTheScreen();
});

test('removing a chip changes the shared filters', async () => {
    const { getFilters } = await renderSearch({ attributes: ['firewood', 'free'] });
    submitText();

    await pressButton('Remove Firewood');

    await screen.findByText('1 place');
    expect(getFilters().attributes).toEqual(['free']);
});

test('offers a wider radius when nothing is found', async () => {
    const { server, getFilters } = await renderSearch({ near: KUOPIO });
    server.handle('GET /places', () => buildPage([]));
    submitText();

    await pressButton('Widen to 50 km');

    await screen.findByText('Widen to 100 km');
    expect(getFilters().near).toEqual({ name: 'Kuopio', lat: 62.9, lon: 27.7, radiusKm: 50 });
});

test('switches to a namesake', async () => {
    const lake = { ...KUOPIO, kind: 'lake' as const, region: 'Satakunta', lat: 61 };
    const { getFilters } = await renderSearch(
        { near: KUOPIO },
        { locationCandidates: [KUOPIO, lake] },
    );
    submitText();

    await pressButton('1 other');
    await pressButton(/Lake · Satakunta/);

    await screen.findByText('1 place');
    expect(getFilters().near?.lat).toBe(61);
});

test('does not search all of Finland for a location that is not found', async () => {
    const { getUrls } = await renderSearch({}, { unresolvedLocation: 'Mordor' });

    submitText();

    expect(await screen.findByText('Could not find “Mordor”')).toBeOnTheScreen();
    expect(getUrls('/places').filter((url) => !url.searchParams.has('q'))).toEqual([]);
});

test('resolves "near me" to the position of the phone', async () => {
    const { fakes, getFilters } = await renderSearch({ nearUserLocation: true, radiusKm: 10 });
    await act(async () => {
        fakes.location.permission.setValue('granted');
        fakes.location.emitFix({ lat: 62.9, lon: 27.8412 });
    });

    submitText();

    expect(await screen.findByText('Lean-to · 6.0 km N')).toBeOnTheScreen();
    expect(getFilters().near).toMatchObject({ lat: 62.9, lon: 27.8412, radiusKm: 10 });
});

test('explains why "near me" fails without the permission', async () => {
    const { fakes } = await renderSearch({ nearUserLocation: true });
    fakes.location.permission.setValue('blocked');

    submitText();

    expect(await screen.findByText('Location is off for Tuvalle')).toBeOnTheScreen();
});

test('searches names when parsing fails', async () => {
    const { server, getUrls } = await renderSearch();
    server.handle('POST /search/parse', () => buildErrorResponse(503, 'unavailable'));

    submitText('niittylahden');

    expect(await screen.findByText('1 place')).toBeOnTheScreen();
    expect(getUrls('/places').at(-1)?.searchParams.get('q')).toBe('niittylahden');
});

test('repeats a recent query offline from its stored filters', async () => {
    const { fakes, getFilters } = await renderSearch({ near: KUOPIO });
    submitText('laavu Kuopiossa');
    await screen.findByText('1 place');
    await pressButton('Clear search');
    await act(async () => fakes.network.setValue({ isOnline: false, isMetered: false }));

    await pressButton('laavu Kuopiossa');

    await screen.findByText('You are offline');
    expect(getFilters()).toMatchObject({ categories: ['lean_to'], near: { name: 'Kuopio' } });
});

test('clears the recent queries from the device', async () => {
    const { services } = await renderSearch();
    submitText();
    await screen.findByText('1 place');
    await pressButton('Clear search');

    await pressButton('Clear');

    await screen.findByText('Recent searches cleared');
    expect(await services.keyValues.getItem('recentQueries')).toBe('[]');
});

test('a suggestion completes the last word', async () => {
    const { server } = await renderSearch({ near: KUOPIO });
    server.handle('GET /geocode', () => buildPage([KUOPIO]));
    typeText('laavu kuo');

    await pressButton(/Municipality · North Savo/);

    await screen.findByText('1 place');
    expect(screen.getByDisplayValue('laavu Kuopio')).toBeOnTheScreen();
});
