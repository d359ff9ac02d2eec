import type { MapInsets, Viewport } from '../camera';
import type { Position } from '../geometry';
import {
    containsPoint,
    expandBox,
    getUnitsPerPoint,
    intersectBoxes,
    toWorldBox,
    toWorldPoint,
    type WorldBox,
} from './worldUnits';

// A tilted map reaches the horizon, which is too far to load.
const MAX_VIEW_RADIUS_PT = 2048;
const CLEARANCE_PT = 48;

export function getViewBox({ bounds, center, zoom }: Viewport): WorldBox {
    const { x, y } = toWorldPoint(center);
    const radius = MAX_VIEW_RADIUS_PT * getUnitsPerPoint(zoom);
    const limit = expandBox({ left: x, top: y, right: x, bottom: y }, radius);
    return intersectBoxes(toWorldBox(bounds), limit);
}

/** Returns the view without `insets`. A rotated view is returned whole: its edges are oblique. */
export function getUncoveredBox(viewport: Viewport, insets: MapInsets): WorldBox {
    const box = getViewBox(viewport);
    const scale = viewport.heading === 0 ? getUnitsPerPoint(viewport.zoom) : 0;
    return {
        left: box.left + insets.left * scale,
        top: box.top + insets.top * scale,
        right: box.right,
        bottom: box.bottom - insets.bottom * scale,
    };
}

/** Whether a marker at `position` is certain to show whole between `insets`. */
export function isClearOfInsets(
    position: Position,
    viewport: Viewport,
    insets: MapInsets,
): boolean {
    const margin = CLEARANCE_PT * getUnitsPerPoint(viewport.zoom);
    const clearBox = expandBox(getUncoveredBox(viewport, insets), -margin);
    return viewport.heading === 0 && containsPoint(clearBox, toWorldPoint(position));
}
