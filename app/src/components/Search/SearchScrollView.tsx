import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PAGE_MARGIN } from '../../theme/tokens';

/** The area under the search field. Its rows can be tapped while the keyboard is open. */
export function SearchScrollView({ children }: PropsWithChildren): ReactElement {
    return (
        <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, padding: PAGE_MARGIN, paddingTop: 4, gap: 8 },
});
