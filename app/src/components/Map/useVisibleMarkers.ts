import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import type { MapInsets, Viewport } from '../../domain/camera';
import type { Position } from '../../domain/geometry';
import {
    clusterMarkers,
    getDependencyBox,
    getRegion,
    type MarkerGroup,
    type Region,
} from '../../domain/markers/clustering';
import { countUnknown } from '../../domain/markers/selection';
import { getUncoveredBox, getViewBox } from '../../domain/markers/viewBox';
import { containsPoint, toBounds, toPosition } from '../../domain/markers/worldUnits';
import { type MarkerTiles, useMarkerTiles } from '../../providers/useMarkerTiles';
import { useAppSelector } from '../../store/hooks';
import { useValueWhen } from './useValueWhen';

export interface VisibleMarkers extends MarkerTiles {
    /** What the map draws, with a margin around the view. */
    groups: readonly MarkerGroup[];
    /** What was on screen when the camera came to rest. The list and its count describe these. */
    groupsInView: readonly MarkerGroup[];
    /** How many markers in view an attribute filter hides as not known. */
    hiddenUnknownCount: number;
    /** The middle of the part of the map that shows. */
    center: Position | null;
}

export function useVisibleMarkers(
    region: Region | null,
    viewport: Viewport | null,
    { left, bottom }: MapInsets,
): VisibleMarkers {
    const filters = useAppSelector((state) => state.filters);
    const markerTiles = useMarkerTiles(region && toBounds(getDependencyBox(region)));
    const { tiles } = markerTiles;
    const groups = useMemo(
        () => (region ? clusterMarkers(tiles, filters, region) : []),
        [tiles, filters, region],
    );

    // Markers show between and around the chips, so the top inset hides none.
    const viewBox = useMemo(
        () => viewport && getUncoveredBox(viewport, { top: 0, left, bottom }),
        [viewport, left, bottom],
    );
    const restingRegion = viewport && getRegion(getViewBox(viewport), viewport.zoom);
    const restingGroups = useValueWhen(groups, shallowEqual(region, restingRegion));
    const groupsInView = useMemo(
        () => (viewBox ? restingGroups.filter((group) => containsPoint(viewBox, group)) : []),
        [restingGroups, viewBox],
    );
    const hiddenUnknownCount = useMemo(
        () => (viewBox && !filters.includeUnknown ? countUnknown(tiles, filters, viewBox) : 0),
        [tiles, filters, viewBox],
    );
    const center =
        viewBox &&
        toPosition((viewBox.left + viewBox.right) / 2, (viewBox.top + viewBox.bottom) / 2);
    return { ...markerTiles, groups, groupsInView, hiddenUnknownCount, center };
}
