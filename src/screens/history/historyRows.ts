import {getNonEmptyMonths, type MonthGroup} from '../../domain/history';
import type {Receipt} from '../../types/receipt';

export type HistoryRow =
  | {kind: 'month'; key: string; month: MonthGroup}
  | {kind: 'receipt'; key: string; receipt: Receipt; isLast: boolean};

export function getMonthKey({year, monthIndex}: MonthGroup): string {
  return `month:${year}-${monthIndex}`;
}

/** Flattens `months` into the rows of one virtualized list, newest first. */
export function createHistoryRows(months: MonthGroup[]): HistoryRow[] {
  return getNonEmptyMonths(months).flatMap((month): HistoryRow[] => [
    {kind: 'month', key: getMonthKey(month), month},
    ...month.receipts.map(
      (receipt, index): HistoryRow => ({
        kind: 'receipt',
        key: `receipt:${receipt.id}`,
        receipt,
        isLast: index === month.receipts.length - 1,
      }),
    ),
  ]);
}
