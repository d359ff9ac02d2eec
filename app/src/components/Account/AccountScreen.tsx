import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useObservable, useServices } from '../../providers/services';
import { useCurrentUser } from '../../providers/session';
import { OutboxRow } from '../Outbox/OutboxRow';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ExpiredSessionNotice } from './ExpiredSessionNotice';
import { PreferencesCard } from './PreferencesCard';
import { ProfileCard } from './ProfileCard';
import { SessionRows } from './SessionRows';
import { SignedOutState } from './SignedOutState';
import { useRequireAccount } from './useRequireAccount';

export function AccountScreen(): ReactElement {
    const { t } = useTranslation(['account', 'common', 'content']);
    const navigation = useNavigation();
    const requireAccount = useRequireAccount();
    const user = useCurrentUser();
    const queuedItems = useObservable(useServices().outbox.items);
    const chevron = <Icon name="chevron-right" color="secondaryText" />;
    return (
        <Screen title={t('common:tabs.account')} isTab>
            {user ? (
                <ProfileCard user={user} />
            ) : (
                <Card style={styles.rows}>
                    <SignedOutState reason="account" />
                </Card>
            )}
            <ExpiredSessionNotice />
            {queuedItems.length > 0 && (
                <Card>
                    <Text role="heading" variant="strong">
                        {t('content:outbox.title')}
                    </Text>
                    {queuedItems.map((item) => (
                        <OutboxRow key={item.id} item={item} hasPlaceName />
                    ))}
                </Card>
            )}
            <PreferencesCard />
            <Card style={styles.rows}>
                <ListRow
                    icon="access-point"
                    title={t('shareLocation')}
                    trailing={chevron}
                    onPress={() =>
                        requireAccount('sharing', () => navigation.navigate('ShareLocation'))
                    }
                />
                <Divider />
                <ListRow
                    icon="map-marker-plus-outline"
                    title={t('reportMissing')}
                    trailing={chevron}
                    onPress={() => navigation.navigate('Report')}
                />
                <Divider />
                <ListRow
                    icon="information-outline"
                    title={t('credits.title')}
                    trailing={chevron}
                    onPress={() => navigation.navigate('Credits')}
                />
            </Card>
            {user && (
                <Card style={styles.rows}>
                    <SessionRows />
                </Card>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({ rows: { paddingVertical: 4, gap: 2 } });
