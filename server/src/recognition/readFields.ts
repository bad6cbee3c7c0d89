import {mergeFields} from './fields/mergeFields';
import {type Fields, parseFields} from './fields/parseFields';
import {hasDepositTitle} from './fields/vocabulary';
import type {GrayImage} from './image/GrayImage';
import type {TextModels} from './text/models';
import {FAST_PASS, THOROUGH_PASS} from './text/readingPasses';
import {readText} from './text/readText';
import type {TextRow} from './text/TextLine';

/** The thorough pass takes up to three times as long, which must fit the task timeout. */
const MAX_FAST_PASS_MS = 2_500;

function isComplete(fields: Fields | null, rows: TextRow[]): boolean {
  if (!fields?.amount || !fields.issuedAt || !fields.storeName) {
    return false;
  }
  const needsItemCount = hasDepositTitle(rows) || !fields.amount.isConfirmed;
  return fields.itemCount !== null || !needsItemCount;
}

/** Runs the fast pass, and the thorough one only if a field is missing. */
export async function readFields(
  models: TextModels,
  image: GrayImage,
): Promise<{fields: Fields | null; rows: TextRow[]}> {
  const now = new Date();
  const fastRows = await readText(models, image, FAST_PASS);
  const fastFields = parseFields(fastRows, now);
  if (
    isComplete(fastFields, fastRows) ||
    Date.now() - now.getTime() > MAX_FAST_PASS_MS
  ) {
    return {fields: fastFields, rows: fastRows};
  }
  const thoroughRows = await readText(models, image, THOROUGH_PASS);
  return {
    fields: mergeFields(fastFields, parseFields(thoroughRows, now)),
    rows: thoroughRows.length > fastRows.length ? thoroughRows : fastRows,
  };
}
