import type { ReactElement } from 'react';

export function SavedScreen(): ReactElement | null {
    return null;
}
