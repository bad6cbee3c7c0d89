import {getSum} from '../numbers';
import type {TextRow} from '../text/TextLine';
import {
  MAX_CONTAINER_CENTS,
  MAX_CRATE_CENTS,
  MIN_CONTAINER_CENTS,
} from './depositRates';
import {getItemVariants, type Item, sumItemCents} from './parseItems';
import {hasItemName, hasKeyword} from './vocabulary';

const COUNT_COLUMN_PATTERN = /(^| {2})\d{1,3}$/;
const SUMMARY_COUNT_PATTERN = /^\D*(\d{1,4})\D*$/;

function sumCounts(items: Item[]): number {
  return getSum(items.map(item => item.count ?? 0));
}

/** Checks `cents` against the lowest and highest deposit that the counts of `items` allow. */
export function isPlausibleTotal(items: Item[], cents: number): boolean {
  const crateCount = sumCounts(items.filter(item => item.isCrate));
  const containerCount = sumCounts(items) - crateCount;
  return (
    cents >= containerCount * MIN_CONTAINER_CENTS &&
    cents <= containerCount * MAX_CONTAINER_CENTS + crateCount * MAX_CRATE_CENTS
  );
}

function findItemsThatAddUp(
  items: Item[],
  amountCents: number,
): Item[] | undefined {
  return getItemVariants(items).find(
    variant =>
      sumItemCents(variant) === amountCents &&
      variant.every(
        item => item.isCrate || isPlausibleTotal([item], sumItemCents([item])),
      ),
  );
}

/** Without prices nothing adds up, so a name or a count that stands alone shows a missed line. */
function hasUnpairedCount(rows: TextRow[], items: Item[]): boolean {
  const isItemRow = rows.map(row => hasItemName(row.text));
  const hasNamelessCount = rows.some(
    ({text}, index) =>
      COUNT_COLUMN_PATTERN.test(text) &&
      !isItemRow[index] &&
      !hasKeyword(text, 'itemSummary') &&
      (isItemRow[index - 1] || isItemRow[index + 1]),
  );
  return hasNamelessCount || isItemRow.filter(Boolean).length > items.length;
}

function findSummaryCount(rows: TextRow[]): number | null {
  const match = rows
    .filter(
      row => hasKeyword(row.text, 'itemSummary') && !hasItemName(row.text),
    )
    .map(row => SUMMARY_COUNT_PATTERN.exec(row.text))
    .find(Boolean);
  return match ? Number(match[1]) : null;
}

/** Counts bottles and cans, without crates, if the item lines agree with `amountCents`. */
export function parseItemCount(
  rows: TextRow[],
  items: Item[],
  amountCents: number,
): number | null {
  const hasOnlyCounts =
    sumItemCents(items) === 0 && !hasUnpairedCount(rows, items);
  const matchingItems =
    hasOnlyCounts && isPlausibleTotal(items, amountCents)
      ? items
      : findItemsThatAddUp(items, amountCents);
  return matchingItems
    ? sumCounts(matchingItems.filter(item => !item.isCrate))
    : findSummaryCount(rows);
}
