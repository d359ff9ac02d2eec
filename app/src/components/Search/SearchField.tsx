import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { createStyles, useColors } from '../../theme/theme';
import { PAGE_MARGIN, RADIUS, TYPOGRAPHY } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { MAX_PINNED_FONT_SCALE } from '../ui/textScale';

/** The server's limit. */
const MAX_TEXT_LENGTH = 300;

interface SearchFieldProps {
    value: string;
    onChangeText: (text: string) => void;
    onSubmit: () => void;
}

export function SearchField({ value, onChangeText, onSubmit }: SearchFieldProps): ReactElement {
    const styles = useStyles();
    const colors = useColors();
    const { t } = useTranslation('search');
    const navigation = useNavigation();
    const input = useRef<TextInput>(null);
    const [isFocused, setIsFocused] = useState(false);

    // Opening the tab starts typing, unless the keyboard would cover earlier results.
    const isEmpty = value === '';
    useEffect(
        () => (isEmpty ? navigation.addListener('focus', () => input.current?.focus()) : undefined),
        [navigation, isEmpty],
    );

    function clearText(): void {
        onChangeText('');
        input.current?.focus();
    }

    return (
        <View style={[styles.field, isFocused && styles.focused]}>
            <Icon name="magnify" color="secondaryText" />
            <TextInput
                ref={input}
                role="searchbox"
                aria-label={t('fieldLabel')}
                placeholder={t('placeholder')}
                placeholderTextColor={colors.secondaryText}
                value={value}
                maxLength={MAX_TEXT_LENGTH}
                maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
                autoFocus
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
                onChangeText={onChangeText}
                onSubmitEditing={onSubmit}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={styles.input}
            />
            {!isEmpty && (
                <IconButton icon="close-circle" label={t('clearText')} onPress={clearText} />
            )}
        </View>
    );
}

const useStyles = createStyles((colors) => ({
    field: {
        marginHorizontal: PAGE_MARGIN,
        marginBottom: 4,
        paddingLeft: 12,
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: RADIUS,
        borderWidth: 1.5,
        borderColor: colors.card,
        backgroundColor: colors.card,
    },
    focused: { borderColor: colors.positiveFill },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 50,
        paddingLeft: 10,
        fontFamily: TYPOGRAPHY.body.fontFamily,
        fontSize: TYPOGRAPHY.body.fontSize,
        color: colors.text,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
}));
