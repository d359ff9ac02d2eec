import type { ReactElement } from 'react';

export function FollowingNotice(): ReactElement | null {
    return null;
}
