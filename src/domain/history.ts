import type {Receipt} from '../types/receipt';
import type {Store} from '../types/store';
import {groupBy} from '../utils/groupBy';
import {compareTimestamps} from './dates';
import {sumAmountCents} from './money';
import {groupReceiptsByStore, type StoreGroup} from './storeGroups';

const MONTHS_PER_YEAR = 12;

export interface HistoryTotals {
  savedCents: number;
  currentYearCents: number;
  /** Includes open receipts, whose bottles and cans have been returned too. */
  itemCount: number;
}

export interface MonthGroup {
  year: number;
  /** January is 0. */
  monthIndex: number;
  /** Last redeemed first. */
  receipts: Receipt[];
  amountCents: number;
}

export interface YearSummary {
  year: number;
  amountCents: number;
  receiptCount: number;
  /** January to December, empty months included. */
  months: MonthGroup[];
  /** Largest sum first. */
  storeGroups: StoreGroup[];
}

/** The stored format allows a redeemed receipt without `redeemedAt`; its last change stands in. */
export function getRedemptionTime(receipt: Receipt): string {
  return receipt.redeemedAt ?? receipt.updatedAt;
}

/** Groups the redeemed ones of `receipts` by their year of redemption in local time. */
export function groupRedeemedByYear(
  receipts: Receipt[],
): Map<number, Receipt[]> {
  return groupBy(
    receipts.filter(receipt => receipt.status === 'redeemed'),
    receipt => new Date(getRedemptionTime(receipt)).getFullYear(),
  );
}

/** `redeemedByYear` is the result of `groupRedeemedByYear` for `receipts`. */
export function computeHistoryTotals(
  receipts: Receipt[],
  redeemedByYear: Map<number, Receipt[]>,
  currentYear: number,
): HistoryTotals {
  return {
    savedCents: sumAmountCents([...redeemedByYear.values()].flat()),
    currentYearCents: sumAmountCents(redeemedByYear.get(currentYear) ?? []),
    itemCount: receipts.reduce((sum, {itemCount}) => sum + (itemCount ?? 0), 0),
  };
}

/** All of `yearReceipts` were redeemed in `year`. */
export function summarizeYear(
  year: number,
  yearReceipts: Receipt[],
  stores: Store[],
): YearSummary {
  const newestFirst = [...yearReceipts].sort((first, second) =>
    compareTimestamps(getRedemptionTime(second), getRedemptionTime(first)),
  );
  const receiptsByMonth = groupBy(newestFirst, receipt =>
    new Date(getRedemptionTime(receipt)).getMonth(),
  );
  return {
    year,
    amountCents: sumAmountCents(yearReceipts),
    receiptCount: yearReceipts.length,
    months: Array.from({length: MONTHS_PER_YEAR}, (_, monthIndex) => {
      const receipts = receiptsByMonth.get(monthIndex) ?? [];
      return {
        year,
        monthIndex,
        receipts,
        amountCents: sumAmountCents(receipts),
      };
    }),
    storeGroups: groupReceiptsByStore(yearReceipts, stores).sort(
      (first, second) => second.amountCents - first.amountCents,
    ),
  };
}

/** Returns the months that have receipts, newest first. */
export function getNonEmptyMonths(months: MonthGroup[]): MonthGroup[] {
  return months.filter(month => month.receipts.length > 0).reverse();
}
