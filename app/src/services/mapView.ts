/** The contract between screens and the two map views: Mapbox on phones, MapLibre in browsers. */

import type {
    CircleLayerSpecification,
    FillLayerSpecification,
    LineLayerSpecification,
    SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection } from 'geojson';
import type { Ref } from 'react';

import type { Camera, MapInsets, Viewport } from '../domain/camera';
import type { Position } from '../domain/geometry';

/** A style-spec layer whose source is its overlay. Layer ids are unique across overlays. */
export type OverlayLayer =
    | Omit<CircleLayerSpecification, 'source'>
    | Omit<FillLayerSpecification, 'source'>
    | Omit<LineLayerSpecification, 'source'>
    | Omit<SymbolLayerSpecification, 'source'>;

export interface MapOverlay {
    id: string;
    /** Memoize it: a new object is sent to the map again. */
    data: FeatureCollection;
    /** Constant for an `id`. Vary the look through feature properties. */
    layers: readonly OverlayLayer[];
    /** Receives the feature nearest to the tap. The topmost overlay with a hit takes the tap. */
    onPress?: (feature: Feature) => void;
}

export interface MapViewHandle {
    setCamera(camera: Camera, durationMs: number): void;
}

export interface MapViewProps {
    ref: Ref<MapViewHandle>;
    initialCamera: Camera;
    /** Drawn bottom to top. */
    overlays: readonly MapOverlay[];
    /** The scale bar, compass and attribution stay clear of these edges. */
    insets: MapInsets;
    /** False in battery mode: no inertia, tilt or 3D terrain. */
    hasEffects: boolean;
    isOnline: boolean;
    isRotationEnabled: boolean;
    /** Fires on every frame of a move. */
    onCameraChange?: (viewport: Viewport) => void;
    /** Fires when the map is ready and after each move. */
    onCameraIdle?: (viewport: Viewport) => void;
    /** Fires when the user, not the app, moves the camera. */
    onUserMove?: () => void;
    /** Fires for a tap that no overlay takes. */
    onPress?: (position: Position) => void;
}

export const PRESS_TARGET_SIZE_PT = 44;
export const EMPTY_FEATURES: FeatureCollection = { type: 'FeatureCollection', features: [] };
