import { Button } from '@tuvalle/app/src/components/ui/Button';
import { Dialog } from '@tuvalle/app/src/components/ui/Dialog';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhoneFeatureList } from './PhoneFeatureList';

interface PhoneAppPromptProps {
    renderButton: (onPress: () => void) => ReactElement;
}

/** A button for a phone feature, which explains that the feature is in the phone app. */
export function PhoneAppPrompt({ renderButton }: PhoneAppPromptProps): ReactElement {
    const { t } = useTranslation(['web', 'common']);
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            {renderButton(() => setIsOpen(true))}
            {isOpen && (
                <Dialog title={t('appTitle')} onDismiss={() => setIsOpen(false)}>
                    <PhoneFeatureList />
                    <Button label={t('common:ok')} onPress={() => setIsOpen(false)} />
                </Dialog>
            )}
        </>
    );
}
