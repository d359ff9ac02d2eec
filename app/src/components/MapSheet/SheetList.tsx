import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { useHasSidePanel } from './useSheetLayout';

/** A virtualised list in a `MapSheet`. */
export function SheetList<Item>(props: FlashListProps<Item>): ReactElement {
    const renderScrollComponent = useBottomSheetScrollableCreator();
    return useHasSidePanel() ? (
        <FlashList {...props} />
    ) : (
        <FlashList {...props} renderScrollComponent={renderScrollComponent} />
    );
}
