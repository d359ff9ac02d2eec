/**
 * A phone's text size setting. React Native for Web has none: it reports a font scale of 1 and
 * drops the props that limit scaling, so this reads them from React's tree and scales with CSS.
 */
import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
    return: Fiber | null;
    stateNode: unknown;
    memoizedProps: TextProps | null;
}

const TEXT_SELECTOR = '[dir="auto"]';
const SCALED_STYLE = `.scaled-text {
    font-size: var(--scaled-font-size) !important;
    line-height: var(--scaled-line-height) !important;
}`;

/** Returns the limit that the components between `element` and its parent element set. */
function getMaxFontScale(element: HTMLElement): number {
    const [, ownFiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))!;
    let fiber: Fiber | null = ownFiber.return;
    while (fiber && fiber.stateNode !== element.parentElement) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        const maxFontScale = allowFontScaling === false ? 1 : maxFontSizeMultiplier;
        if (maxFontScale) {
            return maxFontScale;
        }
        fiber = fiber.return;
    }
    return Infinity;
}

function scaleText(element: HTMLElement, fontScale: number): void {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.setProperty('--scaled-font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty('--scaled-line-height', `calc(${lineHeight} * ${scale})`);
    element.classList.add('scaled-text');
}

/** Returns the function that sets the scale. Call this before the app first renders. */
export function createFontScaleStandIn(): (fontScale: number) => Promise<void> {
    let currentScale = 1;
    const observer = new MutationObserver(scaleNewText);

    function scaleNewText(): void {
        document
            .querySelectorAll<HTMLElement>(`${TEXT_SELECTOR}:not(.scaled-text)`)
            .forEach((element) => scaleText(element, currentScale));
    }

    document.head.appendChild(document.createElement('style')).textContent = SCALED_STYLE;
    // This listener is the first, so those of the app receive the changed scale.
    Dimensions.addEventListener('change', ({ window }) => (window.fontScale = currentScale));

    return async (fontScale) => {
        currentScale = fontScale;
        observer.disconnect();
        document
            .querySelectorAll('.scaled-text')
            .forEach((element) => element.classList.remove('scaled-text'));
        visualViewport?.dispatchEvent(new Event('resize'));
        // The app first chooses its text sizes for the new scale.
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
        if (fontScale !== 1) {
            scaleNewText();
            observer.observe(document.body, {
                subtree: true,
                childList: true,
                attributeFilter: ['class'],
            });
        }
    };
}
