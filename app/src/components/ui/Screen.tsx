import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../../theme/theme';
import { MAX_CONTENT_WIDTH, PAGE_MARGIN, TOUCH_TARGET } from '../../theme/tokens';
import { BackButton } from './BackButton';
import { Text } from './Text';
import { PinnedText, useIsTextLarge } from './textScale';

interface ScreenProps extends PropsWithChildren {
    title: string;
    /** A tab has a large title, no back button, and the tab bar under it. */
    isTab?: boolean;
    headerAction?: ReactNode;
    /** Stays above the keyboard and the home bar. */
    footer?: ReactNode;
    /** False when `children` is a list that scrolls and pads itself. */
    isScrollable?: boolean;
    scrollRef?: Ref<ScrollView>;
}

export function Screen({
    title,
    isTab,
    headerAction,
    footer,
    isScrollable = true,
    scrollRef,
    children,
}: ScreenProps): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const isTextLarge = useIsTextLarge();
    const paddingBottom = isTab ? 0 : insets.bottom;
    return (
        <KeyboardAvoidingView behavior="padding" style={styles.page}>
            <View style={[styles.column, { paddingTop: insets.top, paddingBottom }]}>
                <PinnedText>
                    <View style={[styles.header, isTab && styles.tabHeader]}>
                        {!isTab && <BackButton />}
                        <Text
                            role="heading"
                            variant={isTab && !isTextLarge ? 'display' : 'title'}
                            style={styles.fill}
                        >
                            {title}
                        </Text>
                        {headerAction}
                    </View>
                </PinnedText>
                {isScrollable ? (
                    <ScrollView
                        ref={scrollRef}
                        contentContainerStyle={styles.content}
                        keyboardShouldPersistTaps="handled"
                    >
                        {children}
                    </ScrollView>
                ) : (
                    <View style={styles.fill}>{children}</View>
                )}
                {footer ? (
                    <PinnedText>
                        <View style={styles.footer}>{footer}</View>
                    </PinnedText>
                ) : null}
            </View>
        </KeyboardAvoidingView>
    );
}

const useStyles = createStyles((colors) => ({
    page: { flex: 1, backgroundColor: colors.page },
    column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
    header: {
        minHeight: TOUCH_TARGET + 16,
        padding: 8,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
    },
    tabHeader: { paddingLeft: PAGE_MARGIN, paddingTop: 20 },
    fill: { flex: 1 },
    content: {
        flexGrow: 1,
        paddingHorizontal: PAGE_MARGIN,
        paddingTop: 4,
        paddingBottom: PAGE_MARGIN,
        gap: 12,
    },
    footer: { paddingHorizontal: PAGE_MARGIN, paddingVertical: 12, gap: 8 },
}));
