import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGuestServices } from '../../providers/services';
import { useTextActions } from '../../providers/useTextActions';
import { IconButton } from '../ui/IconButton';

interface ShareLinkButtonProps {
    /** The record's page on the web map. */
    path: `/${'p' | 'r'}/${string}`;
    variant?: 'map' | 'filled';
}

export function ShareLinkButton({ path, variant = 'filled' }: ShareLinkButtonProps): ReactElement {
    const { apiUrl } = useGuestServices();
    const { shareText } = useTextActions();
    const { t } = useTranslation();
    return (
        <IconButton
            icon="share-variant"
            label={t('shareLink')}
            variant={variant}
            onPress={() => shareText(apiUrl + path)}
        />
    );
}
