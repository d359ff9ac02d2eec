import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useObservable, useServices } from '../../providers/services';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Renders nothing while the session is valid. */
export function ExpiredSessionNotice(): ReactElement | null {
    const { t } = useTranslation('account');
    const navigation = useNavigation();
    const isExpired = useObservable(useServices().session.isExpired);
    return isExpired ? (
        <Notice
            tone="warning"
            icon="account-clock"
            title={t('reasons.expired.title')}
            message={t('reasons.expired.message')}
        >
            <Button
                label={t('signIn')}
                style={styles.button}
                onPress={() => navigation.navigate('SignIn', { reason: 'expired' })}
            />
        </Notice>
    ) : null;
}

const styles = StyleSheet.create({ button: { marginTop: 8, alignSelf: 'flex-start' } });
