import type { PositionMap } from './map';
import { getElement } from './markup';
import type { SharedFix } from './share';

function loadStylesheet(href: string): Promise<unknown> {
    return new Promise((onload, onerror) => {
        const properties = { rel: 'stylesheet', href, onload, onerror };
        document.head.append(Object.assign(document.createElement('link'), properties));
    });
}

/** Returns a function that shows a fix, or removes the map for null. The first fix loads the map. */
export function createLazyMap(getLabel: () => string): (fix: SharedFix | null) => void {
    const { dataset } = getElement('map-area');
    let currentFix: SharedFix | null = null;
    let map: PositionMap | null = null;
    let isRequested = false;

    async function loadMap(): Promise<void> {
        const [{ createPositionMap }] = await Promise.all([
            import('./map'),
            loadStylesheet('/viewer/map.css'),
        ]);
        if (currentFix) {
            map = createPositionMap(currentFix, getLabel());
            await map.loaded;
            dataset.state = 'ready';
        }
    }

    return (fix) => {
        currentFix = fix;
        if (!fix) {
            // The camera would still reveal where the position was.
            map?.remove();
            map = null;
        } else if (isRequested) {
            map?.showFix(fix);
        } else {
            isRequested = true;
            loadMap().catch(() => (dataset.state = 'failed'));
        }
    };
}
