import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getProgress } from '../../domain/route/progress';
import { useConfirm } from '../../providers/dialogs';
import { useObservable, useServices } from '../../providers/services';
import { useToast } from '../../providers/toasts';
import { useHeading } from '../../providers/useHeading';
import type { FollowSession } from '../../services/tracking/following';
import { useAppSelector } from '../../store/hooks';
import { TOUCH_TARGET } from '../../theme/tokens';
import { BatteryModeButton } from '../Battery/BatteryModeButton';
import { useDimmedScreen } from '../Battery/useDimmedScreen';
import { MyPositionButton } from '../Position/MyPositionButton';
import { BackButton } from '../ui/BackButton';
import { IconButton } from '../ui/IconButton';
import { PinnedText } from '../ui/textScale';
import { FollowBanner } from './FollowBanner';
import { FollowMap } from './FollowMap';
import { FollowPanel } from './FollowPanel';

const ESTIMATED_PANEL_HEIGHT = 250;

export function FollowScreen(): ReactElement | null {
    const session = useObservable(useServices().following.session);
    return session && <FollowView key={session.route.detail.id} session={session} />;
}

function FollowView({ session }: { session: FollowSession }): ReactElement {
    const { t } = useTranslation(['follow', 'common']);
    const navigation = useNavigation();
    const { following, playHaptic } = useServices();
    const queryClient = useQueryClient();
    const confirm = useConfirm();
    const showToast = useToast();
    const safeArea = useSafeAreaInsets();
    const [panelHeight, setPanelHeight] = useState(ESTIMATED_PANEL_HEIGHT);
    const [toolbarHeight, setToolbarHeight] = useState(TOUCH_TARGET);
    const [isCameraFollowing, setIsCameraFollowing] = useState(true);
    const isBatteryMode = useAppSelector((state) => state.preferences.isBatteryMode);
    const heading = useHeading({ isEnabled: !isBatteryMode }) ?? session.state?.fix.course ?? null;
    const progress = getProgress(session.route, session.state);
    useDimmedScreen();

    const showFailure = (): void => showToast({ message: t('common:errors.unknown') });

    async function stopFollowing(): Promise<void> {
        const isConfirmed =
            progress?.isFinished ||
            (await confirm({
                title: t('stopDialog.title'),
                message: t('stopDialog.message'),
                confirmLabel: t('stopDialog.confirm'),
                cancelLabel: t('stopDialog.cancel'),
                isDestructive: true,
            }));
        if (isConfirmed) {
            const { detail } = session.route;
            // After a restart with no network, this is the only copy that Route detail can show.
            queryClient.setQueryData(['route', detail.id], (cached) => cached ?? detail, {
                updatedAt: 0,
            });
            navigation.dispatch(StackActions.popTo('RouteDetail', { routeId: detail.id }));
            await following.stop().catch(showFailure);
        }
    }

    function reverseDirection(): void {
        playHaptic('selection');
        following.reverse().catch(showFailure);
    }

    const top = safeArea.top + 12;
    return (
        <View style={styles.screen}>
            <FollowMap
                session={session}
                progress={progress}
                heading={heading}
                insets={{ top: top + toolbarHeight, bottom: panelHeight, left: 0 }}
                isCameraFollowing={isCameraFollowing}
                onUserMove={() => setIsCameraFollowing(false)}
            />
            <View
                pointerEvents="box-none"
                style={[styles.toolbar, { top }]}
                onLayout={({ nativeEvent }) => setToolbarHeight(nativeEvent.layout.height)}
            >
                <BackButton variant="map" />
                <PinnedText>
                    <FollowBanner session={session} heading={heading} />
                </PinnedText>
            </View>
            <View pointerEvents="box-none" style={[styles.controls, { bottom: panelHeight + 36 }]}>
                <MyPositionButton />
                <BatteryModeButton />
                <IconButton
                    icon={isCameraFollowing ? 'crosshairs-gps' : 'crosshairs'}
                    label={t('recenter')}
                    variant="map"
                    isActive={isCameraFollowing}
                    onPress={() => setIsCameraFollowing(true)}
                />
            </View>
            <PinnedText>
                <FollowPanel
                    session={session}
                    progress={progress}
                    onHeightChange={setPanelHeight}
                    onReverse={reverseDirection}
                    onStop={stopFollowing}
                />
            </PinnedText>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    toolbar: {
        position: 'absolute',
        left: 16,
        right: 16,
        flexDirection: 'row',
        alignItems: 'flex-start',
        gap: 8,
    },
    controls: { position: 'absolute', right: 16, gap: 8 },
});
