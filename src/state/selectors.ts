import {createSelector} from '@reduxjs/toolkit';

import {sumAmountCents} from '../domain/money';
import {
  groupReceiptsByStore,
  sortStoresByRecentUse,
} from '../domain/storeGroups';
import {collectPhotoRefs, filterOpenReceipts} from '../domain/wallet';
import type {Receipt} from '../types/receipt';
import type {Store} from '../types/store';
import type {Wallet} from '../types/wallet';

export function selectReceipts(state: Wallet): Receipt[] {
  return state.receipts;
}

export function selectStores(state: Wallet): Store[] {
  return state.stores;
}

export function selectReceiptById(
  state: Wallet,
  receiptId: string | undefined,
): Receipt | null {
  return state.receipts.find(receipt => receipt.id === receiptId) ?? null;
}

export function selectStoreById(
  state: Wallet,
  storeId: string | null | undefined,
): Store | null {
  return state.stores.find(store => store.id === storeId) ?? null;
}

export const selectOpenReceipts = createSelector(
  [selectReceipts],
  filterOpenReceipts,
);

export const selectOpenBalanceCents = createSelector(
  [selectOpenReceipts],
  sumAmountCents,
);

export const selectOpenStoreGroups = createSelector(
  [selectOpenReceipts, selectStores],
  groupReceiptsByStore,
);

export const selectStoresByRecentUse = createSelector(
  [selectStores, selectReceipts],
  sortStoresByRecentUse,
);

/** Every `photoRef` that a receipt or a pending photo refers to. */
export const selectPhotoRefs = createSelector(
  [selectReceipts, (state: Wallet) => state.pendingPhotos],
  (receipts, pendingPhotos) =>
    collectPhotoRefs([...receipts, ...pendingPhotos]),
);
