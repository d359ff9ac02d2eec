import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { LocationTaskAdapter } from '../services/tracking/adapters';
import { LIGHT_COLORS } from '../theme/colors';
import { toFix, toPermission } from './location';

const TASK_NAME = 'tuvalle-location';

export const locationTaskAdapter: LocationTaskAdapter = {
    getPermission: () => Location.getBackgroundPermissionsAsync().then(toPermission),
    requestPermission: () => Location.requestBackgroundPermissionsAsync().then(toPermission),
    // The system unregisters a task that is not defined once the bundle has loaded. The entry file
    // creates the services at module scope, which calls this in time.
    setListener: (listener) =>
        TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
            TASK_NAME,
            async ({ data, error }) => {
                if (!error) {
                    await listener(data.locations.map(toFix));
                }
            },
        ),
    start: async ({ intervalMs, notification }) => {
        // Android would accept the task and never deliver a fix, not even once they are on.
        if (!(await Location.hasServicesEnabledAsync())) {
            throw new Error('Location services are off');
        }
        await Location.startLocationUpdatesAsync(TASK_NAME, {
            accuracy: Location.Accuracy.High,
            timeInterval: intervalMs,
            // Both defaults would stop the fixes while the user rests.
            distanceInterval: 0,
            pausesUpdatesAutomatically: false,
            activityType: Location.ActivityType.Fitness,
            showsBackgroundLocationIndicator: true,
            foregroundService: {
                notificationTitle: notification.title,
                notificationBody: notification.body,
                notificationColor: LIGHT_COLORS.chrome,
                killServiceOnDestroy: false,
            },
        });
    },
    stop: async () => {
        if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
            await Location.stopLocationUpdatesAsync(TASK_NAME);
        }
    },
};
