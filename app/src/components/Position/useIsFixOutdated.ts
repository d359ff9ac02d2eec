import { useEffect, useState } from 'react';

import { useGuestServices } from '../../providers/services';
import { type Fix, getFixIntervalMs } from '../../services/location';
import { useAppSelector } from '../../store/hooks';

const MIN_TIMEOUT_MS = 30_000;
const MISSED_FIX_COUNT = 3;

/** Returns true once several fixes have failed to arrive after `fix`. */
export function useIsFixOutdated(fix: Fix | null): boolean {
    const { getTime } = useGuestServices();
    const isBatteryMode = useAppSelector((state) => state.preferences.isBatteryMode);
    const timeoutMs = Math.max(MIN_TIMEOUT_MS, MISSED_FIX_COUNT * getFixIntervalMs(isBatteryMode));
    const expiresAt = fix ? fix.timestamp + timeoutMs : null;
    const [checkedAt, setCheckedAt] = useState(getTime);
    useEffect(() => {
        if (expiresAt === null) {
            return undefined;
        }
        const timer = setTimeout(
            () => setCheckedAt(Math.max(expiresAt, getTime())),
            expiresAt - getTime(),
        );
        return () => clearTimeout(timer);
    }, [expiresAt, getTime]);
    return expiresAt !== null && checkedAt >= expiresAt;
}
