import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_AREA_NAME_LENGTH } from '../../domain/offline/area';
import { Dialog } from '../ui/Dialog';
import { NameForm, type NameFormProps } from '../ui/NameForm';
import { Text } from '../ui/Text';

interface AreaNameDialogProps extends Omit<NameFormProps, 'label' | 'maxLength'> {
    title: string;
    message?: string;
}

export function AreaNameDialog({
    title,
    message,
    ...formProps
}: AreaNameDialogProps): ReactElement {
    const { t } = useTranslation('offline');
    return (
        <Dialog title={title} onDismiss={formProps.onClose}>
            {message ? <Text color="secondaryText">{message}</Text> : null}
            <NameForm
                label={t('name.label')}
                maxLength={MAX_AREA_NAME_LENGTH}
                requiredMessage={t('name.required')}
                {...formProps}
            />
        </Dialog>
    );
}
