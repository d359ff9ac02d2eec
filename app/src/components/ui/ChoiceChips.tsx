import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from './Chip';

interface ChoiceChipsProps<Value> {
    label: string;
    options: readonly { value: Value; label: string }[];
    value: Value;
    onChange: (value: Value) => void;
    surface?: 'page' | 'card';
}

/** One choice among a few, as chips that wrap. */
export function ChoiceChips<Value>({
    label,
    options,
    value,
    onChange,
    surface,
}: ChoiceChipsProps<Value>): ReactElement {
    return (
        <View role="radiogroup" aria-label={label} style={styles.group}>
            {options.map((option) => (
                <Chip
                    key={option.label}
                    role="radio"
                    aria-checked={option.value === value}
                    isSelected={option.value === value}
                    label={option.label}
                    surface={surface}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
