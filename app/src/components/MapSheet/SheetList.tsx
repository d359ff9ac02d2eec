import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useHasSidePanel } from './useSheetLayout';

/** A virtualised list in a `MapSheet`. */
export function SheetList<Item>(props: FlashListProps<Item>): ReactElement {
    const renderScrollComponent = useBottomSheetScrollableCreator();
    // The sheet has no height until it is measured, and an unbounded list mounts every row.
    const maxHeight = useWindowDimensions().height;
    return useHasSidePanel() ? (
        <FlashList {...props} />
    ) : (
        <FlashList {...props} style={{ maxHeight }} renderScrollComponent={renderScrollComponent} />
    );
}
