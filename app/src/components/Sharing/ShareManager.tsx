import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../providers/formatters';
import { useIsOnline, useObservable, useServices } from '../../providers/services';
import { useAppSelector } from '../../store/hooks';
import { useRequireAccount } from '../Account/useRequireAccount';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { IllustratedCard } from './IllustratedCard';
import { ShareCard } from './ShareCard';
import { type ShareDraft, ShareForm } from './ShareForm';
import { SharingProblem } from './SharingProblem';
import { useShares } from './useShares';
import { useSharingPermission } from './useSharingPermission';

const DEFAULT_DRAFT: ShareDraft = { durationHours: 4, label: '' };

/** Shows the user's links, or the form while there are none or a new one is being drafted. */
export function ShareManager({ uid }: { uid: string }): ReactElement {
    const { t } = useTranslation(['sharing', 'common', 'account']);
    const { formatError } = useFormatters();
    const navigation = useNavigation();
    const { sharing, session, tracker, playHaptic } = useServices();
    const hasTaskFailed = useObservable(tracker.hasFailed);
    const isSessionExpired = useObservable(session.isExpired);
    const { shares, now } = useShares();
    const { permission, requestPermission } = useSharingPermission();
    const requireAccount = useRequireAccount();
    const isOnline = useIsOnline();
    const isBatteryMode = useAppSelector((state) => state.preferences.isBatteryMode);
    const [draft, setDraft] = useState<ShareDraft | null>(null);
    useDiscardGuard(!!draft?.label);

    useQuery({
        queryKey: ['shares', uid],
        queryFn: () => sharing.refreshShares().then(() => null),
        enabled: isOnline && !isSessionExpired,
        staleTime: 0,
        meta: { isSilent: true },
    });
    const creation = useMutation({
        mutationFn: async ({ durationHours, label }: ShareDraft) => {
            if (await requestPermission()) {
                await sharing.startShare(durationHours, label);
                playHaptic('success');
                setDraft(null);
            }
        },
    });

    const isSending = shares.some(({ status }) => status === 'sending');
    const isRefused = permission === 'denied' || permission === 'blocked';

    if (shares.length > 0 && !draft) {
        const footer = (
            <Button
                variant="card"
                icon="plus"
                label={t('createAnother')}
                onPress={() => setDraft(DEFAULT_DRAFT)}
            />
        );
        return (
            <Screen key="links" title={t('title')} footer={footer}>
                <SharingProblem
                    isPermissionMissing={isSending && (isRefused || permission === 'undetermined')}
                    hasTaskFailed={isSending && hasTaskFailed}
                />
                {isSessionExpired && (
                    <>
                        <Notice
                            tone="danger"
                            icon="account-alert-outline"
                            message={t('errors.share_session_expired')}
                        />
                        <Button
                            label={t('account:signIn')}
                            onPress={() => navigation.navigate('SignIn', { reason: 'expired' })}
                        />
                    </>
                )}
                <SectionTitle>{t('activeLinks')}</SectionTitle>
                {shares.map((share) => (
                    <ShareCard key={share.token} share={share} now={now} />
                ))}
                {isSending && permission === 'granted' && !hasTaskFailed && !isSessionExpired && (
                    <IllustratedCard
                        title={t('pocketTitle')}
                        message={t(isBatteryMode ? 'uploadIntervalBatteryMode' : 'uploadInterval')}
                    />
                )}
            </Screen>
        );
    }

    const error = creation.error && formatError(creation.error);
    const footer = (
        <>
            {!isOnline && (
                <Notice tone="warning" icon="cloud-off-outline" message={t('createOffline')} />
            )}
            {isOnline && error && (
                <Notice tone="danger" icon="alert-circle-outline" message={error} />
            )}
            <Button
                icon="link-variant"
                label={t('create')}
                isDisabled={!isOnline || permission === 'blocked'}
                isLoading={creation.isPending}
                onPress={() =>
                    requireAccount('sharing', () => creation.mutate(draft ?? DEFAULT_DRAFT))
                }
            />
            {shares.length > 0 && (
                <Button variant="text" label={t('common:cancel')} onPress={() => setDraft(null)} />
            )}
        </>
    );
    // A new key scrolls back to the top, where a refusal is explained.
    return (
        <Screen key={isRefused ? 'refused' : 'form'} title={t('title')} footer={footer}>
            <SharingProblem
                isPermissionMissing={isRefused}
                hasTaskFailed={isSending && hasTaskFailed}
            />
            <ShareForm draft={draft ?? DEFAULT_DRAFT} onChange={setDraft} />
            {permission === 'undetermined' && (
                <Text variant="caption" color="secondaryText">
                    {t('permission.hint')}
                </Text>
            )}
        </Screen>
    );
}
