import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { buildPlace } from '../../../test/records';
import { renderScreen } from '../../../test/renderScreen';

test('a screen that crashes offers a way back to the running app', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const { services, server } = createTestServices();
    server.handle('GET /places/1', () => buildPlace({ updatedAt: 'not a date' }));
    const navigation = await renderScreen(services, 'PlaceDetail', { placeId: '1' });
    await screen.findByText('This screen stopped working');

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(navigation.getCurrentRoute()?.name).toBe('Map');
});
