import type { RouteDetail } from '../../api/types';
import {
    buildRoute,
    buildRoutePlace,
    type Point,
    samplePath,
    toPosition,
} from '../../../test/routes';
import { prepareRoute } from './followedRoute';
import { applyFix, type FollowState, isOffRoute, reverseDirection } from './followState';
import { getProgress } from './progress';

/** Reads `'0,0 1000,0'` as points. */
function parsePath(text: string): Point[] {
    return text.split(' ').map((pair) => pair.split(',').map(Number) as [number, number]);
}

const LINE = '0,0 10000,0';
const LOOP = '0,0 1000,0 1000,1000 0,1000 0,10';
const OUT_AND_BACK = '0,0 2000,0 0,0';

function follow(paths: string | string[], overrides: Partial<RouteDetail> = {}) {
    const route = prepareRoute(buildRoute([paths].flat().map(parsePath), overrides));
    let state: FollowState | null = null;
    let timestamp = 0;
    const sendFix = (point: Point, elapsedS: number, accuracyM = 8) => {
        timestamp += elapsedS * 1000;
        state = applyFix(route, state, {
            ...toPosition(point),
            accuracyM,
            course: null,
            timestamp,
        });
    };
    return {
        sendFixes: (path: string, { elapsedS = 30, accuracyM = 8 } = {}) =>
            parsePath(path).forEach((point) => sendFix(point, elapsedS, accuracyM)),
        walk: (path: string) =>
            samplePath(parsePath(path), 5).forEach((point) => sendFix(point, 4)),
        reverse: () => (state = state && reverseDirection(state)),
        getState: () => state,
        isOffRoute: () => isOffRoute(state),
        getProgress: () => {
            const progress = getProgress(route, state);
            return (
                progress && {
                    ...progress,
                    doneM: Math.round(progress.doneM),
                    remainingM: Math.round(progress.remainingM),
                }
            );
        },
    };
}

