import {getMedian} from '../numbers';
import type {TextLine, TextRow} from '../text/TextLine';
import {findAmounts, removeAmounts} from './findAmounts';
import {getItemVariants, type Item, sumItemCents} from './parseItems';
import {isPlausibleTotal} from './parseItemCount';
import {hasDepositTitle, hasKeyword} from './vocabulary';

export interface Amount {
  cents: number;
  /** The item lines add up to the amount, or it is printed twice. */
  isConfirmed: boolean;
}

interface Candidate {
  cents: number;
  line: TextLine;
  rowIndex: number;
  isLabelled: boolean;
}

/** An unlabelled total is at least this much taller than the median line. */
const BANNER_HEIGHT_RATIO = 1.35;
const MIN_UNCONFIRMED_DIGIT_CONFIDENCE = 0.85;
/** The recognizer has no euro sign and omits it or reads it as one of these letters. */
const CURRENCY_ONLY_PATTERN = /^\W*(euro?|[ec])?\W*$/i;

function hasOtherLabel(text: string): boolean {
  return hasKeyword(text, 'subtotal', 'tax', 'payment', 'container', 'crate');
}

function isTotalLabel(text: string): boolean {
  return hasKeyword(text, 'total') && !hasOtherLabel(text);
}

function isAmountOnly(text: string): boolean {
  return (
    findAmounts(text).length === 1 &&
    CURRENCY_ONLY_PATTERN.test(removeAmounts(text))
  );
}

function findCandidates(rows: TextRow[]): Candidate[] {
  const medianHeight = getMedian(
    rows.flatMap(row => row.lines).map(line => line.box.height),
  );
  return rows.flatMap((row, index) => {
    const line = row.lines.findLast(({text}) => findAmounts(text).length > 0);
    if (!line) {
      return [];
    }
    const previousText = rows[index - 1]?.text ?? '';
    const isBelowLabel =
      isAmountOnly(row.text) &&
      isTotalLabel(previousText) &&
      !hasKeyword(previousText, 'tableHeader') &&
      findAmounts(previousText).length === 0;
    const isLabelled = isTotalLabel(row.text) || isBelowLabel;
    const isBanner =
      isAmountOnly(line.text) &&
      !hasOtherLabel(row.text) &&
      line.box.height >= medianHeight * BANNER_HEIGHT_RATIO;
    return isLabelled || isBanner
      ? [
          {
            cents: findAmounts(line.text).at(-1)!,
            line,
            rowIndex: index,
            isLabelled,
          },
        ]
      : [];
  });
}

/** Detects a section's subtotal, which is the best candidate when the total is unreadable. */
function isSubtotal({cents, rowIndex}: Candidate, rows: TextRow[]): boolean {
  const label = /^[a-z]{5,}/i.exec(rows[rowIndex].text)?.[0];
  const lastRowWithLabel =
    label &&
    rows.findLast(({text}) => text.startsWith(label) && isTotalLabel(text));
  if (lastRowWithLabel && !findAmounts(lastRowWithLabel.text).includes(cents)) {
    return true;
  }
  return rows.some(
    ({text}) => isAmountOnly(text) && findAmounts(text)[0] > cents,
  );
}

/** Detects a euro sign that was read as a leading digit, as in "68.30" for "€8.30". */
function hasExtraLeadingDigit(cents: number, items: Item[]): boolean {
  const remainingCents = Number(String(cents).slice(1));
  const itemCents = sumItemCents(items);
  return itemCents > 0
    ? remainingCents === itemCents
    : items.length > 0 &&
        isPlausibleTotal(items, remainingCents) &&
        !isPlausibleTotal(items, cents);
}

function isClearlyRead({text, digitConfidence}: TextLine): boolean {
  // A stray digit, or a letter that resembles one, may belong to the amount.
  const hasStrayDigit = /(\d |\b[ilo|] ?)\d{1,2} ?[.,]/i.test(text);
  return !hasStrayDigit && digitConfidence >= MIN_UNCONFIRMED_DIGIT_CONFIDENCE;
}

/** Returns the receipt's total, or null when the evidence is weak or contradictory. */
export function parseAmount(rows: TextRow[], items: Item[]): Amount | null {
  const itemSums = getItemVariants(items).map(sumItemCents);
  // Section subtotals carry the same label as the total, which is the largest.
  const [total] = findCandidates(rows)
    .filter(
      ({cents, isLabelled}) =>
        cents > 0 &&
        (isLabelled || hasDepositTitle(rows) || itemSums.includes(cents)),
    )
    .sort((a, b) => b.cents - a.cents);
  if (!total || isSubtotal(total, rows)) {
    return null;
  }

  const {cents, line} = total;
  if (itemSums.includes(cents)) {
    return {cents, isConfirmed: true};
  }
  const countedCents = sumItemCents(items.filter(item => item.count !== null));
  if (cents < countedCents || hasExtraLeadingDigit(cents, items)) {
    return null;
  }
  const isConfirmed =
    rows.filter(row => findAmounts(row.text).includes(cents)).length > 1;
  return isConfirmed || isClearlyRead(line) ? {cents, isConfirmed} : null;
}
