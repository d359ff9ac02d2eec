import type { Category } from '../api/types';

/** SVG paths on a 24 by 24 grid. `stroke` has round caps and joins; `fill` is even-odd. */
export interface Glyph {
    stroke?: string;
    fill?: string;
}

export const GLYPH_STROKE_WIDTH = 2;

function drawDisc(x: number, y: number, radius: number): string {
    const arc = `a${radius} ${radius} 0 1 0`;
    return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

export const CATEGORY_GLYPHS: Record<Category, Glyph> = {
    lean_to: {
        stroke: 'M2.5 9.5 7.5 5l14 11M7.5 5.5v14M3 19.5h18',
        fill: 'M11 11.3 19.5 18v1.5H11z',
    },
    kota: {
        stroke: 'M9.8 2.5 12 6.5l2.2-4',
        fill: 'M12 5 21.5 21h-6.7L12 14.2 9.2 21H2.5z',
    },
    wilderness_hut: {
        fill: 'M12 3.5l4 3.5V4.5h2.6v4.8L22.5 12.7H19.5V20.5H14v-6h-4v6H4.5v-7.8h-3z',
    },
    sauna: {
        stroke: 'M7.5 3c-2 2.4 2 3.6 0 6M12 3c-2 2.4 2 3.6 0 6M16.5 3c-2 2.4 2 3.6 0 6',
        fill: 'M4 12h16l-.5 3h-15zM4.7 16.3h14.6L18.4 21.5H5.6z',
    },
    campfire: {
        stroke: 'M4.5 18l15 3.5M19.5 18l-15 3.5',
        fill: 'M12.5 1.5c.3 3.7 4.7 5.2 4.7 9.5a5.2 5.2 0 0 1-10.4 0c0-1.9.9-3.2 2-4.3.2 1 .6 1.6 1.2 1.9C9.7 5.7 10.6 3.2 12.5 1.5zM12 10.3c-1 1-2 1.8-2 2.9a2 1.8 0 0 0 4 0c0-1.1-1-1.9-2-2.9z',
    },
    ski_track: {
        stroke: 'M12.5 8 10.5 13l3.5 3v5M10.5 13 9 17l-3.5 3M12.5 8l2.5 3h3.5l-1.2 7M12.5 8 8.5 8.5 7 11l-3.5 5M2.5 21.5H19l2.5-1.5',
        fill: drawDisc(14.5, 4, 2.2),
    },
    hiking_trail: {
        stroke: 'M12.2 8 11 14l3 3v4.5M11 14l-2.5 7.5M12.2 8l2.3 3.5h4M19 8.5v13',
        fill: `${drawDisc(13.2, 3.8, 2.2)}M7.8 6.5l2.4.5-1.3 6.5-3.5-.7.9-4.9z`,
    },
    beach: {
        stroke: 'M2.5 16c1.6-1.5 3.2-1.5 4.75 0s3.15 1.5 4.75 0 3.2-1.5 4.75 0 3.15 1.5 4.75 0M2.5 20.5c1.6-1.5 3.2-1.5 4.75 0s3.15 1.5 4.75 0 3.2-1.5 4.75 0 3.15 1.5 4.75 0M6.5 11.5 12 8.5l2 3.5M12 8.5 9.5 5l4.5-1.5',
        fill: drawDisc(18, 9.2, 2.3),
    },
    disc_golf: {
        stroke: 'M6 4h12M12 2v19.5M7 4.5c0 4 2 6.5 5 8 3-1.5 5-4 5-8M8.5 21.5h7',
        fill: 'M4 12.5h16l-2 4.5H6z',
    },
    outdoor_gym: {
        stroke: 'M7 12h10M2.5 10v4M21.5 10v4',
        fill: 'M4.5 7.5a1 1 0 0 1 1-1h2a1 1 0 0 1 1 1v9a1 1 0 0 1-1 1h-2a1 1 0 0 1-1-1zM15.5 7.5a1 1 0 0 1 1-1h2a1 1 0 0 1 1 1v9a1 1 0 0 1-1 1h-2a1 1 0 0 1-1-1z',
    },
    caravan_area: {
        stroke: 'M18 16h4',
        fill: `M5 5h9a5.5 5.5 0 0 1 5.5 5.5V17h-7a3.5 3.5 0 0 0-7 0H2V8a3 3 0 0 1 3-3zM5 8v3.3h5V8zM12.5 8v3.3h4V10l-1.8-2z${drawDisc(9, 17.5, 2.3)}`,
    },
    national_park: {
        fill: 'M12 1.5 17 8h-2.3l4.3 5.5h-2.5L21 19h-7.6v3.5h-2.8V19H3l4.5-5.5H5L9.3 8H7z',
    },
    parking: {
        fill: 'M6.5 3.5H13a5.75 5.75 0 0 1 0 11.5h-2.8v5.5H6.5zM10.2 6.8v4.9h2.6a2.45 2.45 0 0 0 0-4.9z',
    },
};
