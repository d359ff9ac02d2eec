import type { User } from '../services/account/session';
import { useIsOnline, useObservable, useServices } from './services';

/** Null for a guest. A user whose session has expired is still returned. */
export function useCurrentUser(): User | null {
    return useObservable(useServices().session.user);
}

/** Whether a request for the user's own data can succeed now. */
export function useCanReachAccount(): boolean {
    const isSignedIn = useCurrentUser() !== null;
    const isExpired = useObservable(useServices().session.isExpired);
    return useIsOnline() && isSignedIn && !isExpired;
}
