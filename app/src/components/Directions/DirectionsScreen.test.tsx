import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createTestServices } from '../../../test/createTestServices';
import { buildDirections, createFakeDirectionsService } from '../../../test/fakes/directions';
import { buildPlace } from '../../../test/records';
import { renderScreen } from '../../../test/renderScreen';
import { ApiError } from '../../api/errors';
import type { Fix } from '../../services/location';

const KUOPIO = { lat: 62.8924, lon: 27.677 };

function setUp(place = buildPlace()) {
    const { services, server, fakes } = createTestServices();
    const directions = createFakeDirectionsService();
    server.handle('GET /places/1', () => place);
    fakes.location.emitFix(KUOPIO);
    const openScreen = () =>
        renderScreen({ ...services, directions }, 'Directions', { placeId: '1' });
    return { ...fakes, locationPermission: services.locationPermission, directions, openScreen };
}

test('shows the drive and the walk after it', async () => {
    await setUp().openScreen();

    expect(await screen.findByText('25 min')).toBeOnTheScreen();
    expect(screen.getByText('then 650 m on foot, in a straight line')).toBeOnTheScreen();
});

test('gives no arrival time for a place across water', async () => {
    const { directions, openScreen } = setUp();
    directions.getDirections.mockResolvedValue(
        buildDirections({ crossesWater: true, offRoadDurationS: null }),
    );

    await openScreen();

    expect(await screen.findByText('Water lies between the road and the place')).toBeOnTheScreen();
    expect(screen.queryByText(/there at|arrive at/)).toBeNull();
});

test('asks for an origin when there is no GPS signal', async () => {
    const { location, openScreen } = setUp();
    location.fix.setValue(null);

    await openScreen();

    expect(await screen.findByText('Your location was not found')).toBeOnTheScreen();
});

test('starts from the location once the permission is granted in the settings', async () => {
    const { location, locationPermission, openScreen } = setUp();
    location.permission.setValue('blocked');
    await openScreen();
    await screen.findByText('Location is not allowed');

    location.permission.setValue('granted');
    await act(async () => locationPermission.setValue('granted'));

    expect(await screen.findByText('25 min')).toBeOnTheScreen();
});

test('a late fix does not replace a typed origin', async () => {
    const { location, openScreen } = setUp();
    let resolveFix: (fix: Fix) => void = () => undefined;
    jest.spyOn(location, 'getCurrentFix').mockReturnValue(
        new Promise((resolve) => (resolveFix = resolve)),
    );
    await openScreen();
    fireEvent.press(await screen.findByRole('button', { name: /^Starting point/ }));
    fireEvent.changeText(screen.getByLabelText('Starting point'), 'Kuo');
    fireEvent.press(await screen.findByText('Kuopio'));

    await act(async () => resolveFix(location.fix.getValue()!));

    expect(
        screen.getByRole('button', { name: 'Starting point: Kuopio. Change' }),
    ).toBeOnTheScreen();
});

test('does not reroute as the user moves', async () => {
    const { location, directions, openScreen } = setUp();
    await openScreen();
    await screen.findByText('25 min');

    await act(async () => location.emitFix({ lat: 62.9, lon: 27.7 }));

    expect(directions.getDirections).toHaveBeenCalledTimes(1);
});

test('keeps loaded directions and adds the bearing when the connection goes', async () => {
    const { network, openScreen } = setUp();
    await openScreen();
    await screen.findByText('25 min');

    await act(async () => network.setValue({ isOnline: false, isMetered: false }));

    expect(screen.getByText('In a straight line to the north-east')).toBeOnTheScreen();
    expect(screen.getByText('25 min')).toBeOnTheScreen();
});

test('hands off the access point when the request is refused', async () => {
    const { directions, openUrl, openScreen } = setUp(buildPlace({ accessLat: 63, accessLon: 28 }));
    directions.getDirections.mockRejectedValue(new ApiError(422, 'destination_far_from_road', ''));
    await openScreen();
    await screen.findByText('We know no road near this place.');

    fireEvent.press(screen.getByRole('button', { name: 'Open in navigation app' }));

    await waitFor(() =>
        expect(openUrl).toHaveBeenCalledWith(
            Platform.OS === 'ios'
                ? 'https://maps.apple.com/?daddr=63.000000,28.000000&dirflg=d'
                : 'geo:63.000000,28.000000?q=63.000000,28.000000',
        ),
    );
});
