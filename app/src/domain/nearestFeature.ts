import type { Feature } from 'geojson';

import { getDistanceM, type Position } from './geometry';

function getPointDistanceM({ geometry }: Feature, position: Position): number {
    if (geometry.type !== 'Point') {
        return Infinity;
    }
    const [lon, lat] = geometry.coordinates;
    return getDistanceM({ lat, lon }, position);
}

/** Returns the point feature nearest to `position`, or the first feature when none is a point. */
export function findNearestFeature(features: readonly Feature[], position: Position): Feature {
    return features.reduce((nearest, feature) =>
        getPointDistanceM(feature, position) < getPointDistanceM(nearest, position)
            ? feature
            : nearest,
    );
}
