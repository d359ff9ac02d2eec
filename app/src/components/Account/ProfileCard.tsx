import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../providers/formatters';
import { useServices } from '../../providers/services';
import type { User } from '../../services/account/session';
import { Card } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Avatar } from './Avatar';
import { NameForm } from './NameForm';
import { useRequireAccount } from './useRequireAccount';

const MAX_DISPLAY_NAME_LENGTH = 40;

export function ProfileCard({ user }: { user: User }): ReactElement {
    const { session } = useServices();
    const { t } = useTranslation('account');
    const { formatDate } = useFormatters();
    const requireAccount = useRequireAccount();
    const [isEditing, setIsEditing] = useState(false);
    const closeDialog = (): void => setIsEditing(false);
    const editLabel = t(user.displayName ? 'profile.editName' : 'profile.addName');
    return (
        <Card style={styles.card}>
            <Avatar name={user.displayName} size={64} />
            <View style={styles.texts}>
                <Touchable
                    aria-label={[user.displayName, editLabel].filter(Boolean).join(', ')}
                    style={styles.nameRow}
                    onPress={() => requireAccount('account', () => setIsEditing(true))}
                >
                    <Text variant="heading" style={styles.texts}>
                        {user.displayName ?? editLabel}
                    </Text>
                    <Icon name="pencil-outline" />
                </Touchable>
                <Text variant="caption" color="secondaryText">
                    {user.email}
                </Text>
                <Text variant="caption" color="secondaryText">
                    {t('profile.memberSince', { date: formatDate(user.createdAt) })}
                </Text>
            </View>
            {isEditing && (
                <Dialog title={editLabel} onDismiss={closeDialog}>
                    <NameForm
                        label={t('profile.nameLabel')}
                        hint={t('profile.nameHint')}
                        initialName={user.displayName ?? ''}
                        maxLength={MAX_DISPLAY_NAME_LENGTH}
                        onSubmit={session.setDisplayName}
                        onClose={closeDialog}
                    />
                </Dialog>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: 16 },
    texts: { flex: 1 },
    nameRow: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: 48,
        marginVertical: -8,
        gap: 8,
    },
});
