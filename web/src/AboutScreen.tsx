import { useNavigation } from '@react-navigation/native';
import { PreferencesCard } from '@tuvalle/app/src/components/Account/PreferencesCard';
import { Card } from '@tuvalle/app/src/components/ui/Card';
import { Icon } from '@tuvalle/app/src/components/ui/Icon';
import { ListRow } from '@tuvalle/app/src/components/ui/ListRow';
import { Screen } from '@tuvalle/app/src/components/ui/Screen';
import { SectionTitle } from '@tuvalle/app/src/components/ui/SectionTitle';
import { Text } from '@tuvalle/app/src/components/ui/Text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhoneFeatureList } from './PhoneFeatureList';

export function AboutScreen(): ReactElement {
    const { t } = useTranslation(['web', 'account']);
    const navigation = useNavigation();
    const chevron = <Icon name="chevron-right" color="secondaryText" />;
    return (
        <Screen title={t('title')} isTab>
            <Text color="secondaryText">{t('tagline')}</Text>
            <Card>
                <SectionTitle>{t('appTitle')}</SectionTitle>
                <PhoneFeatureList />
            </Card>
            <PreferencesCard />
            <Card>
                <ListRow
                    icon="map-marker-plus-outline"
                    title={t('account:reportMissing')}
                    trailing={chevron}
                    onPress={() => navigation.navigate('Report')}
                />
                <ListRow
                    icon="information-outline"
                    title={t('account:credits.title')}
                    trailing={chevron}
                    onPress={() => navigation.navigate('Credits')}
                />
            </Card>
        </Screen>
    );
}
