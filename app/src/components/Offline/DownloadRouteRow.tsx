import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteDetail } from '../../api/types';
import { getBounds } from '../../domain/geometry';
import { containsBounds } from '../../domain/offline/limits';
import { padBounds } from '../../domain/offline/selection';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { useUsableAreas } from './useAreas';
import { useOpenAddArea } from './useOpenAddArea';

/** Map around the route, for a wrong turn or a detour. */
const ROUTE_MARGIN_M = 1500;

export function DownloadRouteRow({ route }: { route: RouteDetail }): ReactElement {
    const { t } = useTranslation('offline');
    const openAddArea = useOpenAddArea();
    const routeBounds = getBounds(route.geometry.coordinates.flat());
    const area = useUsableAreas().find(({ bounds }) => containsBounds(bounds, routeBounds));

    if (area) {
        return (
            <ListRow
                leading={<Icon name="cloud-check" color="positive" />}
                title={t('route.available')}
                subtitle={area.name}
            />
        );
    }
    const bounds = padBounds(routeBounds, ROUTE_MARGIN_M);
    return (
        <ListRow
            icon="cloud-download-outline"
            title={t('route.download')}
            subtitle={t('route.downloadHint')}
            onPress={() => openAddArea({ bounds, name: route.name, line: route.geometry })}
        />
    );
}
