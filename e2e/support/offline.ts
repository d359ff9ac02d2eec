import { randomUUID } from 'node:crypto';

import type { Page, PlaceSummary, RouteDetail, RouteSummary } from '../../app/src/api/types';
import { type Bounds, getBoundsAround, type Position } from '../../app/src/domain/geometry';
import { expect, fetchJson, type Phone } from './phone';
import { sendRequest } from './sharing';

export const KUOPIO = { lat: 62.8924, lon: 27.677 };

export async function findLeanTo({ lat, lon }: Position) {
    const path = `/places?near=${lat},${lon}&radiusKm=100&category=lean_to&limit=1`;
    return (await fetchJson<Page<PlaceSummary>>(path)).items[0];
}

export async function findHikingRoute({ lat, lon }: Position) {
    const path = `/routes?near=${lat},${lon}&radiusKm=100&type=hiking&limit=1`;
    const { id } = (await fetchJson<Page<RouteSummary>>(path)).items[0];
    return fetchJson<RouteDetail>(`/routes/${id}`);
}

export function getAreaCard(phone: Phone, name: string) {
    return phone.page.getByRole('group', { name, exact: true });
}

/** Adds an area without the Add area screen. It starts to download. */
export async function addArea(phone: Phone, name: string, center: Position, radiusM = 12_000) {
    await phone.page.evaluate(
        (area) => window.preview.services.offlineAreas.addArea(area, { isMeteredAllowed: true }),
        { id: randomUUID(), name, bounds: getBoundsAround(center, radiusM) },
    );
}

export async function downloadArea(phone: Phone, name: string, center: Position, radiusM?: number) {
    await addArea(phone, name, center, radiusM);
    await phone.openTab('Offline');
    await expect(getAreaCard(phone, name)).toContainText('Ready');
}

/** Creates a ready area on the server, as another phone of the account would. */
export async function postReadyArea(token: string, name: string, bbox: Bounds) {
    const id = randomUUID();
    const area = { id, name, bbox, minZoom: 6, maxZoom: 14, sizeBytes: 244e6 };
    const creation = await sendRequest('POST', '/offline-areas', token, area);
    const update = await sendRequest('PATCH', `/offline-areas/${id}`, token, { status: 'ready' });
    expect([creation.status, update.status]).toEqual([201, 200]);
}

export async function stallTilesAt(phone: Phone, percent: number | null) {
    await phone.page.evaluate(
        (value) => window.preview.standIns.offline.stallPercent.setValue(value),
        percent,
    );
}

export async function dragPointer(phone: Phone, from: number[], to: number[]) {
    const { mouse } = phone.page;
    await mouse.move(from[0], from[1]);
    await mouse.down();
    await mouse.move(to[0], to[1], { steps: 8 });
    await mouse.up();
}
