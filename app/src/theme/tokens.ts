import type { TextStyle } from 'react-native';

export const PAGE_MARGIN = 20;
export const RADIUS = 12;
/** The smallest side of anything that can be tapped, sized for gloves. */
export const TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 640;
export const FLOATING_SHADOW = '0 2px 8px rgba(13, 14, 14, 0.22)';

export const FONTS = { regular: 'DMSans-Regular', medium: 'DMSans-Medium', bold: 'DMSans-Bold' };

/** Map labels use the base map's own font, which its offline packs include. */
export const MAP_FONT = ['DIN Pro Bold', 'Arial Unicode MS Bold'];

export const TYPOGRAPHY = {
    display: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 40 },
    title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30 },
    heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
    strong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
    label: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
    body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
    captionStrong: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
    caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;
