import type {Receipt} from '../types/receipt';
import type {Store} from '../types/store';
import {sumAmountCents} from './money';
import {filterOpenReceipts} from './wallet';

export interface StoreSummary {
  store: Store;
  openCount: number;
  openAmountCents: number;
  redeemedCount: number;
}

export function summarizeStore(
  store: Store,
  receipts: Receipt[],
): StoreSummary {
  const storeReceipts = receipts.filter(({storeId}) => storeId === store.id);
  const openReceipts = filterOpenReceipts(storeReceipts);
  return {
    store,
    openCount: openReceipts.length,
    openAmountCents: sumAmountCents(openReceipts),
    redeemedCount: storeReceipts.length - openReceipts.length,
  };
}

// Store names are German in either app language.
const NAME_COLLATOR = new Intl.Collator('de', {sensitivity: 'base'});

/** Returns one summary for each store, by name and then by address. */
export function summarizeStores(
  stores: Store[],
  receipts: Receipt[],
): StoreSummary[] {
  return [...stores]
    .sort(
      (first, second) =>
        NAME_COLLATOR.compare(first.name, second.name) ||
        NAME_COLLATOR.compare(first.address ?? '', second.address ?? ''),
    )
    .map(store => summarizeStore(store, receipts));
}
