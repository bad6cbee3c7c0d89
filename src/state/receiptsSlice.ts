import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';

import type {Receipt} from '../types/receipt';
import {storeDeleted} from './storesSlice';

// Searching the draft itself would create a proxy for each of several thousand receipts.
function findReceiptIndex(draft: Receipt[], receiptId: string): number {
  return (original(draft) ?? draft).findIndex(
    receipt => receipt.id === receiptId,
  );
}

export const receiptsSlice = createSlice({
  name: 'receipts',
  initialState: [] as Receipt[],
  reducers: {
    /** Adds the receipt, or replaces the one with the same id. */
    receiptSaved(receipts, {payload: receipt}: PayloadAction<Receipt>) {
      const index = findReceiptIndex(receipts, receipt.id);
      if (index === -1) {
        receipts.push(receipt);
      } else {
        receipts[index] = receipt;
      }
    },
    receiptDeleted(receipts, {payload: receiptId}: PayloadAction<string>) {
      return original(receipts)?.filter(receipt => receipt.id !== receiptId);
    },
  },
  extraReducers: builder => {
    builder.addCase(storeDeleted, (receipts, {payload: storeId}) =>
      original(receipts)?.map(receipt =>
        receipt.storeId === storeId ? {...receipt, storeId: null} : receipt,
      ),
    );
  },
});

export const {receiptSaved, receiptDeleted} = receiptsSlice.actions;
