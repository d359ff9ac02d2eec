import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ShareDuration } from '../../services/sharing/sharingServices';
import { Card } from '../ui/Card';
import { ChoiceChips } from '../ui/ChoiceChips';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { ShareIllustration } from './ShareIllustration';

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
            <Card style={styles.intro}>
                <ShareIllustration />
                <View style={styles.introTexts}>
                    <Text role="heading" variant="heading">
                        {t('intro.title')}
                    </Text>
                    <Text color="secondaryText">{t('intro.message')}</Text>
                </View>
            </Card>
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
    intro: { padding: 0, gap: 0, overflow: 'hidden' },
    introTexts: { padding: 16, gap: 4 },
    duration: { marginTop: 4, gap: 2 },
});
