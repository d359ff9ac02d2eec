import { type RefObject, useState } from 'react';

import { type Camera, type MapInsets, resolveCamera, type Size } from '../../domain/camera';
import type { Bounds } from '../../domain/geometry';
import {
    type Frame,
    getBoundsFrame,
    getFrameBounds,
    type Point,
    spanFrame,
} from '../../domain/offline/selection';
import { type MapController, NO_INSETS } from '../MapCanvas/MapCanvas';

export interface Selection {
    frame: Frame;
    bounds: Bounds;
    size: Size;
    camera: Camera;
}

interface SelectionControls {
    /** Null until the map has a size. */
    selection: Selection | null;
    /** Fits the camera to the selection again. */
    setSize: (size: Size) => void;
    setCamera: (camera: Camera) => void;
    setCorners: (fixed: Point, moved: Point) => void;
}

/** The frame stays in place on screen while the map moves under it. */
export function useSelection(
    mapRef: RefObject<MapController | null>,
    initialBounds: Bounds,
    insets: MapInsets,
): SelectionControls {
    const [view, setView] = useState<Omit<Selection, 'bounds'> | null>(null);
    const selection = view && {
        ...view,
        bounds: getFrameBounds(view.frame, view.camera, view.size),
    };

    function setSize(size: Size): void {
        // A covered screen can report a zero size.
        if (
            size.height > 0 &&
            (size.height !== view?.size.height || size.width !== view.size.width)
        ) {
            const bounds = selection?.bounds ?? initialBounds;
            const camera = resolveCamera({ bounds }, size, insets);
            setView({ size, camera, frame: getBoundsFrame(bounds, camera, size) });
            mapRef.current?.moveTo(camera, NO_INSETS);
        }
    }

    return {
        selection,
        setSize,
        setCamera: (camera) => setView((current) => current && { ...current, camera }),
        setCorners: (fixed, moved) =>
            setView(
                (current) =>
                    current && { ...current, frame: spanFrame(fixed, moved, current.size, insets) },
            ),
    };
}
