import { expect, test } from '@playwright/test';

import { EMPTY_FILTERS } from '../app/src/domain/filters';
import { parseViewAddress } from '../web/src/viewAddress';

function parseNear(near: string) {
    return parseViewAddress(new URLSearchParams({ view: '62.9_27.7_9', near }))?.filters;
}

test('a name with underscores survives in `near`', () => {
    expect(parseNear('62.9_27.7_25_A_B')?.near).toEqual({
        lat: 62.9,
        lon: 27.7,
        radiusKm: 25,
        name: 'A_B',
    });
});

for (const near of ['999_27.7_25_X', '62.9_27.7_-5_X', '62.9_27.7_1501_X', '62.9_east_25_X']) {
    test(`near=${near} leaves the map unfiltered`, () => {
        expect(parseNear(near)).toEqual(EMPTY_FILTERS);
    });
}
