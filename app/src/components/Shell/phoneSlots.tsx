import type { FeatureSlots } from '../../providers/featureSlots';
import { BatteryModeButton } from '../Battery/BatteryModeButton';
import { FollowingNotice } from '../Follow/FollowingNotice';
import { StartFollowingButton } from '../Follow/StartFollowingButton';
import { SaveButton } from '../Lists/SaveButton';
import { DownloadRouteRow } from '../Offline/DownloadRouteRow';
import { OfflineMapNotice } from '../Offline/OfflineMapNotice';
import { useOfflineOverlays } from '../Offline/useOfflineOverlays';
import { PlacePhotos } from '../Photos/PlacePhotos';
import { MyPositionButton } from '../Position/MyPositionButton';
import { PlaceReviews } from '../Reviews/PlaceReviews';
import { SharingMapButton } from '../Sharing/SharingMapButton';
import { SharingNotice } from '../Sharing/SharingNotice';

export const PHONE_SLOTS: FeatureSlots = {
    MapControls: () => (
        <>
            <MyPositionButton />
            <SharingMapButton />
            <BatteryModeButton />
        </>
    ),
    MapNotices: ({ viewport }) => (
        <>
            <OfflineMapNotice viewport={viewport} />
            <FollowingNotice />
            <SharingNotice />
        </>
    ),
    useMapOverlays: useOfflineOverlays,
    PlaceActions: ({ placeId }) => <SaveButton itemType="place" itemId={placeId} />,
    PlaceSections: ({ place }) => (
        <>
            <PlacePhotos place={place} />
            <PlaceReviews place={place} />
        </>
    ),
    RouteActions: ({ route }) => (
        <>
            <StartFollowingButton route={route} />
            <SaveButton itemType="route" itemId={route.id} />
        </>
    ),
    RouteRows: DownloadRouteRow,
};
