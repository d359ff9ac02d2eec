import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../providers/formatters';
import { Button } from './Button';
import { TextField } from './TextField';

export interface NameFormProps {
    label: string;
    hint?: string;
    initialName?: string;
    maxLength: number;
    /** The error for an empty name. Without it an empty name is accepted. */
    requiredMessage?: string;
    submitLabel?: string;
    /** False keeps the keyboard closed, for a name that is usually accepted as it is. */
    autoFocus?: boolean;
    onSubmit: (name: string) => Promise<void>;
    /** Fires after `onSubmit` succeeds, and on Cancel. */
    onClose: () => void;
}

/** The content of a dialog that asks for one name. A failure keeps the text. */
export function NameForm({
    initialName = '',
    requiredMessage,
    submitLabel,
    autoFocus = true,
    onSubmit,
    onClose,
    ...fieldProps
}: NameFormProps): ReactElement {
    const { t } = useTranslation();
    const { formatError } = useFormatters();
    const [name, setName] = useState(initialName);
    const [isNameMissing, setIsNameMissing] = useState(false);
    const submission = useMutation({ mutationFn: onSubmit });

    function submit(): void {
        if (name.trim() === '' && requiredMessage) {
            setIsNameMissing(true);
        } else if (!submission.isPending) {
            submission.mutate(name.trim(), { onSuccess: onClose });
        }
    }

    return (
        <>
            <TextField
                {...fieldProps}
                value={name}
                error={
                    isNameMissing
                        ? requiredMessage
                        : submission.error && formatError(submission.error)
                }
                onChangeText={(text) => {
                    setIsNameMissing(false);
                    setName(text);
                }}
                onSubmitEditing={submit}
                enterKeyHint="done"
                autoFocus={autoFocus}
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
