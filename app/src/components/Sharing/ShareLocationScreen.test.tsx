import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { buildErrorResponse } from '../../../test/fakes/server';
import { renderScreen } from '../../../test/renderScreen';
import { setUpSharing } from '../../../test/sharing';

async function pressButton(name: string) {
    fireEvent.press(await screen.findByRole('button', { name }));
}

test('a guest is asked to sign in', async () => {
    await renderScreen(createTestServices().services, 'ShareLocation');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(screen.queryByText('Create link')).toBeNull();
});

test('background location is explained after foreground location and before its request', async () => {
    const { services, fakes } = await setUpSharing();
    await renderScreen(services, 'ShareLocation');

    await pressButton('Create link');

    await screen.findByText('Allow location all the time');
    expect(fakes.location.permission.getValue()).toBe('granted');
    expect(fakes.locationTask.permission.getValue()).toBe('undetermined');
});

test('a refused background permission blocks sharing and leads to Settings', async () => {
    const { services, fakes, activeShares } = await setUpSharing();
    fakes.locationTask.permission.setValue('blocked');
    await renderScreen(services, 'ShareLocation');

    await pressButton('Create link');
    await pressButton('Open Settings');

    expect(screen.getByText('Sharing needs location all the time')).toBeOnTheScreen();
    expect(fakes.openSettings).toHaveBeenCalled();
    expect(activeShares.size).toBe(0);
});

test('Share hands the link to the share sheet without the label', async () => {
    const { services, fakes } = await setUpSharing();
    await services.sharing.startShare(1, 'Home');
    await renderScreen(services, 'ShareLocation');

    await pressButton('Share');

    expect(fakes.shareText).toHaveBeenCalledWith(
        'See where I am: https://tuvalle.example/s/token-1',
    );
});

test('a refused creation shows the reason and keeps the label', async () => {
    const { services, server, fakes } = await setUpSharing();
    fakes.locationTask.permission.setValue('granted');
    server.handle('POST /shares', () => buildErrorResponse(409, 'share_limit'));
    await renderScreen(services, 'ShareLocation');
    fireEvent.changeText(await screen.findByLabelText('Who is it for? (optional)'), 'Home');

    await pressButton('Create link');

    await screen.findByText('You can have 10 links at a time. Stop one first.');
    expect(screen.getByDisplayValue('Home')).toBeOnTheScreen();
});
