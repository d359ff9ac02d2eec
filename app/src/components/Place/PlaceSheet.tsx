import type { ReactElement } from 'react';

import type { Category } from '../../api/types';
import type { Position } from '../../domain/geometry';
import { MapSheet } from '../MapSheet/MapSheet';
import { Text } from '../ui/Text';

/** The height at which the sheet opens. */
export const PLACE_SHEET_HEIGHT = 400;

/** What a marker knows before the details have loaded. */
export interface PlacePreview extends Position {
    category: Category;
    name?: string;
}

interface PlaceSheetProps {
    placeId: string;
    preview?: PlacePreview;
    onClose: () => void;
}

export function PlaceSheet({ placeId, onClose }: PlaceSheetProps): ReactElement {
    return (
        <MapSheet snapPoints={[PLACE_SHEET_HEIGHT, '100%']} onClose={onClose}>
            <Text>{placeId}</Text>
        </MapSheet>
    );
}
