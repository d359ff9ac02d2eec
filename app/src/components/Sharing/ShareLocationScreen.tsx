import type { ReactElement } from 'react';

export function ShareLocationScreen(): ReactElement | null {
    return null;
}
