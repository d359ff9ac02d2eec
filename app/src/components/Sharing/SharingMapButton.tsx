import type { ReactElement } from 'react';

export function SharingMapButton(): ReactElement | null {
    return null;
}
