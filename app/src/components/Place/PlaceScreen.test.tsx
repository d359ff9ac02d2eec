import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { renderScreen } from '../../../test/renderScreen';

test('renders', async () => {
    const { services, server } = createTestServices();
    server.handle('GET /places/1', () => ({ id: '1' }));
    await renderScreen(services, 'Home');
    expect(screen.getByRole('tab', { name: 'Map' })).toBeOnTheScreen();
    expect(await services.repository.getPlace('1')).toEqual({ id: '1' });
});
