import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCoordinates, type Position } from '../../domain/geometry';
import { useGuestServices } from '../../providers/services';
import { useToast } from '../../providers/toasts';
import { useTextActions } from '../../providers/useTextActions';
import { openNavigationApp } from '../../services/directions/handOff';
import { Button, type ButtonProps } from '../ui/Button';

interface HandOffButtonProps extends Pick<ButtonProps, 'variant'> {
    target: Position;
}

export function HandOffButton({ target, variant }: HandOffButtonProps): ReactElement {
    const { t } = useTranslation('directions');
    const { openUrl } = useGuestServices();
    const { copyText } = useTextActions();
    const showToast = useToast();
    const offerCoordinates = (): void =>
        showToast({
            message: t('handOff.failed'),
            action: {
                label: t('handOff.copy'),
                onPress: () => void copyText(formatCoordinates(target)),
            },
        });
    return (
        <Button
            label={t('handOff.open')}
            icon="navigation-variant"
            variant={variant}
            onPress={() => void openNavigationApp(openUrl, target).catch(offerCoordinates)}
        />
    );
}
