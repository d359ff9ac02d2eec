import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { isOffRoute } from '../../domain/route/followState';
import { useServices } from '../../providers/services';
import { useToast } from '../../providers/toasts';
import { useLowBatteryHint } from '../Battery/useLowBatteryHint';

/** Reopens Follow route at launch, and says why the phone vibrated when another screen is open. */
export function useFollowEffects(): void {
    const { t } = useTranslation('follow');
    const navigation = useNavigation();
    const { following } = useServices();
    const showToast = useToast();
    useLowBatteryHint();

    const openFollowScreen = useEffectEvent(() =>
        navigation.navigate('Follow', undefined, { pop: true }),
    );
    const warnOutsideFollowScreen = useEffectEvent(() => {
        if (navigation.getState()?.routes.at(-1)?.name !== 'Follow') {
            showToast({
                message: t('offRoute'),
                action: { label: t('show'), onPress: () => openFollowScreen() },
            });
        }
    });

    useEffect(() => {
        void following.restored.then(() => following.session.getValue() && openFollowScreen());
        let wasOffRoute = true;
        return following.session.subscribe((session) => {
            const isNowOffRoute = isOffRoute(session?.state ?? null);
            if (isNowOffRoute && !wasOffRoute) {
                warnOutsideFollowScreen();
            }
            wasOffRoute = isNowOffRoute;
        });
    }, [following]);
}
