import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFeatureSlots } from '../../providers/featureSlots';
import { usePlace } from '../../providers/mapQueries';
import { MapSheet } from '../MapSheet/MapSheet';
import { SheetScrollView } from '../MapSheet/SheetScrollView';
import { ShareLinkButton } from '../Record/ShareLinkButton';
import { Button } from '../ui/Button';
import { ErrorState } from '../ui/ErrorState';
import { IconButton } from '../ui/IconButton';
import { Skeleton } from '../ui/Skeleton';
import { PinnedText } from '../ui/textScale';
import { AccessNotices } from './AccessNotices';
import { AttributeTiles } from './AttributeTiles';
import { PlaceFacts } from './PlaceFacts';
import { PlaceFooter } from './PlaceFooter';
import { PlaceHeader } from './PlaceHeader';
import type { PlacePreview } from './placePreview';

export type { PlacePreview };

/** The height at which the sheet opens. */
export const PLACE_SHEET_HEIGHT = 372;

interface PlaceSheetProps {
    placeId: string;
    preview?: PlacePreview;
    onClose: () => void;
    bottomInset?: number;
}

export function PlaceSheet({
    placeId,
    preview,
    onClose,
    bottomInset,
}: PlaceSheetProps): ReactElement {
    const { t } = useTranslation(['place', 'common']);
    const navigation = useNavigation();
    const { PlaceActions, PlaceSections } = useFeatureSlots();
    const { data: place, error, refetch } = usePlace(placeId);
    const known: PlacePreview | undefined = place ?? preview;

    return (
        <MapSheet snapPoints={[PLACE_SHEET_HEIGHT, '100%']} onClose={onClose}>
            <SheetScrollView key={placeId} bottomInset={bottomInset}>
                {!known && (
                    <View style={styles.close}>
                        <IconButton icon="close" label={t('common:close')} onPress={onClose} />
                    </View>
                )}
                {known && (
                    <>
                        <PlaceHeader place={known} onClose={onClose} />
                        <AccessNotices place={known} />
                        <PinnedText>
                            <View style={styles.actions}>
                                <Button
                                    label={t('directions')}
                                    icon="directions"
                                    style={styles.mainAction}
                                    onPress={() => navigation.navigate('Directions', { placeId })}
                                />
                                <PlaceActions placeId={place?.id ?? placeId} />
                                <ShareLinkButton path={`/p/${placeId}`} />
                            </View>
                        </PinnedText>
                        {known.firewood !== undefined && <AttributeTiles place={known} />}
                        <PlaceFacts place={known} />
                    </>
                )}
                {place && <PlaceSections place={place} />}
                {place && <PlaceFooter place={place} />}
                {!place &&
                    (error ? (
                        <ErrorState error={error} onRetry={refetch} />
                    ) : (
                        <Skeleton rowCount={4} rowHeight={56} />
                    ))}
            </SheetScrollView>
        </MapSheet>
    );
}

const styles = StyleSheet.create({
    close: { alignSelf: 'flex-end', marginRight: -12, marginBottom: -12 },
    actions: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    mainAction: { flex: 1, paddingHorizontal: 8 },
});
