import type { Phone } from '../support/phone';
import { findRoute, Hiker, HOUR_S, openModifiedRoute, openRoute } from '../support/routes';
import { test } from './capture';

const LOOP = "type = 'hiking' AND topology = 'loop' AND ascent_m > 60 AND length_m > 5000";
const LINE =
    "type = 'hiking' AND topology = 'line' AND branch_count = 0 AND length_m BETWEEN 4000 AND 9000";

function loseSignal(phone: Phone) {
    return phone.page.evaluate(() => window.preview.standIns.device.location.fix.setValue(null));
}

test('route-detail', async ({ phone, capture }) => {
    await openRoute(phone, await findRoute(LOOP, 3));
    await phone.page.waitForTimeout(1000);
    await phone.page.getByRole('slider').click({ position: { x: 120, y: 60 } });
    await capture('loop');
    await phone.expandSheet();
    await capture('expanded');
    await phone.launch();
    await openRoute(phone, await findRoute("topology = 'network'", 1));
    await capture('network');
    await phone.launch();
    await openRoute(phone, await findRoute('ascent_m IS NULL'));
    await capture('no-elevation');
});

test('route-errors', async ({ phone, capture }) => {
    await phone.navigate('RouteDetail', { routeId: '999999999' });
    await phone.getButton('Retry').waitFor();
    await capture('not-found');
    await phone.launch();
    await openRoute(phone, await findRoute('branch_count > 0'));
    await capture('branches');
    await phone.launch();
    const route = await findRoute("topology = 'sections'");
    await openModifiedRoute(phone, route, { temporarilyClosed: true, places: [] });
    await capture('sections');
    await phone.setLocationPermission('blocked');
    await capture('permission', phone.getButton('Start following'));
});

test('follow', async ({ phone, capture }) => {
    const route = await findRoute(LINE, 3);
    const hiker = new Hiker(phone, route);
    await hiker.startFollowing();
    await hiker.sendFix(hiker.getPositionOffRoute(1500));
    await capture('approaching');
    await hiker.walkTo(route.places[1].distanceAlongM - 250);
    await capture('on-route');
    await hiker.strayOffRoute(3);
    await capture('off-route');
    await hiker.walkTo(route.lengthM);
    await capture('finished');
});

test('follow-states', async ({ phone, capture }) => {
    const hiker = new Hiker(phone, await findRoute("topology = 'network'", 1));
    await hiker.startFollowing();
    await capture('locating');
    await phone.page.evaluate(
        (position) =>
            window.preview.standIns.tracking.adapters.locationTask.emitFix({
                ...position,
                accuracyM: 2000,
            }),
        hiker.getPosition(),
    );
    await capture('approximate');
    await hiker.sendFix(hiker.getPosition(), -2 * HOUR_S);
    await capture('signal-lost');
    await hiker.sendFix(hiker.getPosition(), 2 * HOUR_S);
    await hiker.walkTo(900);
    await phone.getButton('Turn on battery mode').last().click();
    await capture('network-battery-mode');
    await capture('stop', phone.getButton('Stop'));
});

test('my-position', async ({ phone, capture }) => {
    await phone.navigate('MyPosition');
    await phone.page.getByTestId('shelter-bearing').waitFor();
    await capture('located');
    await loseSignal(phone);
    await phone.launch();
    await phone.navigate('MyPosition');
    await capture('locating');
    await phone.setLocationPermission('blocked');
    await phone.getButton('Retry').click();
    await capture('denied');
});
