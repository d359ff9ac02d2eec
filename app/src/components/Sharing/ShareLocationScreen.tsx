import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../providers/session';
import { SignedOutState } from '../Account/SignedOutState';
import { Screen } from '../ui/Screen';
import { ShareManager } from './ShareManager';

export function ShareLocationScreen(): ReactElement {
    const { t } = useTranslation('sharing');
    const user = useCurrentUser();
    return user ? (
        <ShareManager key={user.uid} uid={user.uid} />
    ) : (
        <Screen title={t('title')}>
            <SignedOutState reason="sharing" />
        </Screen>
    );
}
