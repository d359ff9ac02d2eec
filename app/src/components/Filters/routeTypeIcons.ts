import type { RouteType } from '../../api/types';
import type { IconName } from '../ui/Icon';

export const ROUTE_TYPE_ICONS: Record<RouteType, IconName> = {
    hiking: 'hiking',
    ski: 'ski-cross-country',
    bike: 'bike',
};
