import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { buildErrorResponse } from '../../../test/fakes/server';
import { buildPlace } from '../../../test/records';
import { renderScreen } from '../../../test/renderScreen';
import type { PlaceDetail } from '../../api/types';

async function renderPlace(overrides: Partial<PlaceDetail> = {}, context = createTestServices()) {
    context.server.handle('GET /places/1', () => buildPlace(overrides));
    await renderScreen(context.services, 'PlaceDetail', { placeId: '1' });
    await screen.findByText('Niittylahden laavu');
    return context;
}

test('shows yes, no and not known as three states', async () => {
    await renderPlace({ firewood: true, overnight: false, dogsAllowed: null });

    expect(screen.getByLabelText('Firewood: Yes')).toBeOnTheScreen();
    expect(screen.getByLabelText('Overnight: Not allowed')).toBeOnTheScreen();
    expect(screen.getByLabelText('Dogs: Not known')).toBeOnTheScreen();
});

test.each<[Partial<PlaceDetail>, string]>([
    [{ temporarilyClosed: true }, 'Temporarily closed'],
    [{ accessType: 'reservation' }, 'Reservation needed'],
    [{ keysInfo: 'From the village shop' }, 'A key may be needed'],
    [{ category: 'wilderness_hut', accessType: null }, 'Not known to be open'],
    [{ isVisible: false }, 'No longer on the map'],
])('warns about %j', async (overrides, expectedWarning) => {
    await renderPlace(overrides);

    expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
});

test('reminds of wildfire warnings at a fire site', async () => {
    await renderPlace({ category: 'campfire' });

    expect(screen.getByText(/wildfire warning/)).toBeOnTheScreen();
});

test('gives the distance and direction from the user', async () => {
    const context = createTestServices();
    context.fakes.location.permission.setValue('granted');
    context.fakes.location.emitFix({ lat: 62.9, lon: 27.8412 });

    await renderPlace({}, context);

    expect(await screen.findByText('Lean-to · Kuopio · 6.0 km N')).toBeOnTheScreen();
});

test('copies the coordinates', async () => {
    const { fakes } = await renderPlace();

    fireEvent.press(screen.getByLabelText('Copy coordinates'));

    await screen.findByText('Copied');
    expect(fakes.copyText).toHaveBeenCalledWith('62.95412, 27.84120');
});

test('shares the address of the place on the web map', async () => {
    const { fakes } = await renderPlace();

    fireEvent.press(screen.getByLabelText('Share link'));

    expect(fakes.shareText).toHaveBeenCalledWith('https://tuvalle.example/p/1');
});

test('retries a failing server once before it offers Retry', async () => {
    const { services, server } = createTestServices();
    server.handle('GET /places/1', () => buildErrorResponse(503, 'unavailable'));

    await renderScreen(services, 'PlaceDetail', { placeId: '1' });

    await screen.findByText('Could not load this');
    expect(server.requests.filter(({ url }) => url.endsWith('/places/1'))).toHaveLength(2);
});
