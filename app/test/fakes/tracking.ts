import type { Position } from '../../src/domain/geometry';
import type { Fix, Permission } from '../../src/services/location';
import { createObservable, type MutableObservable } from '../../src/services/observable';
import type {
    BatteryState,
    BrightnessAdapter,
    LocalNotification,
    LocationTaskAdapter,
    LocationTaskOptions,
    NotificationAdapter,
    TrackingAdapters,
} from '../../src/services/tracking/adapters';

interface FakePermission {
    permission: MutableObservable<Permission>;
    getPermission(): Promise<Permission>;
    requestPermission(): Promise<Permission>;
}

interface FakeLocationTask extends LocationTaskAdapter, FakePermission {
    /** Null while GPS is off. */
    options: MutableObservable<LocationTaskOptions | null>;
    /** Resolves once every consumer has handled the fix. Does nothing while the task is stopped. */
    emitFix(fix: Position & Partial<Fix>): Promise<void>;
}

export interface FakeTrackingAdapters extends TrackingAdapters {
    locationTask: FakeLocationTask;
    notifications: NotificationAdapter &
        FakePermission & { posted: MutableObservable<LocalNotification[]> };
    /** `level` is null while the screen is not dimmed. */
    brightness: BrightnessAdapter & { level: MutableObservable<number | null> };
    isForeground: MutableObservable<boolean>;
    battery: MutableObservable<BatteryState>;
    vibrationCount: MutableObservable<number>;
}

/** A request grants an undetermined permission and leaves a refused one as it is. */
function createFakePermission(): FakePermission {
    const permission = createObservable<Permission>('undetermined');
    return {
        permission,
        getPermission: async () => permission.getValue(),
        requestPermission: async () => {
            if (permission.getValue() === 'undetermined') {
                permission.setValue('granted');
            }
            return permission.getValue();
        },
    };
}

function createFakeLocationTask(): FakeLocationTask {
    const options = createObservable<LocationTaskOptions | null>(null);
    let listener: ((fixes: Fix[]) => Promise<void>) | undefined;
    return {
        ...createFakePermission(),
        options,
        setListener: (newListener) => void (listener = newListener),
        start: async (newOptions) => options.setValue(newOptions),
        stop: async () => options.setValue(null),
        emitFix: async (fix) => {
            if (options.getValue()) {
                await listener?.([{ accuracyM: 8, course: null, timestamp: Date.now(), ...fix }]);
            }
        },
    };
}

export function createFakeTrackingAdapters(): FakeTrackingAdapters {
    const posted = createObservable<LocalNotification[]>([]);
    const getOtherNotifications = (id: string): LocalNotification[] =>
        posted.getValue().filter((notification) => notification.id !== id);
    const brightnessLevel = createObservable<number | null>(null);
    const battery = createObservable<BatteryState>({
        level: 0.8,
        isCharging: false,
    });
    const vibrationCount = createObservable(0);
    return {
        locationTask: createFakeLocationTask(),
        hasLocationTaskNotification: false,
        notifications: {
            ...createFakePermission(),
            posted,
            post: async (notification) =>
                posted.setValue([...getOtherNotifications(notification.id), notification]),
            dismiss: async (id) => posted.setValue(getOtherNotifications(id)),
        },
        brightness: {
            level: brightnessLevel,
            dim: async (level) => brightnessLevel.setValue(level),
            restore: async () => brightnessLevel.setValue(null),
        },
        isForeground: createObservable(true),
        battery,
        readBattery: async () => battery.getValue(),
        vibrationCount,
        vibrate: () => vibrationCount.setValue(vibrationCount.getValue() + 1),
    };
}
