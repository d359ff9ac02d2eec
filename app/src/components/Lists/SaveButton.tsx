import type { ReactElement } from 'react';

export function SaveButton(_props: {
    itemType: 'place' | 'route';
    itemId: string;
}): ReactElement | null {
    return null;
}
