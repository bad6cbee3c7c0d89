import {z} from 'zod';

import type {ParseResult} from '../types/parseResult';
import type {Receipt, ReceiptCode} from '../types/receipt';
import type {Language} from '../types/settings';
import {
  findCodeError,
  getCodeFields,
  getReceiptCode,
  parseEmbeddedAmountCents,
} from './codes';
import {parseItemCount} from './itemCount';
import {formatAmountInput, parseAmountCents} from './money';
import {findIssueDateError} from './receiptDates';
import {MAX_NOTE_LENGTH} from './recordSchemas';

export interface ReceiptFormValues {
  amount: string;
  storeId: string | null;
  issuedAt: string;
  itemCount: string;
  receiptCode: ReceiptCode | null;
  note: string;
  photoRef: string | null;
  /** Null while the receipt is open. */
  redeemedAt: string | null;
}

export type ReceiptFormResult = Omit<
  Receipt,
  'id' | 'source' | 'createdAt' | 'updatedAt'
>;

function createTextSchema<Value>(
  parseText: (text: string) => ParseResult<Value, string>,
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const result = parseText(text);
    if (result.isValid) {
      return result.value;
    }
    context.addIssue(result.error);
    return z.NEVER;
  });
}

function createCheckedSchema<Value>(
  findError: (value: Value) => string | null,
): z.ZodType<Value, Value> {
  return z.custom<Value>().superRefine((value, context) => {
    const error = findError(value);
    if (error !== null) {
      context.addIssue(error);
    }
  });
}

/** Validates the form and converts it to receipt fields. Each issue's message is a validation key. */
export function createReceiptFormSchema(
  redeemedAt: string | null,
  now: Date,
): z.ZodType<ReceiptFormResult, ReceiptFormValues> {
  return z
    .object({
      amount: createTextSchema(parseAmountCents),
      storeId: z.string().nullable(),
      issuedAt: createCheckedSchema<string>(issuedAt =>
        findIssueDateError(new Date(issuedAt), redeemedAt, now),
      ),
      itemCount: createTextSchema(parseItemCount),
      receiptCode: createCheckedSchema<ReceiptCode | null>(
        receiptCode => receiptCode && findCodeError(receiptCode),
      ),
      note: z.string().trim().max(MAX_NOTE_LENGTH, 'noteTooLong'),
      photoRef: z.string().nullable(),
      redeemedAt: z.string().nullable(),
    })
    .transform(({amount, receiptCode, note, ...fields}) => ({
      ...fields,
      ...getCodeFields(receiptCode),
      amountCents: amount,
      note: note === '' ? null : note,
      status: fields.redeemedAt === null ? 'open' : 'redeemed',
    }));
}

export function createNewFormValues(
  prefill: Pick<
    ReceiptFormValues,
    'receiptCode' | 'storeId' | 'photoRef' | 'issuedAt'
  >,
  language: Language,
): ReceiptFormValues {
  const embeddedCents =
    prefill.receiptCode && parseEmbeddedAmountCents(prefill.receiptCode);
  return {
    ...prefill,
    amount:
      embeddedCents === null ? '' : formatAmountInput(embeddedCents, language),
    itemCount: '',
    note: '',
    redeemedAt: null,
  };
}

export function createEditFormValues(
  receipt: Receipt,
  language: Language,
): ReceiptFormValues {
  return {
    amount: formatAmountInput(receipt.amountCents, language),
    storeId: receipt.storeId,
    issuedAt: receipt.issuedAt,
    itemCount: receipt.itemCount?.toString() ?? '',
    receiptCode: getReceiptCode(receipt),
    note: receipt.note ?? '',
    photoRef: receipt.photoRef,
    redeemedAt: receipt.redeemedAt,
  };
}
