import type { Feature, FeatureCollection } from 'geojson';

import type { MarkerGroup } from '../../domain/markers/clustering';
import { getRingCategories } from '../../domain/markers/members';
import { getMarkerKey } from '../../domain/markers/tile';
import { toPosition } from '../../domain/markers/worldUnits';
import { buildFeatureCollection, buildPointFeature } from '../MapCanvas/features';

type MarkerNames = Readonly<Record<string, { name: string } | undefined>>;

/** Identifies a group in a tapped feature, which can be older than the current groups. */
export function getGroupKey({ x, y, marker }: MarkerGroup): string {
    return marker ? getMarkerKey(marker) : `cluster-${Math.round(x)}-${Math.round(y)}`;
}

function buildGroupFeature(group: MarkerGroup, names: MarkerNames): Feature {
    const key = getGroupKey(group);
    if (group.marker) {
        return buildPointFeature(group.marker, {
            key,
            sprite: `marker-${group.marker.category}`,
            name: names[key]?.name ?? '',
        });
    }
    const categories = getRingCategories(group);
    return buildPointFeature(toPosition(group.x, group.y), {
        key,
        count: group.count,
        ring0: `ring-${categories[0]}`,
        ring1: `ring-${categories[1]}`,
        ring2: `ring-${categories[2]}`,
        ring3: `ring-${categories[3]}`,
    });
}

export function buildMarkerFeatures(
    groups: readonly MarkerGroup[],
    names: MarkerNames,
): FeatureCollection {
    return buildFeatureCollection(groups.map((group) => buildGroupFeature(group, names)));
}
