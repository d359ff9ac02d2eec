import { type PropsWithChildren, type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Confirm, type Confirmation, ConfirmContext } from '../../providers/dialogs';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface PendingConfirmation extends Confirmation {
    resolve: (isConfirmed: boolean) => void;
}

/** Shows the confirmations of `useConfirm`, one at a time. */
export function ConfirmHost({ children }: PropsWithChildren): ReactElement {
    const { t } = useTranslation();
    const [queue, setQueue] = useState<PendingConfirmation[]>([]);
    const confirm = useCallback<Confirm>(
        (confirmation) =>
            new Promise((resolve) =>
                setQueue((pending) => [...pending, { ...confirmation, resolve }]),
            ),
        [],
    );
    const current = queue.at(0);

    function settleCurrent(isConfirmed: boolean): void {
        setQueue((pending) => pending.filter((confirmation) => confirmation !== current));
        current?.resolve(isConfirmed);
    }

    return (
        <ConfirmContext value={confirm}>
            {children}
            {current && (
                <Dialog title={current.title} onDismiss={() => settleCurrent(false)}>
                    {current.message ? <Text color="secondaryText">{current.message}</Text> : null}
                    <Button
                        label={current.confirmLabel}
                        variant={current.isDestructive ? 'danger' : 'primary'}
                        onPress={() => settleCurrent(true)}
                    />
                    {current.cancelLabel !== null && (
                        <Button
                            label={current.cancelLabel ?? t('cancel')}
                            variant="secondary"
                            onPress={() => settleCurrent(false)}
                        />
                    )}
                </Dialog>
            )}
        </ConfirmContext>
    );
}