describe('progress', () => {
    test('a first fix beside both ends of a loop is its start', () => {
        const hike = follow(LOOP, { topology: 'loop' });

        hike.sendFixes('0,12');

        expect(hike.getProgress()).toMatchObject({ doneM: 0, isFinished: false });
    });

    test.each([2, 30])('first fixes %i s apart toward the start are the way back', (elapsedS) => {
        const hike = follow(OUT_AND_BACK);

        hike.sendFixes('1000,0 950,0 900,0', { elapsedS });

        expect(hike.getProgress()).toMatchObject({ doneM: 3100, remainingM: 900 });
    });

    test('a figure of eight tells its two passes of the crossing apart', () => {
        const hike = follow('0,0 1000,1000 1000,0 0,1000 0,0', { topology: 'loop' });

        hike.walk('0,0 500,500');
        expect(hike.getProgress()?.doneM).toBe(707);

        hike.walk('500,500 1000,1000 1000,0 500,500');
        expect(hike.getProgress()?.doneM).toBe(3121);
    });

    test('a 10 km loop left at km 2 and rejoined at km 3 has 7 km remaining', () => {
        const hike = follow('0,0 2500,0 2500,2500 0,2500 0,0', { topology: 'loop' });

        hike.walk('0,0 2000,0 2000,500 2500,500');

        expect(hike.getProgress()?.remainingM).toBe(7000);
    });

    test('Reverse at km 4 leaves 4 km, with the shelter of km 2 next', () => {
        const places = [buildRoutePlace('Near', [2000, 20]), buildRoutePlace('Far', [7000, 20])];
        const hike = follow(LINE, { places });
        hike.walk('0,0 4000,0');
        expect(hike.getProgress()?.nextPlace?.place.name).toBe('Far');

        hike.reverse();

        expect(hike.getProgress()).toMatchObject({
            remainingM: 4000,
            nextPlace: { place: { name: 'Near' }, distanceM: expect.closeTo(2000, -1) },
        });
    });

    test.each([
        ['a line', LINE, 9050],
        ['an out-and-back route', OUT_AND_BACK, 3050],
    ])('walking back 50 m on %s keeps the direction', (_name, path, remainingM) => {
        const hike = follow(path);

        hike.walk('0,0 1000,0 950,0');

        expect(hike.getProgress()?.remainingM).toBe(remainingM);
    });

    test('walking back 50 m just after the start keeps the direction', () => {
        const hike = follow(LINE);

        hike.walk('5000,0 5090,0 5040,0');

        expect(hike.getProgress()?.remainingM).toBe(4960);
    });

    test.each([
        ['a line', LINE],
        ['an out-and-back route', OUT_AND_BACK],
    ])('walking back 200 m on %s reverses the direction', (_name, path) => {
        const hike = follow(path);

        hike.walk('0,0 1000,0 800,0');

        expect(hike.getProgress()?.remainingM).toBe(800);
    });

    test('a loop can be walked the other way round', () => {
        const hike = follow(LOOP, { topology: 'loop' });

        hike.walk('0,10 0,510');

        expect(hike.getProgress()?.doneM).toBe(500);
    });

    test('a start at the far end of a line has all of it remaining', () => {
        const hike = follow(LINE);

        hike.sendFixes('10000,0');

        expect(hike.getProgress()).toMatchObject({ remainingM: 10_000, isFinished: false });
    });

    test('a place on an out-and-back route is next again on the way back', () => {
        const hike = follow(OUT_AND_BACK, { places: [buildRoutePlace('Kota', [500, 20])] });

        hike.walk('0,0 1500,0');

        expect(hike.getProgress()?.nextPlace?.distanceM).toBeCloseTo(2000, -1);
    });

    test('one wild fix farther along the route does not move the progress', () => {
        const hike = follow(LINE);
        hike.walk('0,0 1000,0');

        hike.sendFixes('1400,0', { elapsedS: 2 });

        expect(hike.getProgress()?.doneM).toBe(1000);
    });

    test('a stretch walked twice within a knot is passed at the usual pace', () => {
        const hike = follow('0,0 1000,0 1000,40 1005,0 1005,40 1010,0 2000,0');

        hike.sendFixes('800,0 840,0 880,0 920,0 960,0 1000,0 1000,40 1003,0 1002,40');

        expect(hike.getProgress()?.doneM).toBeCloseTo(1120, -1);
    });

    test('progress on a switchback does not fall back to its first pass', () => {
        const hike = follow('0,0 1000,0 940,10 2000,10');

        hike.sendFixes('800,0 860,0 920,0 980,0 960,0 980,0');

        expect(hike.getProgress()?.doneM).toBeCloseTo(1100, -1);
    });

    test('a gap between sections is not counted', () => {
        const hike = follow(['0,0 1000,0', '1500,0 2500,0'], { topology: 'sections' });

        hike.walk('0,0 1700,0');

        expect(hike.getProgress()).toMatchObject({ doneM: 1200, remainingM: 800 });
    });
});

describe('the finish', () => {
    test('a loop is finished at its end and stays so around the start', () => {
        const hike = follow(LOOP, { topology: 'loop' });

        hike.walk(`${LOOP} 0,0 15,0`);

        expect(hike.getProgress()).toMatchObject({ isFinished: true, remainingM: 0 });
    });

    test('a line that ends in a hook is finished beside its end', () => {
        const hike = follow('0,0 1020,0 1020,10 1000,10');

        hike.walk('0,0 990,0');

        expect(hike.getProgress()?.isFinished).toBe(true);
    });

    test('a second lap withdraws the finish', () => {
        const hike = follow(LOOP, { topology: 'loop' });

        hike.walk(`${LOOP} 0,0 300,0`);

        expect(hike.getProgress()).toMatchObject({ isFinished: false, doneM: 300 });
    });

    test('joining a loop just before its end does not finish it', () => {
        const hike = follow(LOOP, { topology: 'loop' });

        hike.walk('0,250 0,10');

        expect(hike.getProgress()?.isFinished).toBe(false);
    });

    test('leaving after the finish raises no warning', () => {
        const hike = follow('0,0 1000,0');

        hike.walk('0,0 1000,0 1000,300');

        expect(hike.isOffRoute()).toBe(false);
    });
});

