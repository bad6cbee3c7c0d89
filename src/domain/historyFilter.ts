import type {Receipt} from '../types/receipt';
import type {Store} from '../types/store';

// A symbol, because any string can be the id of an imported store.
export const ALL_STORES = Symbol('allStores');

/** A store's id, null for "No store", or `ALL_STORES`. */
export type StoreFilter = Receipt['storeId'] | typeof ALL_STORES;

/** Falls back to `ALL_STORES` if the store of `filter` is gone, or if there are no stores to tell apart. */
export function resolveStoreFilter(
  filter: StoreFilter,
  stores: Store[],
): StoreFilter {
  const isAvailable =
    filter === null
      ? stores.length > 0
      : stores.some(store => store.id === filter);
  return isAvailable ? filter : ALL_STORES;
}

export function filterReceiptsByStore(
  receipts: Receipt[],
  filter: StoreFilter,
): Receipt[] {
  return filter === ALL_STORES
    ? receipts
    : receipts.filter(receipt => receipt.storeId === filter);
}
