import type { CoreServices } from '../coreServices';
import type { TrackingAdapters } from './adapters';

const HINT_KEY = 'hasSuggestedBatteryMode';
const LOW_LEVEL = 0.2;
const RECHARGED_LEVEL = 0.5;

/** Returns true once per discharge: when the battery is low and battery mode is off. */
export async function claimBatteryHint({
    readBattery,
    keyValues,
    store,
}: Pick<TrackingAdapters, 'readBattery'> &
    Pick<CoreServices, 'keyValues' | 'store'>): Promise<boolean> {
    const { level, isCharging } = await readBattery();
    if (level === null) {
        return false;
    }
    if ((await keyValues.getItem(HINT_KEY)) !== null) {
        if (level >= RECHARGED_LEVEL) {
            await keyValues.removeItem(HINT_KEY);
        }
        return false;
    }
    const isDue = level <= LOW_LEVEL && !isCharging && !store.getState().preferences.isBatteryMode;
    if (isDue) {
        await keyValues.setItem(HINT_KEY, 'true');
    }
    return isDue;
}
