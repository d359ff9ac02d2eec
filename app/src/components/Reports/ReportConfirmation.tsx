import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function ReportConfirmation({ outcome }: { outcome: 'sent' | 'queued' }): ReactElement {
    const { t } = useTranslation('reports');
    const navigation = useNavigation();
    return (
        <Screen
            title={t('thanks')}
            footer={<Button label={t('done')} onPress={navigation.goBack} />}
        >
            <EmptyState
                icon={outcome === 'sent' ? 'check-bold' : 'clock-outline'}
                title={t(`${outcome}.title`)}
                message={t(`${outcome}.message`)}
            />
        </Screen>
    );
}
