import type { PlaceDetail } from '../../app/src/api/types';
import { runSql } from './environment';
import { fetchJson, type Phone } from './phone';

/** Returns the sample lean-to nearest to Siilinjärvi whose access point is over 600 m away. */
export function findLeanToWithAccessPoint() {
    const id = runSql(`
        SELECT id FROM places
        WHERE category = 'lean_to' AND NOT temporarily_closed AND NOT near_water
            AND ST_Distance(position, ST_Point(access_lon, access_lat, 4326)::geography) > 600
        ORDER BY position <-> ST_Point(27.67, 63.0, 4326)::geography LIMIT 1
    `);
    return fetchJson<PlaceDetail>(`/places/${id}`);
}

export async function typeOrigin(phone: Phone, text: string) {
    await phone.page.getByRole('textbox', { name: 'Starting point' }).fill(text);
}

export function failDirections(phone: Phone) {
    return phone.page.route('**/directions?*', (route) => route.abort());
}
