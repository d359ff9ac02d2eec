import type { PlaceDetail } from '../../api/types';

/** What is known of a place: at first only what its marker holds, then all of its details. */
export type PlacePreview = Pick<PlaceDetail, 'category' | 'lat' | 'lon'> & Partial<PlaceDetail>;
