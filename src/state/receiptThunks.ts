import {exceedsStorageLimit} from '../domain/wallet';
import type {Receipt} from '../types/receipt';
import {receiptSaved} from './receiptsSlice';
import {selectReceiptById} from './selectors';
import type {AppThunk} from './types';

type ReceiptContent = Omit<Receipt, 'id' | 'createdAt' | 'updatedAt'>;

/**
 * Adds a receipt, or replaces the content of the one with `receiptId`.
 * Returns false, and changes nothing, if the wallet would exceed its storage limit.
 */
export function saveReceipt(
  content: ReceiptContent,
  receiptId: string,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const state = getState();
    const updatedAt = new Date().toISOString();
    const createdAt =
      selectReceiptById(state, receiptId)?.createdAt ?? updatedAt;
    const receipt = {...content, id: receiptId, createdAt, updatedAt};
    const receipts = [
      ...state.receipts.filter(({id}) => id !== receiptId),
      receipt,
    ];
    if (exceedsStorageLimit({...state, receipts})) {
      return false;
    }
    dispatch(receiptSaved(receipt));
    return true;
  };
}

/** Marks the receipt as redeemed at `redeemedAt`, or reopens it if `redeemedAt` is null. */
export function setRedemptionTime(
  receiptId: string,
  redeemedAt: Date | null,
): AppThunk {
  return (dispatch, getState) => {
    const receipt = selectReceiptById(getState(), receiptId);
    // An Undo toast can outlive its receipt.
    if (receipt === null) {
      return;
    }
    dispatch(
      receiptSaved({
        ...receipt,
        status: redeemedAt === null ? 'open' : 'redeemed',
        redeemedAt: redeemedAt?.toISOString() ?? null,
        updatedAt: new Date().toISOString(),
      }),
    );
  };
}

export function redeemReceipt(receiptId: string): AppThunk {
  return setRedemptionTime(receiptId, new Date());
}

export function reopenReceipt(receiptId: string): AppThunk {
  return setRedemptionTime(receiptId, null);
}
