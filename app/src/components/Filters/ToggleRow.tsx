import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/theme';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface ToggleRowProps {
    icon: IconName;
    title: string;
    subtitle?: string;
    isOn: boolean;
    onToggle: () => void;
}

/** The whole row is the switch, so that it can be hit with gloves on. */
export function ToggleRow({ isOn, onToggle, ...props }: ToggleRowProps): ReactElement {
    const styles = useStyles();
    return (
        <ListRow
            role="switch"
            aria-checked={isOn}
            onPress={onToggle}
            trailing={
                <View style={[styles.track, isOn && styles.activeTrack]}>
                    <View style={styles.thumb} />
                </View>
            }
            {...props}
        />
    );
}

const useStyles = createStyles((colors) => ({
    track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.outline },
    activeTrack: { alignItems: 'flex-end', backgroundColor: colors.positiveFill },
    thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.onChrome },
}));
