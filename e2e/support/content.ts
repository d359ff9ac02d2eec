import { Resvg } from '@resvg/resvg-js';

import type { Category } from '../../app/src/api/types';
import { runSql } from './environment';
import type { Phone } from './phone';

export interface SamplePlace {
    id: string;
    name: string;
    lat: number;
    lon: number;
}

/**
 * Returns a place with no review or photo, whose marker no other covers. It is random, so that
 * parallel tests do not share one.
 */
export function findUnusedPlace(category: Category = 'lean_to'): SamplePlace {
    return JSON.parse(
        runSql(`
            SELECT json_build_object('id', id::text, 'name', name, 'lat', lat, 'lon', lon)
            FROM places AS place
            WHERE category = '${category}' AND is_visible AND lat BETWEEN 63.5 AND 65
                AND id NOT IN (SELECT place_id FROM reviews UNION SELECT place_id FROM photos)
                AND NOT EXISTS (
                    SELECT FROM places
                    WHERE is_visible AND id <> place.id AND ST_DWithin(position, place.position, 150)
                    UNION ALL
                    SELECT FROM routes WHERE is_visible AND ST_DWithin(position, place.position, 150)
                )
            ORDER BY random() LIMIT 1`),
    );
}

export async function openPlace(phone: Phone, { id }: SamplePlace) {
    await phone.navigate('PlaceDetail', { placeId: id });
    await phone.getButton('Add photo').waitFor();
    await phone.expandSheet();
}

/** Draws a lake under fells. Each `variant` has its own sky. */
export function drawPhoto(variant: number) {
    const hue = (200 + variant * 37) % 360;
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
        <rect width="1200" height="900" fill="hsl(${hue},55%,78%)"/>
        <circle cx="${250 + ((variant * 190) % 700)}" cy="220" r="70" fill="#FFF6DC"/>
        <path d="M0 520Q220 260 480 460T1200 380V900H0z" fill="hsl(${hue},22%,52%)"/>
        <path d="M0 600Q400 470 700 570T1200 540V900H0z" fill="#2F5D46"/>
        <rect y="640" width="1200" height="260" fill="hsl(${hue},42%,60%)"/>
    </svg>`;
    const buffer = new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
    return { name: `photo-${variant}.png`, mimeType: 'image/png', buffer };
}

export async function addPhotos(phone: Phone, files: ReturnType<typeof drawPhoto>[]) {
    const chooser = phone.page.waitForEvent('filechooser');
    await phone.getButton('Add photo').click();
    await (await chooser).setFiles(files);
}

export async function writeReview(phone: Phone, stars: string, text: string) {
    await phone.page.getByRole('radio', { name: stars }).click();
    await phone.page.getByRole('textbox', { name: 'What was it like?' }).fill(text);
    await phone.getButton('Post review').click();
}

/** Creates a list of the signed-in user through the list service, and returns its id. */
export function createList(
    phone: Phone,
    name: string,
    placeIds: string[],
    routeIds: string[] = [],
) {
    return phone.page.evaluate(
        async (list) => {
            const { savedLists, createUuid } = window.preview.services;
            const id = createUuid();
            await savedLists.createList(id, list.name);
            for (const itemId of list.routeIds) {
                await savedLists.addItem(id, { itemType: 'route', itemId });
            }
            for (const itemId of list.placeIds) {
                await savedLists.addItem(id, { itemType: 'place', itemId });
            }
            return id;
        },
        { name, placeIds, routeIds },
    );
}
