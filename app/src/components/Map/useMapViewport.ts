import { useCallback, useState } from 'react';
import { shallowEqual, useDispatch } from 'react-redux';

import type { Viewport } from '../../domain/camera';
import { getRegion, type Region } from '../../domain/markers/clustering';
import { getViewBox } from '../../domain/markers/viewBox';
import { saveCamera } from '../../store/camera';

interface MapViewport {
    /** Where the camera last came to rest. */
    viewport: Viewport | null;
    /** Follows the camera while it moves, in steps. */
    region: Region | null;
    handleCameraChange: (viewport: Viewport) => void;
    handleCameraIdle: (viewport: Viewport) => void;
}

export function useMapViewport(): MapViewport {
    const dispatch = useDispatch();
    const [viewport, setViewport] = useState<Viewport | null>(null);
    const [region, setRegion] = useState<Region | null>(null);

    const handleCameraChange = useCallback((next: Viewport) => {
        const nextRegion = getRegion(getViewBox(next), next.zoom);
        setRegion((current) => (shallowEqual(current, nextRegion) ? current : nextRegion));
    }, []);

    const handleCameraIdle = useCallback(
        (next: Viewport) => {
            handleCameraChange(next);
            setViewport(next);
            dispatch(saveCamera(next));
        },
        [dispatch, handleCameraChange],
    );

    return { viewport, region, handleCameraChange, handleCameraIdle };
}
