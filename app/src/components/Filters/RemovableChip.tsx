import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../ui/Chip';
import { Icon, type IconName } from '../ui/Icon';

interface RemovableChipProps {
    icon: IconName;
    label: string;
    surface?: 'page' | 'map';
    onRemove: () => void;
}

export function RemovableChip({
    icon,
    label,
    surface,
    onRemove,
}: RemovableChipProps): ReactElement {
    const { t } = useTranslation('filters');
    return (
        <Chip
            isSelected
            label={label}
            aria-label={t('remove', { label })}
            leading={<Icon name={icon} size={18} color="onPrimary" />}
            trailingIcon="close"
            surface={surface}
            onPress={onRemove}
        />
    );
}
