import {createSelector} from '@reduxjs/toolkit';

import {
  computeHistoryTotals,
  groupRedeemedByYear,
  summarizeYear,
} from '../domain/history';
import {filterReceiptsByStore, type StoreFilter} from '../domain/historyFilter';
import type {Wallet} from '../types/wallet';
import {selectReceipts, selectStores} from './selectors';

export type HistoryRecords = Pick<Wallet, 'receipts' | 'stores'>;

/** The input of the selectors below, which can therefore work on an earlier state. */
export const selectHistoryRecords = createSelector(
  [selectReceipts, selectStores],
  (receipts, stores): HistoryRecords => ({receipts, stores}),
);

const selectFilteredReceipts = createSelector(
  [
    (records: HistoryRecords) => records.receipts,
    (_records: HistoryRecords, filter: StoreFilter) => filter,
  ],
  filterReceiptsByStore,
);

const selectRedeemedByYear = createSelector(
  [selectFilteredReceipts],
  groupRedeemedByYear,
);

export const selectHistoryTotals = createSelector(
  [
    selectFilteredReceipts,
    selectRedeemedByYear,
    (_records: HistoryRecords, _filter: StoreFilter, currentYear: number) =>
      currentYear,
  ],
  computeHistoryTotals,
);

/** The years in which something was redeemed, oldest first. */
export const selectHistoryYears = createSelector(
  [selectRedeemedByYear],
  redeemedByYear =>
    [...redeemedByYear.keys()].sort((first, second) => first - second),
);

/** Summarizes `requestedYear` if it has data, or else the newest year. Null if nothing is redeemed. */
export const selectYearSummary = createSelector(
  [
    selectRedeemedByYear,
    (records: HistoryRecords) => records.stores,
    (
      _records: HistoryRecords,
      _filter: StoreFilter,
      requestedYear: number | null,
    ) => requestedYear,
  ],
  (redeemedByYear, stores, requestedYear) => {
    const year =
      requestedYear !== null && redeemedByYear.has(requestedYear)
        ? requestedYear
        : Math.max(...redeemedByYear.keys());
    const yearReceipts = redeemedByYear.get(year);
    return yearReceipts ? summarizeYear(year, yearReceipts, stores) : null;
  },
);
