import { LIGHT_COLORS } from './colors';

const WINDOW_COLOR = '#FBC56D';

/** Returns the logo as SVG elements in a square of 100: a trail that leads to a lit hut. */
export function drawLogo(singleColor?: string): string {
    const hutColor = singleColor ?? LIGHT_COLORS.onChrome;
    const trailColor = singleColor ?? LIGHT_COLORS.activeOnChrome;
    return (
        `<path d="M50 17 76 40H69V58H55.5V42h-11V58H31V40H24z" fill="${hutColor}" stroke="${hutColor}" stroke-width="2.5" stroke-linejoin="round"/>` +
        `<path d="M60 21h5v10h-5z" fill="${hutColor}" stroke="${hutColor}" stroke-width="2" stroke-linejoin="round"/>` +
        (singleColor ? '' : `<path d="M45.7 43.2h8.6v16h-8.6z" fill="${WINDOW_COLOR}"/>`) +
        `<path d="M46 63h7c1 2.5 11 3 11 9 0 7-13 7-15 13H29c2-10 23-9 23-13.5 0-2.5-7-3.5-6-8.5z" fill="${trailColor}"/>`
    );
}
