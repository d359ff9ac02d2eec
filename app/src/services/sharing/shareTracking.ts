import { sharing as sharingMessages } from '../../i18n/messages/sharing';
import type { CoreServices } from '../coreServices';
import type { Fix } from '../location';
import type { Observable } from '../observable';
import type { LocationTaskOptions } from '../tracking/adapters';
import type { TrackingAdapters, TrackingServices } from '../tracking/trackingServices';

const NOTIFICATION_ID = 'sharing';

interface Dependencies extends CoreServices, TrackingAdapters, TrackingServices {
    restored: Promise<unknown>;
    isSending: Observable<boolean>;
    handleFix(fix: Fix): Promise<void>;
}

export function getUploadIntervalMs(isBatteryMode: boolean): number {
    return isBatteryMode ? 300_000 : 60_000;
}

/** Keeps the location task and the notification on for exactly as long as `isSending` holds. */
export function connectShareTracking(dependencies: Dependencies): void {
    const { tracker, notifications, store, isSending, restored, handleFix } = dependencies;
    const getTexts = (): typeof sharingMessages.en.notification =>
        sharingMessages[dependencies.getLanguage()].notification;

    function getRequest(): LocationTaskOptions | null {
        if (!isSending.getValue()) {
            return null;
        }
        const { title, body } = getTexts();
        const intervalMs = getUploadIntervalMs(store.getState().preferences.isBatteryMode);
        return { intervalMs, notification: { title, body } };
    }

    function updateNotification(): void {
        if (!dependencies.hasLocationTaskNotification) {
            const update = isSending.getValue()
                ? notifications.post({ id: NOTIFICATION_ID, channel: 'status', ...getTexts() })
                : notifications.dismiss(NOTIFICATION_ID);
            update.catch(console.warn);
        }
    }

    tracker.addConsumer('sharing', { restored, getRequest, handleFix });
    void restored.then(() => {
        updateNotification();
        isSending.subscribe(() => {
            updateNotification();
            void tracker.reconcile();
        });
    });
}
