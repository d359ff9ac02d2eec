import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';

import type { CameraTarget, MapInsets } from '../../domain/camera';
import { getBounds, getBoundsAround } from '../../domain/geometry';
import type { Progress } from '../../domain/route/progress';
import { useIsForeground } from '../../providers/useIsForeground';
import type { FollowSession } from '../../services/tracking/following';
import { MapCanvas, type MapController } from '../MapCanvas/MapCanvas';
import { usePositionOverlay } from '../MapCanvas/usePositionOverlay';
import { useRouteMarkersOverlay } from '../Route/useRouteMarkersOverlay';
import { useFollowOverlays } from './useFollowOverlays';

const FOLLOW_ZOOM = 14.5;
const MIN_VIEW_RADIUS_M = 200;

interface FollowMapProps {
    session: FollowSession;
    progress: Progress | null;
    heading: number | null;
    insets: MapInsets;
    isCameraFollowing: boolean;
    onUserMove: () => void;
}

/** Shows the user, with the way to the route when they are not on it, or else the whole route. */
function getCameraTarget({ route, state }: FollowSession): CameraTarget {
    if (!state) {
        return { bounds: getBounds(route.detail.geometry.coordinates.flat()) };
    }
    if (state.deviation.status === 'onRoute') {
        return { center: state.fix, zoom: FOLLOW_ZOOM };
    }
    return {
        bounds: getBoundsAround(state.fix, Math.max(MIN_VIEW_RADIUS_M, state.nearest.offsetM)),
    };
}

export function FollowMap({
    session,
    progress,
    heading,
    insets,
    isCameraFollowing,
    onUserMove,
}: FollowMapProps): ReactElement {
    const mapRef = useRef<MapController>(null);
    const target = useMemo(() => getCameraTarget(session), [session]);
    const lineOverlays = useFollowOverlays(session, progress);
    const markersOverlay = useRouteMarkersOverlay(session.route.detail, {
        hasNames: true,
        isReversed: progress?.direction === -1,
    });
    const positionOverlay = usePositionOverlay(session.state?.fix ?? null, heading);

    // iOS drops a camera move while the screen is covered, so it is made again on return.
    const isFocused = useIsFocused();
    const shouldMove = useIsForeground() && isFocused && isCameraFollowing;
    useEffect(() => {
        if (shouldMove) {
            mapRef.current?.moveTo(target);
        }
    }, [shouldMove, target, insets.top, insets.bottom]);

    return (
        <MapCanvas
            ref={mapRef}
            initialView={target}
            insets={insets}
            overlays={[...lineOverlays, markersOverlay, positionOverlay]}
            onUserMove={onUserMove}
        />
    );
}
