import type { CoreServices } from './coreServices';
import type { DirectionsService } from './directions/directionsService';
import type { MarkerService } from './markers/markerService';
import type { ReportService } from './reports/reportService';
import type { MapRepository } from './repository/mapRepository';

/** What the features that need no account use. The web map provides only these. */
export interface GuestServices extends CoreServices {
    markers: MarkerService;
    repository: MapRepository;
    directions: DirectionsService;
    reports: ReportService;
}
