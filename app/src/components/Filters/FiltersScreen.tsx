import type { ReactElement } from 'react';

export function FiltersScreen(): ReactElement | null {
    return null;
}
