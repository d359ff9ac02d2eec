import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../ui/Notice';
import type { PlacePreview } from './placePreview';

/** Every reason why someone who walks to the place might not get in. */
export function AccessNotices({ place }: { place: PlacePreview }): ReactElement {
    const { t } = useTranslation(['place', 'common']);
    const isAccessUnknown = place.accessType === null;
    return (
        <>
            {place.isVisible === false && (
                <Notice
                    tone="danger"
                    icon="map-marker-off"
                    title={t('common:removed')}
                    message={t('removedMessage')}
                />
            )}
            {place.temporarilyClosed && (
                <Notice
                    tone="danger"
                    icon="cancel"
                    title={t('common:closed')}
                    message={t('closedMessage')}
                />
            )}
            {place.accessType === 'reservation' && (
                <Notice
                    tone="warning"
                    icon="lock"
                    title={t('common:accessType.reservation')}
                    message={t('reservationMessage')}
                />
            )}
            {place.accessType === 'day_use' && (
                <Notice
                    tone="warning"
                    icon="white-balance-sunny"
                    title={t('common:accessType.day_use')}
                    message={t('dayUseMessage')}
                />
            )}
            {!!place.keysInfo && place.accessType !== 'reservation' && (
                <Notice tone="warning" icon="lock" title={t('keyNeeded')} />
            )}
            {place.category === 'wilderness_hut' && isAccessUnknown && !place.keysInfo && (
                <Notice
                    tone="warning"
                    icon="help-circle-outline"
                    title={t('accessUnknown')}
                    message={t('accessUnknownMessage')}
                />
            )}
        </>
    );
}
