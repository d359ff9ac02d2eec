import { createTestServices } from '../../../test/createTestServices';
import { buildErrorResponse } from '../../../test/fakes/server';

const SUBMISSION = {
    id: 'report-1',
    place: null,
    report: { type: 'closed', placeId: '1' },
} as const;

// The confirmation timeout must not pass on a slow machine.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

test('a report that the server accepts is sent', async () => {
    const { services, server } = createTestServices();
    server.handle('POST /reports', () => ({}));

    expect(await services.reports.submit(SUBMISSION)).toBe('sent');
});

test('a report made offline is queued', async () => {
    const { services, fakes } = createTestServices();
    fakes.network.setValue({ isOnline: false, isMetered: false });

    expect(await services.reports.submit(SUBMISSION)).toBe('queued');
    expect(services.outbox.items.getValue()).toHaveLength(1);
});

test('a report that the server refuses fails with the reason and is not queued', async () => {
    const { services, server } = createTestServices();
    server.handle('POST /reports', () => buildErrorResponse(404, 'not_found'));

    await expect(services.reports.submit(SUBMISSION)).rejects.toMatchObject({ code: 'not_found' });
    expect(services.outbox.items.getValue()).toEqual([]);
});
