const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 640, insets: { top: 20, bottom: 0 } };
const DESKTOP = { width: 1280, height: 800, insets: { top: 0, bottom: 0 } };

export interface Variant {
    language: 'en' | 'fi' | 'sv';
    appearance: 'light' | 'dark';
    fontScale: number;
    width: number;
    height: number;
    insets: { top: number; bottom: number };
}

/** Each language in both themes and at both widths. */
const PHONE_VARIANTS: Variant[] = [
    { language: 'en', appearance: 'light', fontScale: 1, ...LARGE_PHONE },
    { language: 'fi', appearance: 'dark', fontScale: 1, ...LARGE_PHONE },
    { language: 'sv', appearance: 'dark', fontScale: 1, ...LARGE_PHONE },
    { language: 'en', appearance: 'dark', fontScale: 1, ...SMALL_PHONE },
    { language: 'fi', appearance: 'light', fontScale: 1, ...SMALL_PHONE },
    { language: 'sv', appearance: 'light', fontScale: 1, ...SMALL_PHONE },
];

export const APP_VARIANTS: Variant[] = [
    ...PHONE_VARIANTS,
    { language: 'sv', appearance: 'light', fontScale: 2, ...SMALL_PHONE },
    { language: 'fi', appearance: 'light', fontScale: 2, ...LARGE_PHONE },
];

export const WEB_VARIANTS: Variant[] = [
    ...PHONE_VARIANTS,
    { language: 'en', appearance: 'light', fontScale: 1, ...DESKTOP },
];

export function getVariantName({ language, appearance, width, fontScale }: Variant): string {
    return `${language}-${appearance}-${width}pt-${fontScale * 100}`;
}
