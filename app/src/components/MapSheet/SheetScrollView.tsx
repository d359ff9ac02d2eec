import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PAGE_MARGIN } from '../../theme/tokens';
import { useHasSidePanel } from './useSheetLayout';

interface SheetScrollViewProps extends PropsWithChildren {
    /** The height of whatever covers the bottom of the sheet: a footer or the home bar. */
    bottomInset?: number;
}

/** The scrolling content of a `MapSheet`. */
export function SheetScrollView({ bottomInset = 0, children }: SheetScrollViewProps): ReactElement {
    const Container = useHasSidePanel() ? ScrollView : BottomSheetScrollView;
    return (
        <Container keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: PAGE_MARGIN + bottomInset }]}>
                {children}
            </View>
        </Container>
    );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: PAGE_MARGIN, gap: 12 } });
