import BottomSheet from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, useColors } from '../../theme/theme';
import { FLOATING_SHADOW } from '../../theme/tokens';
import { SIDE_PANEL_WIDTH, useHasSidePanel } from './useSheetLayout';

export const SHEET_HANDLE_HEIGHT = 20;

interface MapSheetProps extends PropsWithChildren {
    /** Null while the sheet is a side panel. */
    ref?: Ref<BottomSheet>;
    /** Heights from the lowest up, in points or as percentages of the space under the status bar. */
    snapPoints: (number | `${number}%`)[];
    initialIndex?: number;
    surface?: 'card' | 'page';
    onIndexChange?: (index: number) => void;
    /** Lets the user drag the sheet away. */
    onClose?: () => void;
}

/** A bottom sheet over the map, or a side panel on a wide window. */
export function MapSheet({
    ref,
    snapPoints,
    initialIndex = 0,
    surface = 'card',
    onIndexChange,
    onClose,
    children,
}: MapSheetProps): ReactElement {
    const styles = useStyles();
    const backgroundColor = useColors()[surface];
    const insets = useSafeAreaInsets();

    if (useHasSidePanel()) {
        return (
            <View
                style={[
                    styles.panel,
                    { backgroundColor, paddingTop: insets.top + SHEET_HANDLE_HEIGHT },
                ]}
            >
                {children}
            </View>
        );
    }
    return (
        <BottomSheet
            ref={ref}
            index={initialIndex}
            snapPoints={snapPoints}
            topInset={insets.top}
            enableDynamicSizing={false}
            enablePanDownToClose={onClose !== undefined}
            onChange={onIndexChange}
            onClose={onClose}
            // By default the sheet is one accessibility element, which hides its content on iOS.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            handleComponent={SheetHandle}
            backgroundComponent={surface === 'card' ? CardBackground : PageBackground}
        >
            {children}
        </BottomSheet>
    );
}

function SheetHandle(): ReactElement {
    const styles = useStyles();
    return (
        <View testID="sheet-handle" style={styles.handle}>
            <View style={styles.indicator} />
        </View>
    );
}

function CardBackground(): ReactElement {
    return (
        <View
            pointerEvents="none"
            style={[useStyles().background, { backgroundColor: useColors().card }]}
        />
    );
}

function PageBackground(): ReactElement {
    return (
        <View
            pointerEvents="none"
            style={[useStyles().background, { backgroundColor: useColors().page }]}
        />
    );
}

const useStyles = createStyles((colors) => ({
    panel: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        left: 0,
        width: SIDE_PANEL_WIDTH,
        boxShadow: FLOATING_SHADOW,
    },
    background: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        left: 0,
        right: 0,
        borderTopLeftRadius: 20,
        borderTopRightRadius: 20,
        boxShadow: FLOATING_SHADOW,
    },
    handle: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
    indicator: {
        width: 40,
        height: 4,
        borderRadius: 2,
        opacity: 0.5,
        backgroundColor: colors.outline,
    },
}));
