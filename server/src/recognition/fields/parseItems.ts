import {getSum} from '../numbers';
import type {TextRow} from '../text/TextLine';
import {MIN_CONTAINER_CENTS, MIN_CRATE_CENTS} from './depositRates';
import {findAmounts, removeAmounts} from './findAmounts';
import {hasItemName, hasKeyword} from './vocabulary';

/** One printed line of returned containers or crates. */
export interface Item {
  isCrate: boolean;
  count: number | null;
  unitCents: number | null;
  totalCents: number | null;
}

/** "0,5l" and "330 ml", and "Glas 0,51", in which the l was read as a 1. */
const VOLUME_PATTERN =
  /\d([.,]\d\d?)? ?l(tr|iter)?\b|\d+ ?ml\b|(?<=[a-z]{3} ?)(0[.,](5|7|33|75)|1[.,][05])1/gi;
/** "12 x" and "12 Stk.", then "12 Flaschen", then "Flaschen 12". */
const COUNT_PATTERNS = [
  /(\d{1,4}) *(?:[x×*]|st(?:k|[uü]ck|\b))/i,
  /^(\d{1,3}) *[a-z]/i,
  /[a-z:× ](\d{1,4})(?: |$)/i,
];
/** "x 0,25" or "à 0,25"; two spaces would start the next column. */
const UNIT_PRICE_PATTERN = /(?:[x×*] *|[aà@] ?|je ?)(\d[.,] ?\d\d)/i;
const LEADING_COUNT_PATTERN = /^\d{1,4} *([x×*]|stk)/i;
const NAME_PATTERN = /[a-z]{4}/i;

function findCount(text: string): number | null {
  const textWithoutAmounts = removeAmounts(text);
  for (const pattern of COUNT_PATTERNS) {
    const match = pattern.exec(textWithoutAmounts);
    if (match) {
      return Number(match[1]);
    }
  }
  return null;
}

function parseItem(rowText: string, name: string): Item {
  const text = rowText.replace(VOLUME_PATTERN, ' ');
  const amounts = findAmounts(text);
  const count = findCount(text);
  const hasOnlyUnitPrice =
    amounts.length === 1 &&
    (UNIT_PRICE_PATTERN.test(text) ||
      amounts[0] < (count ?? 0) * MIN_CONTAINER_CENTS);
  const unitCents = amounts.at(hasOnlyUnitPrice ? -1 : -2) ?? null;
  const totalCents = hasOnlyUnitPrice ? null : amounts.at(-1) ?? null;
  const hasCratePrice =
    (unitCents ?? (totalCents ?? 0) / (count ?? 1)) >= MIN_CRATE_CENTS;
  const isCrate =
    hasKeyword(name, 'crate') ||
    (hasCratePrice && !hasKeyword(name, 'container'));
  return {isCrate, count, unitCents, totalCents};
}

export function parseItems(rows: TextRow[]): Item[] {
  return rows.flatMap(({text}, index) => {
    const isMultiplication =
      LEADING_COUNT_PATTERN.test(text) && findAmounts(text).length > 0;
    if (
      !(isMultiplication || hasItemName(text)) ||
      hasKeyword(text, 'total', 'tax')
    ) {
      return [];
    }
    // Some machines print the name on one row and "12 x 0,25" on the next.
    const name =
      hasItemName(text) || NAME_PATTERN.test(text)
        ? text
        : rows[index - 1]?.text ?? '';
    const item = parseItem(text, name);
    return (item.count ?? item.unitCents ?? item.totalCents) === null
      ? []
      : [item];
  });
}

function deriveCount(item: Item): Item {
  const {unitCents, totalCents} = item;
  return unitCents && totalCents !== null && totalCents % unitCents === 0
    ? {...item, count: totalCents / unitCents}
    : item;
}

/** Returns `items` as read, then with each common recognition error corrected. */
export function getItemVariants(items: Item[]): Item[][] {
  return [
    items,
    // A count was misread.
    items.map(deriveCount),
    // A line total slipped onto a heading's row.
    items.filter(item => item.count !== null),
    // A unit price was misread.
    items.map(item => (item.totalCents ? {...item, unitCents: null} : item)),
  ];
}

export function sumItemCents(items: Item[]): number {
  return getSum(
    items.map(({count, unitCents, totalCents}) =>
      count !== null && unitCents !== null
        ? count * unitCents
        : totalCents ?? 0,
    ),
  );
}
