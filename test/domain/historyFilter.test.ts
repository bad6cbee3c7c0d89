import {ALL_STORES, resolveStoreFilter} from '../../src/domain/historyFilter';
import {buildStore} from '../support/builders';

const store = buildStore();

it('keeps the filter for a store that exists', () => {
  expect(resolveStoreFilter(store.id, [store])).toBe(store.id);
});

it('falls back to all stores for a store that is gone', () => {
  expect(resolveStoreFilter('deleted', [store])).toBe(ALL_STORES);
});

it('keeps "No store" while there is a store', () => {
  expect(resolveStoreFilter(null, [store])).toBeNull();
});

it('falls back from "No store" to all stores without any store', () => {
  expect(resolveStoreFilter(null, [])).toBe(ALL_STORES);
});
