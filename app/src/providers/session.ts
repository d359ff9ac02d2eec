import type { User } from '../services/account/session';
import { useObservable, useServices } from './services';

/** Null for a guest. A user whose session has expired is still returned. */
export function useCurrentUser(): User | null {
    return useObservable(useServices().session.user);
}
