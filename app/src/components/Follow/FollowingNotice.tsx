import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isOffRoute } from '../../domain/route/followState';
import { useObservable, useServices } from '../../providers/services';
import { StatusPill } from '../ui/StatusPill';

export function FollowingNotice(): ReactElement | null {
    const { t } = useTranslation('follow');
    const navigation = useNavigation();
    const session = useObservable(useServices().following.session);
    if (!session) {
        return null;
    }
    const isOff = isOffRoute(session.state);
    return (
        <StatusPill
            icon={isOff ? 'alert' : 'navigation-variant'}
            label={isOff ? t('offRoute') : t('notice', { name: session.route.detail.name })}
            onPress={() => navigation.navigate('Follow')}
        />
    );
}
