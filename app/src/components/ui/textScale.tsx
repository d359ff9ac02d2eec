import {
    createContext,
    type PropsWithChildren,
    type ReactElement,
    type ReactNode,
    use,
} from 'react';
import { useWindowDimensions } from 'react-native';

export const MAX_FONT_SCALE = 2;
export const MAX_PINNED_FONT_SCALE = 1.3;
/** The unscaled width under which a row has no room for a picture. */
const MIN_UNSCALED_WIDTH = 260;

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the text size of what does not scroll, so that the map or the page keeps its room. */
export function PinnedText({ children }: PropsWithChildren): ReactElement {
    return <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

/** The window's width divided by the text's scale: how much text fits on a line. */
export function useUnscaledWidth(): number {
    const { width, fontScale } = useWindowDimensions();
    return width / Math.min(fontScale, use(MaxFontScaleContext));
}

/** True when the text is so large for the window that long words need a row's whole width. */
export function useIsTextLarge(): boolean {
    return useUnscaledWidth() < MIN_UNSCALED_WIDTH;
}

/** An icon or a picture that gives its room to large text. */
export function Decoration({ children }: PropsWithChildren): ReactNode {
    return useIsTextLarge() ? null : children;
}
