import type { ReactElement } from 'react';

export function MyPositionButton(): ReactElement | null {
    return null;
}
