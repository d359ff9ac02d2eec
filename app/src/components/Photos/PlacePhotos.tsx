import type { ReactElement } from 'react';

import type { PlaceDetail } from '../../api/types';

export function PlacePhotos(_props: { place: PlaceDetail }): ReactElement | null {
    return null;
}
