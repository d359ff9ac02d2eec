import { createTestServices, restartServices } from '../../test/createTestServices';
import { updateFilters } from './filters';

test('filters survive a restart', async () => {
    const { services, adapters } = createTestServices();
    await services.storeRestored;
    services.store.dispatch(updateFilters({ categories: ['kota'] }));
    await services.keyValues.getItem('filters');

    const restarted = restartServices(adapters);
    await restarted.storeRestored;

    expect(restarted.store.getState().filters.categories).toEqual(['kota']);
});
