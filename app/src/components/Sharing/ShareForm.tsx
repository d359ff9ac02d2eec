import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ShareDuration } from '../../services/sharing/sharingServices';
import { ChoiceChips } from '../ui/ChoiceChips';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { IllustratedCard } from './IllustratedCard';

const DURATIONS: ShareDuration[] = [1, 4, 12, 24, null];
const MAX_LABEL_LENGTH = 60;

export interface ShareDraft {
    durationHours: ShareDuration;
    label: string;
}

interface ShareFormProps {
    draft: ShareDraft;
    onChange: (draft: ShareDraft) => void;
}

export function ShareForm({ draft, onChange }: ShareFormProps): ReactElement {
    const { t } = useTranslation('sharing');
    return (
        <>
            <IllustratedCard title={t('intro.title')} message={t('intro.message')} />
            <View style={styles.duration}>
                <Text variant="captionStrong" color="heading">
                    {t('duration')}
                </Text>
                <ChoiceChips
                    label={t('duration')}
                    options={DURATIONS.map((hours) => ({
                        value: hours,
                        label: hours === null ? t('untilStopped') : t('hours', { hours }),
                    }))}
                    value={draft.durationHours}
                    onChange={(durationHours) => onChange({ ...draft, durationHours })}
                />
            </View>
            <TextField
                label={t('label')}
                placeholder={t('labelPlaceholder')}
                hint={t('labelHint')}
                maxLength={MAX_LABEL_LENGTH}
                returnKeyType="done"
                value={draft.label}
                onChangeText={(label) => onChange({ ...draft, label })}
            />
        </>
    );
}

const styles = StyleSheet.create({
    duration: { marginTop: 4, gap: 2 },
});
