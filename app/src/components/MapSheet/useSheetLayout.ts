import { useWindowDimensions } from 'react-native';

import type { MapInsets } from '../../domain/camera';

export const SIDE_PANEL_WIDTH = 400;
const MIN_WIDE_WINDOW_WIDTH = 840;

/** On a wide window a sheet is a panel on the left. */
export function useHasSidePanel(): boolean {
    return useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
}

/** Returns what controls of height `top` and a sheet of `sheetHeight` cover of the map. */
export function useMapInsets(top: number, sheetHeight: number): MapInsets {
    return useHasSidePanel()
        ? { top, bottom: 0, left: SIDE_PANEL_WIDTH }
        : { top, bottom: sheetHeight, left: 0 };
}
