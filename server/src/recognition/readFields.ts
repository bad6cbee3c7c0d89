import {mergeFields} from './fields/mergeFields';
import {type Fields, parseFields} from './fields/parseFields';
import {hasDepositTitle} from './fields/vocabulary';
import type {GrayImage} from './image/GrayImage';
import type {TextModels} from './text/models';
import {FAST_PASS, THOROUGH_PASS} from './text/readingPasses';
import {readText} from './text/readText';
import type {TextRow} from './text/TextLine';

/** The thorough pass takes up to this many times as long as the fast one. */
const THOROUGH_DURATION_FACTOR = 3;

function isComplete(fields: Fields | null, rows: TextRow[]): boolean {
  if (!fields?.amount || !fields.issuedAt || !fields.storeName) {
    return false;
  }
  // A till receipt has no bottles to count.
  const needsItemCount = hasDepositTitle(rows) || !fields.amount.isConfirmed;
  return fields.itemCount !== null || !needsItemCount;
}

/** Runs the fast pass, and the thorough one only if a field is missing. */
export async function readFields(
  models: TextModels,
  image: GrayImage,
  deadline: number,
): Promise<{fields: Fields | null; rows: TextRow[]}> {
  const now = new Date();
  const fastRows = await readText(models, image, FAST_PASS);
  const fastFields = parseFields(fastRows, now);
  const fastDurationMs = Date.now() - now.getTime();
  const hasTimeLeft =
    Date.now() + fastDurationMs * THOROUGH_DURATION_FACTOR < deadline;
  if (isComplete(fastFields, fastRows) || !hasTimeLeft) {
    return {fields: fastFields, rows: fastRows};
  }
  const thoroughRows = await readText(models, image, THOROUGH_PASS);
  return {
    fields: mergeFields(fastFields, parseFields(thoroughRows, now)),
    rows: thoroughRows.length > fastRows.length ? thoroughRows : fastRows,
  };
}
