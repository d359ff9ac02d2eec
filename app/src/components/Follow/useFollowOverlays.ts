import { useMemo } from 'react';

import type { Progress } from '../../domain/route/progress';
import { sliceRouteLine } from '../../domain/route/routeLine';
import { EMPTY_FEATURES, type MapOverlay, type OverlayLayer } from '../../services/mapView';
import type { FollowSession } from '../../services/tracking/following';
import { LIGHT_COLORS, MAP_COLORS } from '../../theme/colors';
import { buildFeature, buildFeatureCollection } from '../MapCanvas/features';
import { buildCasedLineLayers } from '../MapCanvas/layers';
import { useRouteLineOverlays } from '../Route/useRouteLineOverlays';

/** The line ahead is sent to the map again only after this much progress. */
const REDRAW_STEP_M = 10;

const DONE_LAYERS = buildCasedLineLayers('route-done', {
    lineColor: MAP_COLORS.doneLine,
    casingColor: MAP_COLORS.doneCasing,
});
const AHEAD_LAYERS = buildCasedLineLayers('route-ahead');
const WAY_BACK_LAYERS: OverlayLayer[] = [
    {
        id: 'way-back-halo',
        type: 'line',
        paint: { 'line-color': MAP_COLORS.halo, 'line-width': 6, 'line-opacity': 0.8 },
    },
    {
        id: 'way-back',
        type: 'line',
        paint: { 'line-color': ['get', 'color'], 'line-width': 3, 'line-dasharray': [2, 1.5] },
    },
];

/** The whole route in grey, with what lies ahead over it, so a stretch walked twice stays blue. */
export function useFollowOverlays(
    { route, state }: FollowSession,
    progress: Progress | null,
): MapOverlay[] {
    const { line, detail } = route;
    const alongM = progress ? Math.round(progress.alongM / REDRAW_STEP_M) * REDRAW_STEP_M : 0;
    const [startM, endM] = progress?.direction === -1 ? [0, alongM] : [alongM, line.lengthM];
    const isFinished = progress?.isFinished;

    const whole = useRouteLineOverlays(detail, DONE_LAYERS);
    const ahead = useMemo(() => {
        const coordinates = isFinished ? [] : sliceRouteLine(line, startM, endM);
        return buildFeatureCollection(
            coordinates.map((part) => buildFeature({ type: 'LineString', coordinates: part })),
        );
    }, [line, startM, endM, isFinished]);
    const wayBack = useMemo(() => {
        if (!state || state.deviation.status === 'onRoute' || state.finishedAt !== null) {
            return EMPTY_FEATURES;
        }
        const coordinates = [state.fix, state.nearest.position].map(({ lat, lon }) => [lon, lat]);
        const color = LIGHT_COLORS[state.deviation.status === 'offRoute' ? 'dangerFill' : 'chrome'];
        return buildFeatureCollection([
            buildFeature({ type: 'LineString', coordinates }, { color }),
        ]);
    }, [state]);

    return [
        ...whole,
        { id: 'route-ahead', data: ahead, layers: AHEAD_LAYERS },
        { id: 'way-back', data: wayBack, layers: WAY_BACK_LAYERS },
    ];
}
