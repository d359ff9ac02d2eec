import { buildPlace } from '../../../test/records';
import type { RouteSummary } from '../../api/types';
import { EMPTY_FILTERS } from '../../domain/filters';
import { mergeResultPages } from './results';

const QUERY = { filters: EMPTY_FILTERS, keywords: null, origin: { lat: 60, lon: 25 } };

/** Each record is named after its latitude. */
function buildPage<Item>(latitudes: number[], nextCursor: string | null = null) {
    const items = latitudes.map((lat) => buildPlace({ name: `${lat}`, lat, lon: 25 }) as Item);
    return { items, totalCount: 10, nextCursor };
}

function mergeNames(...[pages, query]: Parameters<typeof mergeResultPages>) {
    return mergeResultPages(pages, query).map(({ name }) => name);
}

test('interleaves places and routes by distance', () => {
    const names = mergeNames([{ places: buildPage([61, 64, 65]), routes: buildPage([62]) }], QUERY);

    expect(names).toEqual(['61', '62', '64', '65']);
});

test('holds back routes that the next page of places may precede', () => {
    const pages = [{ places: buildPage<never>([61], '1'), routes: buildPage<RouteSummary>([65]) }];

    expect(mergeNames(pages, QUERY)).toEqual(['61']);
});

test('lists the held routes once the places have ended', () => {
    const names = mergeNames(
        [
            { places: buildPage([61], '1'), routes: buildPage([65]) },
            { places: buildPage([62]), routes: buildPage([]) },
        ],
        QUERY,
    );

    expect(names).toEqual(['61', '62', '65']);
});

test('puts an exact name before nearer matches', () => {
    const names = mergeNames([{ places: buildPage([61]), routes: buildPage([65]) }], {
        ...QUERY,
        keywords: '65',
    });

    expect(names).toEqual(['65', '61']);
});
