import type { Fix, Permission } from '../location';
import type { Observable } from '../observable';

export interface NotificationText {
    title: string;
    body: string;
}

export interface LocationTaskOptions {
    intervalMs: number;
    /** Android shows it for as long as the task runs. */
    notification: NotificationText;
}

/** The system's location task. It outlives the app's screens and can relaunch the app. */
export interface LocationTaskAdapter {
    /** The "always" permission. Ask for the foreground permission first. */
    getPermission(): Promise<Permission>;
    requestPermission(): Promise<Permission>;
    /** The system keeps the app awake until `listener` resolves. */
    setListener(listener: (fixes: Fix[]) => Promise<void>): void;
    /**
     * Starts the task or replaces its options. Rejects while location services are off, and on
     * Android in the background.
     */
    start(options: LocationTaskOptions): Promise<void>;
    /** Does nothing when the task is not running. */
    stop(): Promise<void>;
}

export interface LocalNotification extends NotificationText {
    /** Posting an `id` again replaces the notification. */
    id: string;
    /** An `alert` sounds and vibrates; a `status` is silent and, on Android, cannot be swiped. */
    channel: 'alert' | 'status';
    /** The channel's name in Android's settings. */
    channelName: string;
}

export interface NotificationAdapter {
    getPermission(): Promise<Permission>;
    requestPermission(): Promise<Permission>;
    post(notification: LocalNotification): Promise<void>;
    dismiss(id: string): Promise<void>;
}

export interface BatteryState {
    /** From 0 to 1, or null when the device does not report it. */
    level: number | null;
    isCharging: boolean;
}

export interface BrightnessAdapter {
    /** Lowers the screen's brightness to `level`, from 0 to 1. It never raises it. */
    dim(level: number): Promise<void>;
    /** Does nothing when the screen is not dimmed. */
    restore(): Promise<void>;
}

export interface TrackingAdapters {
    locationTask: LocationTaskAdapter;
    /** True on Android, where the task shows its own notification and a second is redundant. */
    hasLocationTaskNotification: boolean;
    notifications: NotificationAdapter;
    brightness: BrightnessAdapter;
    isForeground: Observable<boolean>;
    readBattery(): Promise<BatteryState>;
    /** A long vibration that is felt through a pocket, unlike a haptic tap. */
    vibrate(): void;
}
