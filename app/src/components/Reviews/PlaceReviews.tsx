import type { ReactElement } from 'react';

import type { PlaceDetail } from '../../api/types';

export function PlaceReviews(_props: { place: PlaceDetail }): ReactElement | null {
    return null;
}
