import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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
    return (
        <Dialog title={title} onDismiss={onDismiss}>
            <View>
                {actions.map(({ label, icon, onPress, isDestructive }) => (
                    <ListRow
                        key={label}
                        title={label}
                        icon={icon}
                        isDestructive={isDestructive}
                        onPress={() => {
                            onDismiss();
                            onPress();
                        }}
                    />
                ))}
            </View>
            <Button label={t('cancel')} variant="secondary" onPress={onDismiss} />
        </Dialog>
    );
}
