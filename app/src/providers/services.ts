import { createContext, useSyncExternalStore } from 'react';

import type { GuestServices } from '../services/guestServices';
import type { Observable } from '../services/observable';
import type { Services } from '../services/services';
import { useRequiredContext } from './useRequiredContext';

export const GuestServicesContext = createContext<GuestServices | null>(null);
export const ServicesContext = createContext<Services | null>(null);

/** For components that the phone app and the web map share. */
export function useGuestServices(): GuestServices {
    return useRequiredContext(GuestServicesContext, 'GuestServicesContext');
}

/** For components that only the phone app mounts. */
export function useServices(): Services {
    return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useObservable<Value>(observable: Observable<Value>): Value {
    return useSyncExternalStore(observable.subscribe, observable.getValue);
}

export function useIsOnline(): boolean {
    return useObservable(useGuestServices().network).isOnline;
}
