import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../../theme/theme';
import { PAGE_MARGIN } from '../../theme/tokens';
import { Text } from './Text';
import { MAX_FONT_SCALE, MaxFontScaleContext } from './textScale';

interface DialogProps extends PropsWithChildren {
    title: string;
    onDismiss: () => void;
    isVisible?: boolean;
    /** iOS only: fires when the dialog has left the screen after `isVisible` turned false. */
    onHidden?: () => void;
}

/** A modal card within thumb reach. Mount it to show it. */
export function Dialog({
    title,
    onDismiss,
    isVisible = true,
    onHidden,
    children,
}: DialogProps): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return (
        <Modal
            visible={isVisible}
            onDismiss={onHidden}
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            aria-label={title}
            onRequestClose={onDismiss}
        >
            <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
                <Pressable
                    aria-hidden
                    tabIndex={-1}
                    onPress={onDismiss}
                    style={StyleSheet.absoluteFill}
                />
                <View
                    style={[
                        styles.card,
                        { marginTop: insets.top + 12, marginBottom: insets.bottom + 12 },
                    ]}
                >
                    {/* A pinned control can open a dialog, whose content scrolls. */}
                    <MaxFontScaleContext value={MAX_FONT_SCALE}>
                        <ScrollView
                            contentContainerStyle={styles.content}
                            keyboardShouldPersistTaps="handled"
                        >
                            <Text role="heading" variant="heading">
                                {title}
                            </Text>
                            {children}
                        </ScrollView>
                    </MaxFontScaleContext>
                </View>
            </KeyboardAvoidingView>
        </Modal>
    );
}

const useStyles = createStyles((colors) => ({
    scrim: {
        flex: 1,
        paddingHorizontal: 12,
        justifyContent: 'flex-end',
        alignItems: 'center',
        backgroundColor: colors.scrim,
    },
    card: {
        width: '100%',
        maxWidth: 440,
        flexShrink: 1,
        borderRadius: 20,
        backgroundColor: colors.card,
    },
    content: { padding: PAGE_MARGIN, gap: 12 },
}));
