/**
 * The map's icons as SVG. MapLibre draws them directly; `npm run assets` renders them to the PNG
 * files that Mapbox needs.
 */

import type { Category } from '../api/types';
import { MAP_CATEGORIES } from '../domain/categories';
import { CATEGORY_COLORS, LIGHT_COLORS, MAP_COLORS } from './colors';
import { CATEGORY_GLYPHS, type Glyph, GLYPH_STROKE_WIDTH } from './glyphs';

export interface Sprite {
    /** Width and height in points. */
    size: number;
    /** SVG elements in a square of `size`. */
    artwork: string;
}

export function drawGlyph({ fill = '', stroke = '' }: Glyph, color: string): string {
    return (
        `<path d="${fill}" fill="${color}" fill-rule="evenodd"/>` +
        `<path d="${stroke}" fill="none" stroke="${color}" stroke-width="${GLYPH_STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round"/>`
    );
}

function drawMarker(color: string, glyph: Glyph): Sprite {
    return {
        size: 40,
        artwork:
            '<circle cx="20" cy="21" r="18" opacity="0.2"/>' +
            `<circle cx="20" cy="20" r="16.5" fill="${color}" stroke="${MAP_COLORS.halo}" stroke-width="2"/>` +
            `<g transform="translate(9.8 9.6) scale(0.85)">${drawGlyph(glyph, MAP_COLORS.halo)}</g>`,
    };
}

const MARKER_SPRITES = Object.entries(CATEGORY_GLYPHS).map(
    ([category, glyph]): [string, Sprite] => [
        `marker-${category}`,
        drawMarker(CATEGORY_COLORS[category as Category], glyph),
    ],
);

export const RING_SPRITE_SIZE = 48;

// The upper right quarter of a cluster's ring. The map rotates it to the other three.
const RING_SPRITES = MAP_CATEGORIES.map((category): [string, Sprite] => [
    `ring-${category}`,
    {
        size: RING_SPRITE_SIZE,
        artwork: `<path d="M23.8 3.8A20.2 20.2 0 0 1 44.2 24.2" fill="none" stroke="${CATEGORY_COLORS[category]}" stroke-width="4"/>`,
    },
]);

export const SPRITES: Record<string, Sprite> = {
    ...Object.fromEntries([...MARKER_SPRITES, ...RING_SPRITES]),
    start: drawMarker(LIGHT_COLORS.positive, { fill: 'M8 5.5 19 12 8 18.5z' }),
    finish: drawMarker(LIGHT_COLORS.chrome, {
        stroke: 'M6.5 4v17',
        fill: 'M7 4h13l-3 4.5 3 4.5H7z',
    }),
    // Centred on the position and pointing north.
    heading: {
        size: 56,
        artwork: `<path d="M28 5l7.5 12a16 16 0 0 0-15 0z" fill="${MAP_COLORS.position}" stroke="${MAP_COLORS.halo}" stroke-width="2" stroke-linejoin="round"/>`,
    },
};

export function buildSpriteSvg({ size, artwork }: Sprite, scale: number): string {
    const pixelSize = size * scale;
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${size} ${size}">${artwork}</svg>`;
}
