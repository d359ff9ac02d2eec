import { buildRoute, buildRoutePlace } from '../../../test/routes';
import { buildGpx, buildGpxFileName } from './gpx';

// prettier-ignore
const route = buildRoute([[[0, 0], [1000, 0]], [[1500, 0], [2500, 0]]]);

test('each part is its own track segment', () => {
    expect(buildGpx(route).match(/<trkseg>/g)).toHaveLength(2);
});

test('branches are a track of their own', () => {
    expect(buildGpx({ ...route, branchCount: 1 }).match(/<trk>/g)).toHaveLength(2);
});

test('places are waypoints', () => {
    const gpx = buildGpx({ ...route, places: [buildRoutePlace('Laavu', [0, 0])] });

    expect(gpx).toContain('<wpt lat="62.9" lon="27.7"><name>Laavu</name>');
});

test('a name stays text', () => {
    const gpx = buildGpx({ ...route, name: 'A & B </name>\u0001' });

    expect(gpx).toContain('<trk><name>A &amp; B &lt;/name&gt;</name>');
});

test.each([
    ['Pyhä–Luosto, 35 km', 'Pyhä-Luosto-35-km.gpx'],
    ['../notes/a', 'notes-a.gpx'],
    ['???', 'route.gpx'],
])('the file of %s is %s', (name, expected) => {
    expect(buildGpxFileName({ name })).toBe(expected);
});
