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
import { Decoration } from '../ui/textScale';
import { Touchable } from '../ui/Touchable';
import { Avatar } from './Avatar';
import { NameForm } from '../ui/NameForm';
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
            <Touchable
                aria-label={[user.displayName, user.email, editLabel].filter(Boolean).join(', ')}
                style={styles.row}
                onPress={() => requireAccount('account', () => setIsEditing(true))}
            >
                <Decoration>
                    <Avatar name={user.displayName} size={56} />
                </Decoration>
                <View style={styles.texts}>
                    <Text variant="heading">{user.displayName ?? editLabel}</Text>
                    <Text variant="caption" color="secondaryText" numberOfLines={1}>
                        {user.email}
                    </Text>
                    <Text variant="caption" color="secondaryText">
                        {t('profile.memberSince', { date: formatDate(user.createdAt) })}
                    </Text>
                </View>
                <Icon name="pencil-outline" />
            </Touchable>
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
    card: { padding: 0, gap: 0 },
    row: { flexDirection: 'row', alignItems: 'center', padding: 16, gap: 12 },
    texts: { flex: 1, gap: 2 },
});
