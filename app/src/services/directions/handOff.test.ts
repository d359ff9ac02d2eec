import { buildDirections } from '../../../test/fakes/directions';
import { buildPlace } from '../../../test/records';
import { getHandOffTarget, openNavigationApp } from './handOff';

const TARGET = { lat: 62.9, lon: 27.7 };

test('targets the access point before the computed road end', () => {
    const place = buildPlace({ accessLat: 63, accessLon: 28 });

    expect(getHandOffTarget(place, buildDirections())).toEqual({ lat: 63, lon: 28 });
});

test('targets the road end of a place without an access point', () => {
    expect(getHandOffTarget(buildPlace(), buildDirections()).lat).toBe(62.9483);
});

test('targets the place itself without directions', () => {
    expect(getHandOffTarget(buildPlace()).lat).toBe(62.95412);
});

test('falls back to a web address when no app handles the link', async () => {
    const openUrl = jest
        .fn()
        .mockRejectedValueOnce(new Error('No handler'))
        .mockResolvedValue(null);

    await openNavigationApp(openUrl, TARGET);

    expect(openUrl).toHaveBeenLastCalledWith(
        'https://www.google.com/maps/dir/?api=1&destination=62.900000,27.700000&travelmode=driving',
    );
});
