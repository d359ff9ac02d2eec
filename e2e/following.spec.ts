import { waitForStorage } from './support/map';
import { expect, type Phone, test } from './support/phone';
import { findRoute, Hiker, HOUR_S } from './support/routes';

const LINE = "type = 'hiking' AND topology = 'line' AND length_m BETWEEN 3000 AND 9000";

async function startHike(phone: Phone, condition = LINE) {
    const route = await findRoute(condition);
    const hiker = new Hiker(phone, route);
    await hiker.startFollowing();
    return { route, hiker };
}

function readDevice(phone: Phone) {
    return phone.page.evaluate(() => {
        const { locationTask, brightness, vibrationCount } =
            window.preview.standIns.tracking.adapters;
        return {
            gpsIntervalMs: locationTask.options.getValue()?.intervalMs ?? null,
            isDimmed: brightness.level.getValue() !== null,
            vibrationCount: vibrationCount.getValue(),
        };
    });
}

test('spec check 5: three fixes 150 m off the line raise the off-route warning', async ({
    phone,
}) => {
    const { hiker } = await startHike(phone);
    const warning = phone.page
        .getByTestId('follow-status')
        .filter({ hasText: 'You are off the route' });
    await hiker.walkTo(500);

    await hiker.strayOffRoute(2);
    await expect(warning).toHaveCount(0);
    await hiker.strayOffRoute(1);

    await expect(warning).toContainText(/The route is 150\sm to the/);
    expect(await readDevice(phone)).toMatchObject({ vibrationCount: 1 });

    await hiker.walkTo(600);
    await expect(warning).toHaveCount(0);
});

test('following resumes after a restart with no network, and Stop returns to the route', async ({
    phone,
}) => {
    const { route, hiker } = await startHike(phone);
    await hiker.walkTo(1200);
    await phone.setConnection('airplane');

    await phone.launch();

    await expect(phone.page.getByLabel(/^Done:/)).toContainText('1.2 km');
    await expect.poll(() => readDevice(phone)).toMatchObject({ gpsIntervalMs: 2000 });

    await phone.getButton('Stop').click();
    await phone.getButton('Stop following').click();

    await expect(phone.getButton('Start following')).toBeVisible();
    await expect(phone.page.getByRole('heading', { name: route.name })).toBeVisible();
    await expect.poll(() => readDevice(phone)).toMatchObject({ gpsIntervalMs: null });
});

test('a position that has stopped updating is shown as a lost signal', async ({ phone }) => {
    const { hiker } = await startHike(phone);

    await hiker.sendFix(hiker.getPosition(), -2 * HOUR_S);

    await expect(phone.page.getByTestId('follow-status')).toContainText('GPS signal lost');
});

test('battery mode slows the GPS, and dims only Follow route', async ({ phone }) => {
    await startHike(phone);

    await phone.getButton('Turn on battery mode').click();
    await expect
        .poll(() => readDevice(phone))
        .toMatchObject({ gpsIntervalMs: 30_000, isDimmed: true });

    await phone.getButton('Back').click();
    await expect
        .poll(() => readDevice(phone))
        .toMatchObject({ gpsIntervalMs: 30_000, isDimmed: false });
});

test('a network is followed without a remaining distance', async ({ phone }) => {
    const { hiker } = await startHike(phone, "topology = 'network'");

    await hiker.walkTo(300);

    await expect(phone.page.getByLabel(/^Covered:/)).toBeVisible();
    await expect(phone.page.getByLabel(/^Remaining:/)).toHaveCount(0);
});

test('My position gives coordinates, 112 and the nearest shelter with no network', async ({
    phone,
}) => {
    await phone.emitFix({ lat: 62.8924, lon: 27.677 });
    await phone.getButton('My position').click();
    await phone.page.getByTestId('shelter-bearing').waitFor();
    // Tiles are shown before they are stored.
    await waitForStorage(phone);
    await phone.setConnection('airplane');
    await phone.launch();

    await phone.getButton('My position').click();

    await expect(phone.getText('N 62° 53.544′')).toBeVisible();
    await expect(phone.getText('E 27° 40.620′')).toBeVisible();
    await expect(phone.page.getByTestId('shelter-bearing')).toContainText(/m.*to the .*°/);
    await phone.getButton('Call 112').click();
    expect(await phone.page.evaluate(() => window.preview.standIns.device.openedUrls)).toEqual([
        'tel:112',
    ]);
});
