import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Bounds } from '../../domain/geometry';
import { MAX_AREA_NAME_LENGTH } from '../../domain/offline/area';
import { needsMeteredConsent } from '../../domain/offline/limits';
import { useFormatters } from '../../providers/formatters';
import { useObservable, useServices } from '../../providers/services';
import { AreaNameDialog } from './AreaNameDialog';

interface NewAreaDialogProps {
    bounds: Bounds;
    downloadBytes: number;
    suggestedName: string;
    onAdded: () => void;
    onDismiss: () => void;
}

/** Names and confirms a new area. On mobile data it is also the question about that. */
export function NewAreaDialog({
    bounds,
    downloadBytes,
    suggestedName,
    onAdded,
    onDismiss,
}: NewAreaDialogProps): ReactElement {
    const { t } = useTranslation('offline');
    const { offlineAreas, network, createUuid } = useServices();
    const [id] = useState(() => createUuid());
    const size = useFormatters().formatBytes(downloadBytes);
    const needsConsent = needsMeteredConsent(downloadBytes, useObservable(network).isMetered);
    const sizeMessage =
        downloadBytes > 0 ? t('selection.confirmMessage', { size }) : t('selection.sharedMessage');

    async function addArea(name: string): Promise<void> {
        await offlineAreas.addArea({ id, name, bounds }, { isMeteredAllowed: needsConsent });
        onAdded();
    }

    return (
        <AreaNameDialog
            title={t(needsConsent ? 'metered.title' : 'selection.confirmTitle')}
            message={needsConsent ? t('metered.message', { size }) : sizeMessage}
            initialName={suggestedName.slice(0, MAX_AREA_NAME_LENGTH)}
            submitLabel={t('action.download')}
            onSubmit={addArea}
            autoFocus={false}
            onClose={onDismiss}
        />
    );
}
