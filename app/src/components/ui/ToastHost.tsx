import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Toast, ToastContext } from '../../providers/toasts';
import { createStyles } from '../../theme/theme';
import { FLOATING_SHADOW, RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { Text } from './Text';
import { PinnedText } from './textScale';
import { Touchable } from './Touchable';

const MESSAGE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 8_000;
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 64;

/** Shows the newest toast of `useToast`. */
export function ToastHost({ children }: PropsWithChildren): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const [toast, setToast] = useState<Toast | null>(null);

    useEffect(() => {
        if (!toast) {
            return undefined;
        }
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(
            () => setToast(null),
            toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
        );
        return () => clearTimeout(timer);
    }, [toast]);

    return (
        <ToastContext value={setToast}>
            {children}
            {toast && (
                <View
                    pointerEvents="box-none"
                    style={[styles.anchor, { bottom: insets.bottom + BOTTOM_OFFSET }]}
                >
                    <PinnedText>
                        <View role="alert" testID="toast" style={styles.toast}>
                            <Text color="onChrome" style={styles.message}>
                                {toast.message}
                            </Text>
                            {toast.action && (
                                <Touchable
                                    style={styles.action}
                                    onPress={() => {
                                        setToast(null);
                                        toast.action?.onPress();
                                    }}
                                >
                                    <Text variant="strong" color="activeOnChrome">
                                        {toast.action.label}
                                    </Text>
                                </Touchable>
                            )}
                        </View>
                    </PinnedText>
                </View>
            )}
        </ToastContext>
    );
}

const useStyles = createStyles((colors) => ({
    anchor: { position: 'absolute', left: 12, right: 12, alignItems: 'center' },
    toast: {
        width: '100%',
        maxWidth: 440,
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: RADIUS,
        backgroundColor: colors.chrome,
        boxShadow: FLOATING_SHADOW,
    },
    message: { flex: 1, paddingHorizontal: 16, paddingVertical: 14 },
    action: {
        minHeight: TOUCH_TARGET,
        maxWidth: '45%',
        paddingRight: 16,
        paddingLeft: 4,
        justifyContent: 'center',
    },
}));
