import type { ReactElement } from 'react';

import type { Viewport } from '../../domain/camera';

export function OfflineMapNotice(_props: { viewport: Viewport | null }): ReactElement | null {
    return null;
}
