import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { renderScreen } from '../../../test/renderScreen';
import { buildRoute, toPosition } from '../../../test/routes';

// prettier-ignore
const ROUTE = buildRoute([[[0, 0], [1000, 0]]]);

test('approximate location is named as the cause and leads to Settings', async () => {
    const { services, fakes } = createTestServices();
    await services.following.start(ROUTE);
    await renderScreen(services, 'Follow');

    await act(() => fakes.locationTask.emitFix({ ...toPosition([0, 0]), accuracyM: 2000 }));
    fireEvent.press(await screen.findByText('Your position is too rough'));

    expect(fakes.openSettings).toHaveBeenCalled();
});
