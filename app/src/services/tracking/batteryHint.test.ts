import { createTestServices } from '../../../test/createTestServices';
import { updatePreferences } from '../../store/preferences';
import { claimBatteryHint } from './batteryHint';

function setUpBattery() {
    const { fakes, services } = createTestServices();
    const claimAt = (level: number | null, isCharging = false) => {
        fakes.battery.setValue({ level, isCharging });
        return claimBatteryHint(services);
    };
    return { services, claimAt };
}

test('the hint is given once as the battery runs down', async () => {
    const { claimAt } = setUpBattery();

    expect([await claimAt(0.4), await claimAt(0.2), await claimAt(0.1)]).toEqual([
        false,
        true,
        false,
    ]);
});

test('the hint is given again after a recharge', async () => {
    const { claimAt } = setUpBattery();
    await claimAt(0.2);
    await claimAt(0.9);

    expect(await claimAt(0.2)).toBe(true);
});

test('there is no hint while charging or at an unknown level', async () => {
    const { claimAt } = setUpBattery();

    expect([await claimAt(0.1, true), await claimAt(null)]).toEqual([false, false]);
});

test('there is no hint when battery mode is already on', async () => {
    const { services, claimAt } = setUpBattery();
    services.store.dispatch(updatePreferences({ isBatteryMode: true }));

    expect(await claimAt(0.1)).toBe(false);
});
