import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaceDetail } from '../../api/types';
import { SourceLine } from '../Record/SourceLine';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

export function PlaceFooter({ place }: { place: PlaceDetail }): ReactElement {
    const { t } = useTranslation('place');
    const navigation = useNavigation();
    return (
        <>
            <Divider />
            <ListRow
                aria-label={t('report')}
                icon="flag-outline"
                title={t('report')}
                subtitle={t('reportHint')}
                trailing={<Icon name="chevron-right" color="secondaryText" />}
                onPress={() => navigation.navigate('Report', { placeId: place.id })}
            />
            {place.isSample && (
                <Notice tone="warning" icon="flask-outline" message={t('sampleMessage')} />
            )}
            <SourceLine record={place} />
        </>
    );
}
