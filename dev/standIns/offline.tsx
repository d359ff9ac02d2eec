import { createObservable, type MutableObservable } from '@tuvalle/app/src/services/observable';
import type { OfflineAdapters } from '@tuvalle/app/src/services/offline/offlineServices';
import type { TileRegions } from '@tuvalle/app/test/fakes/mapboxOfflineModule';
import { createFakeOfflineAdapters } from '@tuvalle/app/test/fakes/offline';

import { SelectControl } from '../panel/SelectControl';
import type { DeviceStandIn } from './device';
import { createPersistentObservable, type StandIn } from './standIn';

const TICK_INTERVAL_MS = 400;
const PERCENT_PER_TICK = 20;

export interface OfflineStandIn extends StandIn<OfflineAdapters> {
    /** Tile downloads go silent at this percentage. */
    stallPercent: MutableObservable<number | null>;
    freeDiskBytes: MutableObservable<number>;
    regions: MutableObservable<TileRegions>;
}

/** The real Mapbox adapter over a simulated tile store. It stores no tiles. */
export function createOfflineStandIn({ connection }: DeviceStandIn): OfflineStandIn {
    const regions = createPersistentObservable<TileRegions>('tileRegions', {});
    const stallPercent = createObservable<number | null>(null);
    const { mapbox, freeDiskBytes, ...adapters } = createFakeOfflineAdapters(regions);

    setInterval(() => {
        const isConnected = ['wifi', 'mobile'].includes(connection.getValue());
        const isStalled = [...mapbox.runningLoads].some(
            (name) => regions.getValue()[name]?.completedCount >= (stallPercent.getValue() ?? 100),
        );
        if (isConnected && !isStalled) {
            mapbox.advanceLoads(PERCENT_PER_TICK);
        }
    }, TICK_INTERVAL_MS);

    const Controls: OfflineStandIn['Controls'] = () => (
        <>
            <SelectControl
                label="Stall tiles at %"
                options={[null, 40]}
                observable={stallPercent}
            />
            <SelectControl
                label="Free disk bytes"
                options={[32e9, 300e6, 0]}
                observable={freeDiskBytes}
            />
            <button onClick={() => regions.setValue({})}>Lose the tile packs (then reload)</button>
        </>
    );

    return { adapters, Controls, stallPercent, freeDiskBytes, regions };
}
