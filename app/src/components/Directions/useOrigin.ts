import { useCallback, useEffect, useRef, useState } from 'react';

import type { Position } from '../../domain/geometry';
import { type LocateResult, useUserLocation } from '../../providers/useUserLocation';

export interface Origin extends Position {
    /** Null for the user's own position. */
    name: string | null;
}

export interface OriginState {
    origin: Origin | null;
    isLocating: boolean;
    locateFailure: 'denied' | 'unavailable' | null;
    /** Whether the user asked to change the origin. */
    isPicking: boolean;
    setIsPicking: (isPicking: boolean) => void;
    chooseOrigin: (origin: Origin) => void;
    locateOrigin: () => void;
}

/** Starts from the user's position, and keeps it: a moving origin would reroute on every fix. */
export function useOrigin(): OriginState {
    const { locate, permission } = useUserLocation();
    const [origin, setOrigin] = useState<Origin | null>(null);
    const [isLocating, setIsLocating] = useState(true);
    const [locateFailure, setLocateFailure] = useState<OriginState['locateFailure']>(null);
    const [isPicking, setIsPicking] = useState(false);
    // A fix that arrives after the user has typed an origin must not replace it.
    const isFixExpected = useRef(true);

    const chooseOrigin = useCallback((chosen: Origin) => {
        isFixExpected.current = false;
        setOrigin(chosen);
        setIsLocating(false);
        setIsPicking(false);
    }, []);

    const applyLocateResult = useCallback(
        (result: LocateResult) => {
            setIsLocating(false);
            setLocateFailure(result.status === 'located' ? null : result.status);
            if (result.status === 'located' && isFixExpected.current) {
                chooseOrigin({ lat: result.fix.lat, lon: result.fix.lon, name: null });
            }
        },
        [chooseOrigin],
    );

    useEffect(() => {
        void locate().then(applyLocateResult);
    }, [locate, applyLocateResult]);

    // The user has come back from granting the permission in the system's settings.
    const isNewlyGranted = locateFailure === 'denied' && permission === 'granted';
    useEffect(() => {
        if (isNewlyGranted) {
            void locate().then(applyLocateResult);
        }
    }, [isNewlyGranted, locate, applyLocateResult]);

    function locateOrigin(): void {
        isFixExpected.current = true;
        setIsLocating(true);
        void locate().then(applyLocateResult);
    }

    return {
        origin,
        isLocating,
        locateFailure,
        isPicking,
        setIsPicking,
        chooseOrigin,
        locateOrigin,
    };
}
