import { creditsScreens } from '../Credits/screens';
import { directionsScreens } from '../Directions/screens';
import { mapScreens } from '../Map/screens';
import { photoScreens } from '../Photos/screens';
import { PlaceScreen } from '../Place/PlaceScreen';
import { reportScreens } from '../Reports/screens';
import { RouteDetailScreen } from '../Route/RouteDetailScreen';

/** The stack screens that the phone app and the web map share. */
export const guestScreens = {
    PlaceDetail: PlaceScreen,
    RouteDetail: RouteDetailScreen,
    ...mapScreens,
    ...directionsScreens,
    ...reportScreens,
    ...photoScreens,
    ...creditsScreens,
};
