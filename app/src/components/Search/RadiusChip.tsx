import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChoiceChips } from '../ui/ChoiceChips';
import { Dialog } from '../ui/Dialog';

export const RADIUS_OPTIONS_KM = [5, 10, 25, 50, 100, 250];

interface RadiusChipProps {
    radiusKm: number;
    onChange: (radiusKm: number) => void;
}

export function RadiusChip({ radiusKm, onChange }: RadiusChipProps): ReactElement {
    const { t } = useTranslation(['search', 'common']);
    const [isOpen, setIsOpen] = useState(false);
    const close = (): void => setIsOpen(false);
    return (
        <>
            <Chip label={t('radius')} trailingIcon="chevron-down" onPress={() => setIsOpen(true)} />
            {isOpen && (
                <Dialog title={t('radiusTitle')} onDismiss={close}>
                    <ChoiceChips
                        label={t('radius')}
                        surface="card"
                        options={RADIUS_OPTIONS_KM.map((value) => ({
                            value,
                            label: `${value} km`,
                        }))}
                        value={radiusKm}
                        onChange={(value) => {
                            onChange(value);
                            close();
                        }}
                    />
                    <Button label={t('common:cancel')} variant="secondary" onPress={close} />
                </Dialog>
            )}
        </>
    );
}
