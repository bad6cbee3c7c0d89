import type {Receipt} from '../types/receipt';
import type {Store} from '../types/store';
import {groupBy} from '../utils/groupBy';
import {compareTimestamps} from './dates';
import {sumAmountCents} from './money';

export interface StoreGroup {
  /** Null for the receipts without a store. */
  store: Store | null;
  /** Newest first. */
  receipts: Receipt[];
  amountCents: number;
}

/** Groups `receipts` by store. The store with the newest receipt comes first. */
export function groupReceiptsByStore(
  receipts: Receipt[],
  stores: Store[],
): StoreGroup[] {
  const newestFirst = [...receipts].sort((first, second) =>
    compareTimestamps(second.issuedAt, first.issuedAt),
  );
  return [...groupBy(newestFirst, receipt => receipt.storeId)].map(
    ([storeId, storeReceipts]) => ({
      store: stores.find(store => store.id === storeId) ?? null,
      receipts: storeReceipts,
      amountCents: sumAmountCents(storeReceipts),
    }),
  );
}

/** Orders `stores` by their last added receipt. Creating a store counts as using it. */
export function sortStoresByRecentUse(
  stores: Store[],
  receipts: Receipt[],
): Store[] {
  const lastUseByStoreId = new Map<string | null, string>();
  for (const {storeId, createdAt} of receipts) {
    if (createdAt > (lastUseByStoreId.get(storeId) ?? '')) {
      lastUseByStoreId.set(storeId, createdAt);
    }
  }
  const getLastUse = (store: Store): string =>
    lastUseByStoreId.get(store.id) ?? store.createdAt;
  return [...stores].sort((first, second) =>
    compareTimestamps(getLastUse(second), getLastUse(first)),
  );
}
