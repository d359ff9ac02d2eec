import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { AREA_BOUNDS } from '../../../test/offlineScenario';
import { renderScreen } from '../../../test/renderScreen';
import { signInTestUser } from '../../../test/signIn';

const AREA_RECORD = { id: 'area-1', name: 'Koli', bbox: AREA_BOUNDS, sizeBytes: 1e6 };

test('opening the tab shows an area that was added after an earlier request began', async () => {
    const context = createTestServices();
    let sendEarlierResponse: ((body: object) => void) | undefined;
    context.server.handle(
        'GET /offline-areas',
        () => new Promise((resolve) => (sendEarlierResponse = resolve)),
    );
    await signInTestUser(context);
    await renderScreen(context.services, 'Home', { screen: 'Account' });
    await waitFor(() => expect(sendEarlierResponse).toBeDefined());
    context.server.handle('GET /offline-areas', () => ({ items: [AREA_RECORD] }));

    fireEvent.press(screen.getByRole('tab', { name: 'Offline' }));
    await act(async () => sendEarlierResponse?.({ items: [] }));

    expect(await screen.findByText('Koli')).toBeOnTheScreen();
});
