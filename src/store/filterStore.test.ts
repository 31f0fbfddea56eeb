import {NO_FILTERS} from '@bambalina/core/catalogue/listingFilter';
import {createMemoryStorage} from '../../test/support/memoryStorage';
import {loadFilterStore} from './filterStore';

test.each([
  ['AR', 'BUE'],
  ['US', 'BWY'],
  ['GB', 'WE'],
])('a phone in %s starts in %s', async (countryCode, market) => {
  const store = await loadFilterStore(createMemoryStorage(), countryCode);
  expect(store.getState().market).toBe(market);
});

test('a restart keeps the market and the sort, but not the filters', async () => {
  const storage = createMemoryStorage();
  const store = await loadFilterStore(storage, 'GB');
  await store.setState({
    market: 'BUE',
    sort: 'rating',
    filters: {...NO_FILTERS, days: ['today']},
  });

  const restartedStore = await loadFilterStore(storage, 'GB');

  expect(restartedStore.getState()).toEqual({
    market: 'BUE',
    sort: 'rating',
    filters: NO_FILTERS,
  });
});
