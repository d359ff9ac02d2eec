import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RouteDetail } from '../../api/types';
import { getBounds } from '../../domain/geometry';
import { useConfirm } from '../../providers/dialogs';
import { useObservable, useServices } from '../../providers/services';
import { useToast } from '../../providers/toasts';
import { Button } from '../ui/Button';

export function StartFollowingButton({ route }: { route: RouteDetail }): ReactElement {
    const { t } = useTranslation(['follow', 'common']);
    const navigation = useNavigation();
    const { following, location, locationPermission, notifications, markers, openSettings } =
        useServices();
    const confirm = useConfirm();
    const showToast = useToast();
    const followed = useObservable(following.session)?.route.detail;
    const isFollowed = followed?.id === route.id;
    const openFollowScreen = (): void => navigation.navigate('Follow', undefined, { pop: true });

    const confirmSwitch = (name: string): Promise<boolean> =>
        confirm({
            title: t('switch.title'),
            message: t('switch.message', { name }),
            confirmLabel: t('switch.confirm'),
        });

    async function requestLocation(): Promise<boolean> {
        locationPermission.setValue(await location.requestPermission());
        if (locationPermission.getValue() === 'granted') {
            return true;
        }
        const explanation = { title: t('permission.title'), message: t('permission.message') };
        if (await confirm({ ...explanation, confirmLabel: t('common:openSettings') })) {
            await openSettings?.();
        }
        return false;
    }

    const { mutate: startFollowing, isPending } = useMutation({
        mutationFn: async () => {
            if ((followed && !(await confirmSwitch(followed.name))) || !(await requestLocation())) {
                return;
            }
            if ((await notifications.requestPermission()) !== 'granted') {
                showToast({ message: t('notificationsOff') });
            }
            await following.start(route);
            openFollowScreen();
            // So that My position knows the shelters later, with no network. It may be gone already.
            markers.loadTiles(getBounds(route.geometry.coordinates.flat())).catch(() => {});
        },
        onError: () => showToast({ message: t('startFailed') }),
    });

    return (
        <Button
            label={t(isFollowed ? 'resume' : 'start')}
            icon="navigation-variant"
            isLoading={isPending}
            style={styles.button}
            onPress={isFollowed ? openFollowScreen : () => startFollowing()}
        />
    );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
