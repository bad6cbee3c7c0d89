import {foldText, type RecognitionResult} from '@bonparat/contract';
import dayjs from 'dayjs';

import type {Language} from '../types/settings';
import type {Store} from '../types/store';
import {findCodeError, getReceiptCode} from './codes';
import {isInFuture} from './dates';
import {parseItemCount} from './itemCount';
import {formatAmountInput, parseAmountCents} from './money';
import type {ReceiptFormValues} from './receiptForm';

const MIN_TRUSTED_CONFIDENCE = 0.7;

export type RecognizedValues = Partial<
  Pick<
    ReceiptFormValues,
    'amount' | 'issuedAt' | 'itemCount' | 'receiptCode' | 'storeId'
  >
>;

/** Converts `result` to form values, leaving out each one that the form would reject. */
export function getRecognizedValues(
  result: RecognitionResult,
  stores: Store[],
  language: Language,
  now: Date,
): RecognizedValues {
  const values: RecognizedValues = {};
  const amount =
    result.amountCents === null
      ? ''
      : formatAmountInput(result.amountCents, language);
  if (parseAmountCents(amount).isValid) {
    values.amount = amount;
  }
  // Unlike `Date`, dayjs reads a date without a time as local midnight.
  const issuedAt =
    result.issuedAt === null ? null : dayjs(result.issuedAt).toISOString();
  if (issuedAt !== null && !isInFuture(issuedAt, now)) {
    values.issuedAt = issuedAt;
  }
  if (
    result.itemCount !== null &&
    parseItemCount(String(result.itemCount)).isValid
  ) {
    values.itemCount = String(result.itemCount);
  }
  const receiptCode = getReceiptCode(result);
  if (
    receiptCode !== null &&
    receiptCode.code !== '' &&
    findCodeError(receiptCode) === null
  ) {
    values.receiptCode = receiptCode;
  }
  const matchingStores = findStoresByName(stores, result.storeName ?? '');
  if (matchingStores.length === 1) {
    values.storeId = matchingStores[0].id;
  }
  return values;
}

/** Whether the shopper should check the form: `result` is weak, or disagrees with `formValues`. */
export function isUncertain(
  {confidence, amountCents, code}: RecognitionResult,
  formValues: ReceiptFormValues,
): boolean {
  const amount = parseAmountCents(formValues.amount);
  const hasSameAmount = amount.isValid && amount.value === amountCents;
  const hasOtherCode = code !== null && code !== formValues.receiptCode?.code;
  return confidence < MIN_TRUSTED_CONFIDENCE || !hasSameAmount || hasOtherCode;
}

function containsWords(text: string, words: string): boolean {
  const foldedWords = foldText(words);
  return (
    foldedWords !== '' && ` ${foldText(text)} `.includes(` ${foldedWords} `)
  );
}

/** Matches whole words in either direction: "REWE" finds "Rewe City", and "ALDI SÜD" finds "Aldi". */
export function findStoresByName(
  stores: Store[],
  recognizedName: string,
): Store[] {
  return stores.filter(
    ({name}) =>
      containsWords(name, recognizedName) ||
      containsWords(recognizedName, name),
  );
}