describe('off route', () => {
    test.each([
        ['three fixes over 100 m away', '500,0 500,101 500,101 500,101', true],
        ['two fixes over 100 m away', '500,0 500,150 500,150', false],
        ['fixes under 100 m away', '500,0 500,99 500,99 500,99', false],
        ['three that are not consecutive', '500,150 500,150 500,20 500,150', false],
        ['one wild fix', '500,0 500,5000 500,0 500,0', false],
        ['a return to the route', '500,0 500,150 500,150 500,150 500,90', false],
        ['a start 150 m away', '500,150 500,150 500,150', true],
        ['a start over 500 m away', '500,600 500,400 500,200 500,150 500,120', false],
        ['leaving again after a distant start', '500,600 500,0 500,150 500,150 500,150', true],
    ])('%s: %s is %s', (_name, fixes, expected) => {
        const hike = follow(LINE);

        hike.sendFixes(fixes);

        expect(hike.isOffRoute()).toBe(expected);
    });

    test.each([80, 1000])('fixes accurate to only %i m raise nothing', (accuracyM) => {
        const hike = follow(LINE);
        hike.sendFixes('500,0');

        hike.sendFixes('500,150 500,150 500,150', { accuracyM });

        expect(hike.isOffRoute()).toBe(false);
    });

    test('resuming far away the next day shows the way instead of an alarm', () => {
        const hike = follow(LINE);
        hike.walk('0,0 500,0');

        hike.sendFixes('500,9000', { elapsedS: 12 * 3600 });
        hike.sendFixes('500,9000 500,9000');

        expect(hike.getState()?.deviation.status).toBe('approaching');
    });
});

describe('a line with a spur', () => {
    const followWithSpur = (overrides: Partial<RouteDetail> = {}) =>
        follow([LINE, '3000,0 3000,800'], { branchCount: 1, lengthM: 10_000, ...overrides });

    test('walking the spur raises no warning and keeps the figures of the junction', () => {
        const hike = followWithSpur();

        hike.walk('2000,0 3000,0 3000,400');

        expect(hike.isOffRoute()).toBe(false);
        expect(hike.getProgress()).toMatchObject({ doneM: 3000, remainingM: 7000 });
    });

    test('far along the spur there is no progress', () => {
        const hike = followWithSpur();

        hike.walk('2000,0 3000,0 3000,600');

        expect([hike.isOffRoute(), hike.getProgress()]).toEqual([false, null]);
    });

    test('progress continues in the same direction after the spur', () => {
        const hike = followWithSpur();

        hike.walk('4000,0 3000,0 3000,800 3000,0 2900,0');

        expect(hike.getProgress()?.remainingM).toBe(2900);
    });

    test('leaving the spur raises the warning', () => {
        const hike = followWithSpur();

        hike.walk('3000,0 3000,400 3200,400');

        expect(hike.isOffRoute()).toBe(true);
    });

    test('a shelter on the spur is next at the junction', () => {
        const hike = followWithSpur({ places: [buildRoutePlace('Laavu', [3000, 400])] });

        hike.walk('0,0 1000,0');

        expect(hike.getProgress()?.nextPlace?.distanceM).toBeCloseTo(2000, -1);
    });

    test('a shelter far along the spur is never next', () => {
        const hike = followWithSpur({ places: [buildRoutePlace('Laavu', [3000, 800])] });

        hike.walk('0,0 1000,0');

        expect(hike.getProgress()?.nextPlace).toBeNull();
    });

    test('the route finishes at the end of the main line', () => {
        const hike = followWithSpur();

        hike.walk('9000,0 10000,0');

        expect(hike.getProgress()?.isFinished).toBe(true);
    });
});

describe('a network', () => {
    const BRANCHES = ['0,0 2000,0', '1000,0 1000,1000'];

    test('any branch is on the route, and there is no progress', () => {
        const hike = follow(BRANCHES, { topology: 'network' });

        hike.walk('0,0 1000,0 1000,800');

        expect([hike.isOffRoute(), hike.getProgress()]).toEqual([false, null]);
    });

    test('leaving every branch raises the warning', () => {
        const hike = follow(BRANCHES, { topology: 'network' });

        hike.walk('1000,500 1200,500');

        expect(hike.isOffRoute()).toBe(true);
    });
});
