import { type ColorName, DARK_COLORS, LIGHT_COLORS } from './colors';

const TEXT_COLORS: ColorName[] = [
    'text',
    'secondaryText',
    'heading',
    'positive',
    'warning',
    'danger',
];
const TEXT_ON_BACKGROUND: [ColorName, ColorName][] = [
    ...TEXT_COLORS.flatMap((text) =>
        (['page', 'card', 'fill'] as const).map((background): [ColorName, ColorName] => [
            text,
            background,
        ]),
    ),
    ['onChrome', 'chrome'],
    ['activeOnChrome', 'chrome'],
    ['onPrimary', 'primary'],
    ['onDanger', 'dangerFill'],
    ['positive', 'positiveSurface'],
    ['secondaryText', 'positiveSurface'],
    ['warning', 'warningSurface'],
    ['danger', 'dangerSurface'],
];

/** The relative luminance of WCAG 2. */
function getLuminance(color: string) {
    const [red, green, blue] = [1, 3, 5].map((start) => {
        const channel = parseInt(color.slice(start, start + 2), 16) / 255;
        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each([
    ['light', LIGHT_COLORS],
    ['dark', DARK_COLORS],
])('text in the %s theme has a contrast of 4.5', (_name, colors) => {
    const weakPairs = TEXT_ON_BACKGROUND.filter((pair) => {
        const luminances = pair.map((name) => getLuminance(colors[name]) + 0.05);
        return Math.max(...luminances) / Math.min(...luminances) < 4.5;
    });

    expect(weakPairs).toEqual([]);
});
