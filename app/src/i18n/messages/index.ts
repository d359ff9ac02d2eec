import { account } from './account';
import { common } from './common';
import { content } from './content';
import { directions } from './directions';
import { filters } from './filters';
import { follow } from './follow';
import { lists } from './lists';
import { map } from './map';
import { offline } from './offline';
import { place } from './place';
import { reports } from './reports';
import { route } from './route';
import { search } from './search';
import { sharing } from './sharing';
import { web } from './web';

export const NAMESPACES = {
    common,
    map,
    filters,
    place,
    search,
    route,
    follow,
    directions,
    account,
    lists,
    content,
    reports,
    offline,
    sharing,
    web,
};
