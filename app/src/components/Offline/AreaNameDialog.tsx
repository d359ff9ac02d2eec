import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_AREA_NAME_LENGTH } from '../../domain/offline/area';
import { useFormatters } from '../../providers/formatters';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface AreaNameDialogProps {
    title: string;
    message?: string;
    initialName: string;
    submitLabel: string;
    /** The dialog closes when it resolves, and keeps the name and shows the error when it rejects. */
    onSubmit: (name: string) => Promise<void>;
    onDismiss: () => void;
}

export function AreaNameDialog({
    title,
    message,
    initialName,
    submitLabel,
    onSubmit,
    onDismiss,
}: AreaNameDialogProps): ReactElement {
    const { t } = useTranslation(['offline', 'common']);
    const { formatError } = useFormatters();
    const [text, setText] = useState(initialName);
    const submission = useMutation({ mutationFn: onSubmit, onSuccess: onDismiss });
    const name = text.trim();

    function submitName(): void {
        if (name && !submission.isPending) {
            submission.mutate(name);
        }
    }

    return (
        <Dialog title={title} onDismiss={onDismiss}>
            {message ? <Text color="secondaryText">{message}</Text> : null}
            <TextField
                label={t('name.label')}
                value={text}
                onChangeText={setText}
                onSubmitEditing={submitName}
                maxLength={MAX_AREA_NAME_LENGTH}
                returnKeyType="done"
                error={
                    name ? submission.error && formatError(submission.error) : t('name.required')
                }
            />
            <Button
                label={submitLabel}
                onPress={submitName}
                isDisabled={!name}
                isLoading={submission.isPending}
            />
            <Button label={t('common:cancel')} variant="secondary" onPress={onDismiss} />
        </Dialog>
    );
}
