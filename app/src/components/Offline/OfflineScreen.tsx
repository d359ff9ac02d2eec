import type { ReactElement } from 'react';

export function OfflineScreen(): ReactElement | null {
    return null;
}
