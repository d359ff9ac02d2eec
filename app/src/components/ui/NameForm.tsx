import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../providers/formatters';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

interface NameFormProps {
    label: string;
    hint?: string;
    initialName?: string;
    maxLength: number;
    /** The error for an empty name. Without it an empty name is accepted. */
    requiredMessage?: string;
    submitLabel?: string;
    onSubmit: (name: string) => Promise<void>;
    /** Fires after `onSubmit` succeeds, and on Cancel. */
    onClose: () => void;
}

/** The content of a dialog that asks for one name. A failure keeps the text. */
export function NameForm({
    initialName = '',
    requiredMessage,
    submitLabel,
    onSubmit,
    onClose,
    ...fieldProps
}: NameFormProps): ReactElement {
    const { t } = useTranslation();
    const { formatError } = useFormatters();
    const [name, setName] = useState(initialName);
    const [error, setError] = useState<string | null>(null);
    const submission = useMutation({
        mutationFn: onSubmit,
        onError: (cause) => setError(formatError(cause)),
    });

    function submit(): void {
        if (name.trim() === '' && requiredMessage) {
            setError(requiredMessage);
        } else if (!submission.isPending) {
            submission.mutate(name.trim(), { onSuccess: onClose });
        }
    }

    return (
        <>
            <TextField
                {...fieldProps}
                value={name}
                error={error}
                onChangeText={(text) => {
                    setError(null);
                    setName(text);
                }}
                onSubmitEditing={submit}
                enterKeyHint="done"
                autoFocus
                selectTextOnFocus
            />
            <Button
                label={submitLabel ?? t('save')}
                isLoading={submission.isPending}
                onPress={submit}
            />
            <Button label={t('cancel')} variant="secondary" onPress={onClose} />
        </>
    );
}
