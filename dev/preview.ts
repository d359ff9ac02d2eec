import {
    createNavigationContainerRef,
    type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import type { RootParamList } from '@tuvalle/app/src/components/Shell/RootStack';
import { openDatabase } from '@tuvalle/app/src/native/database';
import { createServices, type Services } from '@tuvalle/app/src/services/services';

import { type AccountStandIn, createAccountStandIn } from './standIns/account';
import { createDeviceStandIn, type DeviceStandIn } from './standIns/device';
import { createFontScaleStandIn } from './standIns/fontScale';
import { createOfflineStandIn, type OfflineStandIn } from './standIns/offline';
import { createTrackingStandIn, type TrackingStandIn } from './standIns/tracking';

export interface Preview {
    services: Services;
    navigation: NavigationContainerRefWithCurrent<RootParamList>;
    standIns: {
        device: DeviceStandIn;
        account: AccountStandIn;
        tracking: TrackingStandIn;
        offline: OfflineStandIn;
    };
    setFontScale: (fontScale: number) => Promise<void>;
}

declare global {
    interface Window {
        /** For end-to-end tests and the browser's console. */
        preview: Preview;
    }
}

/** The phone app's real services and real SQLite, over stand-ins for the device. */
export function createPreview(apiUrl: string): Preview {
    const device = createDeviceStandIn(apiUrl);
    const account = createAccountStandIn(device);
    const tracking = createTrackingStandIn(device);
    const offline = createOfflineStandIn(device);
    const services = createServices({
        ...device.adapters,
        ...account.adapters,
        ...tracking.adapters,
        ...offline.adapters,
        openDatabase,
        // As if the user allowed everything there.
        openSettings: async () => {
            device.location.permission.setValue('granted');
            tracking.adapters.locationTask.permission.setValue('granted');
        },
    });
    return {
        services,
        navigation: createNavigationContainerRef<RootParamList>(),
        standIns: { device, account, tracking, offline },
        setFontScale: createFontScaleStandIn(),
    };
}
