import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SIGN_IN_REASON_ICONS, type SignInReason } from './signInReasons';

/** What a guest sees in place of a feature that needs an account. */
export function SignedOutState({ reason }: { reason: SignInReason }): ReactElement {
    const navigation = useNavigation();
    const { t } = useTranslation('account');
    return (
        <EmptyState
            icon={SIGN_IN_REASON_ICONS[reason]}
            title={t(`reasons.${reason}.title`)}
            message={t(`reasons.${reason}.message`)}
        >
            <Button label={t('signIn')} onPress={() => navigation.navigate('SignIn', { reason })} />
        </EmptyState>
    );
}
