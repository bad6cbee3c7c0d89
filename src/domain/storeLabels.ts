import {foldText} from '@bonparat/contract';

import type {Store} from '../types/store';

/** Returns the part of the address before the first comma: street and house number. */
export function getStoreStreet(store: Store | null): string | null {
  return store?.address?.split(',')[0].trim() || null;
}

/** Returns the store's name, followed by its street if another of `stores` has the same name. */
export function getDistinctStoreName(store: Store, stores: Store[]): string {
  const street = getStoreStreet(store);
  const foldedName = foldText(store.name);
  const isAmbiguous = stores.some(
    other => other.id !== store.id && foldText(other.name) === foldedName,
  );
  return isAmbiguous && street !== null
    ? `${store.name} · ${street}`
    : store.name;
}
