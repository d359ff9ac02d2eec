import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button } from './Button';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

export interface MenuAction {
    label: string;
    icon: IconName;
    onPress: () => void;
    isDestructive?: boolean;
}

interface ActionMenuProps {
    title: string;
    actions: readonly MenuAction[];
    onDismiss: () => void;
}

export function ActionMenu({ title, actions, onDismiss }: ActionMenuProps): ReactElement {
    const { t } = useTranslation();
    const [pendingAction, setPendingAction] = useState<MenuAction | null>(null);

    function runAction(action: MenuAction | null): void {
        onDismiss();
        action?.onPress();
    }

    // An action may open another dialog, which iOS refuses until this one has left the screen.
    const selectAction = Platform.OS === 'ios' ? setPendingAction : runAction;
    return (
        <Dialog
            title={title}
            onDismiss={onDismiss}
            isVisible={!pendingAction}
            onHidden={() => runAction(pendingAction)}
        >
            <View>
                {actions.map((action, index) => (
                    <ListRow
                        key={index}
                        title={action.label}
                        icon={action.icon}
                        isDestructive={action.isDestructive}
                        onPress={() => selectAction(action)}
                    />
                ))}
            </View>
            <Button label={t('cancel')} variant="secondary" onPress={onDismiss} />
        </Dialog>
    );
}
