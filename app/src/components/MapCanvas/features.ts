import type { Feature, FeatureCollection, GeoJsonProperties, Geometry } from 'geojson';

import type { Position } from '../../domain/geometry';

export function buildFeature(geometry: Geometry, properties: GeoJsonProperties = {}): Feature {
    return { type: 'Feature', geometry, properties };
}

export function buildPointFeature({ lat, lon }: Position, properties?: GeoJsonProperties): Feature {
    return buildFeature({ type: 'Point', coordinates: [lon, lat] }, properties);
}

export function buildFeatureCollection(features: Feature[]): FeatureCollection {
    return { type: 'FeatureCollection', features };
}
