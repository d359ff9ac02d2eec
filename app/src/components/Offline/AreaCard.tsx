import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type AreaStatus, isAreaUsable, type OfflineArea } from '../../domain/offline/area';
import { useServices } from '../../providers/services';
import type { ColorName } from '../../theme/colors';
import { useShowOnMap } from '../Shell/useShowOnMap';
import { ActionMenu, type MenuAction } from '../ui/ActionMenu';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Decoration } from '../ui/textScale';
import { Touchable } from '../ui/Touchable';
import { AreaNameDialog } from './AreaNameDialog';
import { AreaThumbnail } from './AreaThumbnail';
import { useAreaActions } from './useAreaActions';
import { useAreaDescription } from './useAreaDescription';

interface StatusLook {
    color: ColorName;
    button?: { action: 'download' | 'resume' | 'update'; icon: IconName };
}

const STATUS_LOOKS: Record<AreaStatus, StatusLook> = {
    queued: { color: 'heading' },
    downloading: { color: 'heading' },
    ready: { color: 'positive' },
    stale: { color: 'warning', button: { action: 'update', icon: 'refresh' } },
    failed: { color: 'danger', button: { action: 'resume', icon: 'play' } },
    not_on_phone: { color: 'secondaryText', button: { action: 'download', icon: 'download' } },
};

export function AreaCard({ area }: { area: OfflineArea }): ReactElement {
    const { t } = useTranslation(['offline', 'common']);
    const { offlineAreas } = useServices();
    const { status, statusText, sizeText } = useAreaDescription(area);
    const { startDownload, pauseDownload, deleteArea } = useAreaActions(area);
    const showOnMap = useShowOnMap();
    const [dialog, setDialog] = useState<'menu' | 'rename' | null>(null);
    const { color, button } = STATUS_LOOKS[status];
    const showArea = (): void => showOnMap(area.bounds);

    const pauseAction: MenuAction = {
        label: t('action.pause'),
        icon: 'pause',
        onPress: pauseDownload,
    };
    const menuActions: MenuAction[] = [
        { label: t('common:showOnMap'), icon: 'map-outline', onPress: showArea },
        ...(status === 'queued' || status === 'downloading' ? [pauseAction] : []),
        { label: t('action.rename'), icon: 'pencil-outline', onPress: () => setDialog('rename') },
        {
            label: t('common:delete'),
            icon: 'delete-outline',
            onPress: deleteArea,
            isDestructive: true,
        },
    ];

    return (
        <Card role="group" aria-label={area.name} style={styles.card}>
            <View style={styles.header}>
                <Touchable onPress={showArea} style={styles.summary}>
                    <Decoration>
                        <AreaThumbnail thumbnail={area.content?.thumbnail} />
                    </Decoration>
                    <View style={styles.texts}>
                        <Text variant="strong" numberOfLines={2}>
                            {area.name}
                        </Text>
                        <Text variant="caption" color="secondaryText">
                            {sizeText}
                        </Text>
                        <Text variant="captionStrong" color={color}>
                            {statusText}
                        </Text>
                        {status === 'failed' && isAreaUsable(area) && (
                            <Text variant="caption" color="positive">
                                {t('status.stillUsable')}
                            </Text>
                        )}
                    </View>
                </Touchable>
                <IconButton
                    icon="dots-vertical"
                    label={t('action.menu', { name: area.name })}
                    onPress={() => setDialog('menu')}
                />
            </View>
            {status === 'downloading' && (
                <ProgressBar fraction={area.download?.progress ?? 0} label={area.name} />
            )}
            {button && (
                <Button
                    variant="secondary"
                    icon={button.icon}
                    label={t(`action.${button.action}`)}
                    onPress={startDownload}
                />
            )}
            {dialog === 'menu' && (
                <ActionMenu
                    title={area.name}
                    actions={menuActions}
                    onDismiss={() => setDialog(null)}
                />
            )}
            {dialog === 'rename' && (
                <AreaNameDialog
                    title={t('action.rename')}
                    initialName={area.name}

                    onSubmit={(name) => offlineAreas.renameArea(area.id, name)}
                    onClose={() => setDialog(null)}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: 12 },
    header: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
    summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
    texts: { flex: 1, gap: 1 },
});
