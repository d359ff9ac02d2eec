import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createStyles, useColors } from '../../theme/theme';
import { RADIUS, TYPOGRAPHY } from '../../theme/tokens';
import { Text } from './Text';
import { MAX_FONT_SCALE } from './textScale';

interface TextFieldProps extends TextInputProps {
    label: string;
    hint?: string;
    error?: string | null;
    ref?: Ref<TextInput>;
}

/** A multiline field with `maxLength` shows its character count. */
export function TextField({ label, hint, error, style, ...props }: TextFieldProps): ReactElement {
    const styles = useStyles();
    const colors = useColors();
    const [isFocused, setIsFocused] = useState(false);
    const { multiline, maxLength, value = '' } = props;
    return (
        <View style={styles.field}>
            <Text variant="captionStrong" color="heading">
                {label}
            </Text>
            <TextInput
                aria-label={label}
                placeholderTextColor={colors.secondaryText}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={[
                    styles.input,
                    multiline && styles.multiline,
                    isFocused && styles.focused,
                    !!error && styles.invalid,
                    style,
                ]}
                {...props}
            />
            <View style={styles.notes}>
                <Text
                    role={error ? 'alert' : undefined}
                    variant="caption"
                    color={error ? 'danger' : 'secondaryText'}
                    style={styles.note}
                >
                    {error ?? hint}
                </Text>
                {multiline && maxLength !== undefined && (
                    <Text
                        variant="caption"
                        color="secondaryText"
                    >{`${value.length} / ${maxLength}`}</Text>
                )}
            </View>
        </View>
    );
}

const useStyles = createStyles((colors) => ({
    field: { gap: 6 },
    input: {
        fontFamily: TYPOGRAPHY.body.fontFamily,
        fontSize: TYPOGRAPHY.body.fontSize,
        color: colors.text,
        backgroundColor: colors.card,
        minHeight: 52,
        paddingHorizontal: 14,
        paddingVertical: 12,
        borderRadius: RADIUS,
        borderWidth: 1.5,
        borderColor: colors.border,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
    multiline: { minHeight: 132, textAlignVertical: 'top' },
    focused: { borderColor: colors.positiveFill },
    invalid: { borderColor: colors.danger },
    notes: { flexDirection: 'row', gap: 12 },
    note: { flex: 1 },
}));
