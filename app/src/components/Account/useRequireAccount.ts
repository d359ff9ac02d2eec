import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useServices } from '../../providers/services';
import type { SignInReason } from './signInReasons';

export type RequireAccount = (reason: SignInReason, action: () => void) => void;

/**
 * Returns a function that runs `action` at once for a signed-in user. For a guest it opens
 * Sign-in, and runs `action` when this screen is back, if the guest signed in.
 */
export function useRequireAccount(): RequireAccount {
    const { session, network } = useServices();
    const navigation = useNavigation();
    const pendingAction = useRef<(() => void) | null>(null);

    useFocusEffect(
        useCallback(() => {
            const action = pendingAction.current;
            pendingAction.current = null;
            if (session.user.getValue() && !session.isExpired.getValue()) {
                action?.();
            }
        }, [session]),
    );

    return (reason, action) => {
        const isGuest = session.user.getValue() === null;
        // Without a network an expired session cannot be renewed, and what works offline must.
        const isRenewable = session.isExpired.getValue() && network.getValue().isOnline;
        if (isGuest || isRenewable) {
            pendingAction.current = action;
            navigation.navigate('SignIn', { reason: isGuest ? reason : 'expired' });
        } else {
            action();
        }
    };
}
