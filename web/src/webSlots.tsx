import type { PlaceDetail } from '@tuvalle/app/src/api/types';
import { PhotosSection } from '@tuvalle/app/src/components/Photos/PhotosSection';
import { ReviewsSection } from '@tuvalle/app/src/components/Reviews/ReviewsSection';
import { Button } from '@tuvalle/app/src/components/ui/Button';
import { IconButton } from '@tuvalle/app/src/components/ui/IconButton';
import type { FeatureSlots } from '@tuvalle/app/src/providers/featureSlots';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PhoneAppPrompt } from './PhoneAppPrompt';

function PlaceActions(): ReactElement {
    const { t } = useTranslation('web');
    return (
        <PhoneAppPrompt
            renderButton={(onPress) => (
                <IconButton
                    icon="bookmark-outline"
                    variant="filled"
                    label={t('saveInApp')}
                    onPress={onPress}
                />
            )}
        />
    );
}

function PlaceSections({ place }: { place: PlaceDetail }): ReactElement {
    const { t } = useTranslation('web');
    return (
        <>
            <PhotosSection placeId={place.id} />
            <ReviewsSection placeId={place.id} />
            <PhoneAppPrompt
                renderButton={(onPress) => (
                    <Button
                        icon="cellphone"
                        variant="secondary"
                        label={t('contributeInApp')}
                        onPress={onPress}
                    />
                )}
            />
        </>
    );
}

function RouteActions(): ReactElement {
    const { t } = useTranslation('web');
    return (
        <PhoneAppPrompt
            renderButton={(onPress) => (
                <Button
                    icon="cellphone"
                    label={t('followInApp')}
                    style={styles.wide}
                    onPress={onPress}
                />
            )}
        />
    );
}

/** Photos and reviews are read-only, and what needs an account points to the phone app. */
export const WEB_SLOTS: FeatureSlots = {
    MapControls: () => null,
    MapNotices: () => null,
    useMapOverlays: () => [],
    PlaceActions,
    PlaceSections,
    RouteActions,
    RouteRows: () => null,
};

const styles = StyleSheet.create({ wide: { flex: 1 } });
