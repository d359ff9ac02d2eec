import type { ReactElement } from 'react';

export function SharingNotice(): ReactElement | null {
    return null;
}
