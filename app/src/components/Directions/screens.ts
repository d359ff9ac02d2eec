import { DirectionsScreen } from './DirectionsScreen';

export const directionsScreens = { Directions: DirectionsScreen };
