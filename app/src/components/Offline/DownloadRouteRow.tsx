import type { ReactElement } from 'react';

import type { RouteDetail } from '../../api/types';

export function DownloadRouteRow(_props: { route: RouteDetail }): ReactElement | null {
    return null;
}
