import { useEffect, useReducer } from 'react';

import { useObservable, useServices } from '../../providers/services';
import { hasExpired, type Share } from '../../services/sharing/shareStore';

const CLOCK_INTERVAL_MS = 10_000;

/** Returns the user's unexpired shares and the time, and renders again as time passes. */
export function useShares(): { shares: Share[]; now: number } {
    const { sharing, getTime } = useServices();
    const shares = useObservable(sharing.shares);
    const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
    const hasShares = shares.length > 0;
    useEffect(() => {
        if (hasShares) {
            const timer = setInterval(renderAgain, CLOCK_INTERVAL_MS);
            return () => clearInterval(timer);
        }
    }, [hasShares]);
    const now = getTime();
    return { shares: shares.filter((share) => !hasExpired(share, now)), now };
}
