import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGuestServices } from '../../providers/services';
import { useAppSelector } from '../../store/hooks';
import { updatePreferences } from '../../store/preferences';
import { Card } from '../ui/Card';
import { ChoiceChips } from '../ui/ChoiceChips';
import { Text } from '../ui/Text';

// Each language is named in itself, so that a user can find it from any other.
const LANGUAGE_OPTIONS = [
    { value: 'fi', label: 'Suomi' },
    { value: 'sv', label: 'Svenska' },
    { value: 'en', label: 'English' },
] as const;
const APPEARANCES = ['system', 'light', 'dark'] as const;

/** The language and the appearance. It needs no account. */
export function PreferencesCard(): ReactElement {
    const { store, getLanguage } = useGuestServices();
    const { t } = useTranslation('account');
    const language = useAppSelector(getLanguage);
    const appearance = useAppSelector((state) => state.preferences.appearance);
    return (
        <Card style={styles.card}>
            <Text variant="strong">{t('language')}</Text>
            <ChoiceChips
                label={t('language')}
                surface="card"
                options={LANGUAGE_OPTIONS}
                value={language}
                onChange={(value) => store.dispatch(updatePreferences({ language: value }))}
            />
            <Text variant="strong" style={styles.laterLabel}>
                {t('appearance.title')}
            </Text>
            <ChoiceChips
                label={t('appearance.title')}
                surface="card"
                options={APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
                value={appearance}
                onChange={(value) => store.dispatch(updatePreferences({ appearance: value }))}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 4, paddingBottom: 12 },
    laterLabel: { marginTop: 8 },
});
