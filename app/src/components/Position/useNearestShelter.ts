import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getBoundsAround, type Position } from '../../domain/geometry';
import type { Marker } from '../../domain/markers/tile';
import { selectNearestShelter } from '../../domain/position/shelter';
import { useObservable, useServices } from '../../providers/services';

export const SHELTER_RADIUS_M = 50_000;
const DOWNLOAD_RADIUS_M = 15_000;

/** Returns undefined until the markers on the device have been read, and null for no shelter. */
export function useNearestShelter({ lat, lon }: Position): Marker | null | undefined {
    const { markers } = useServices();
    const tiles = useObservable(markers.tiles);
    const [shelter, setShelter] = useState<Marker | null>();

    // The answer never waits for this request; its tiles only improve it.
    const area = { lat: Number(lat.toFixed(1)), lon: Number(lon.toFixed(1)) };
    useQuery({
        queryKey: ['shelterTiles', area],
        queryFn: ({ signal }) =>
            markers.loadTiles(getBoundsAround(area, DOWNLOAD_RADIUS_M), signal).then(() => null),
        meta: { isSilent: true },
    });

    useEffect(() => {
        let isCurrent = true;
        const from = { lat, lon };
        void markers.findMarkers(getBoundsAround(from, SHELTER_RADIUS_M)).then((nearby) => {
            if (isCurrent) {
                setShelter(selectNearestShelter(nearby, from, SHELTER_RADIUS_M));
            }
        });
        return () => void (isCurrent = false);
    }, [markers, tiles, lat, lon]);

    return shelter;
}
