import type { Camera } from '../../app/src/domain/camera';
import type { Filters } from '../../app/src/domain/filters';
import { getBoundsAround, type Position } from '../../app/src/domain/geometry';
import { getWorldSize, projectLat, projectLon } from '../../app/src/domain/mercator';
import { runSql } from './environment';
import { expect, type Phone, waitForMapIdle } from './phone';

export function readCamera({ page }: Phone) {
    return page.evaluate(() => window.preview.services.store.getState().camera as Camera);
}

export async function setFilters({ page }: Phone, payload: Partial<Filters>) {
    await page.evaluate(
        (payload) =>
            void window.preview.services.store.dispatch({ type: 'filters/updateFilters', payload }),
        payload,
    );
}

export async function waitForMarkers(phone: Phone) {
    await expect(phone.getText(/places? in view$/)).toBeVisible();
    await waitForMapIdle(phone.page);
}

/** Fits a circle around `center` on the Map tab. */
export async function showArea(phone: Phone, center: Position, radiusM: number) {
    await phone.navigate('Home', {
        screen: 'Map',
        params: { bounds: getBoundsAround(center, radiusM) },
    });
    // The map clears the parameter once it has started to move.
    await phone.page.waitForFunction(() => {
        const route = window.preview.navigation.getCurrentRoute();
        return route?.name === 'Map' && !(route.params as { bounds?: unknown } | undefined)?.bounds;
    });
    await expect.poll(() => readCamera(phone)).not.toBeNull();
    await waitForMapIdle(phone.page);
}

/** Returns where `position` is on the page while north is up. */
export async function getScreenPoint(phone: Phone, { lat, lon }: Position) {
    const { center, zoom } = await readCamera(phone);
    const box = (await phone.page.getByTestId('map').filter({ visible: true }).boundingBox())!;
    return {
        x: box.x + box.width / 2 + (projectLon(lon) - projectLon(center.lon)) * getWorldSize(zoom),
        y: box.y + box.height / 2 + (projectLat(lat) - projectLat(center.lat)) * getWorldSize(zoom),
    };
}

export async function tapMap(phone: Phone, position: Position) {
    await waitForMapIdle(phone.page);
    const { x, y } = await getScreenPoint(phone, position);
    await phone.page.mouse.click(x, y);
}

/** Resolves once every earlier write is in SQLite, which runs statements in order. */
export async function waitForStorage({ page }: Phone) {
    await page.evaluate(() => window.preview.services.database.selectAll('SELECT 1'));
}

/** Returns one of two places that cover each other on the map. */
export function findCoincidentPlaces() {
    const [lat, lon, name] = runSql(`
        SELECT place.lat, place.lon, place.name FROM places AS place JOIN places AS other
            ON other.is_visible AND place.id < other.id
                AND ST_DWithin(place.position, other.position, 30)
        WHERE place.is_visible AND 'parking' NOT IN (place.category, other.category)
        ORDER BY place.id LIMIT 1`).split('|');
    return { position: { lat: Number(lat), lon: Number(lon) }, name };
}
