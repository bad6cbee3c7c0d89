import type {ParseResult} from '../types/parseResult';

export const MAX_ITEM_COUNT = 9999;
export const SINGLE_USE_DEPOSIT_CENTS = 25;

/** Parses a typed count of bottles and cans. Empty text is null, because the field is optional. */
export function parseItemCount(
  text: string,
): ParseResult<number | null, 'itemCountInvalid'> {
  const digits = text.trim();
  if (digits === '') {
    return {isValid: true, value: null};
  }
  if (!/^\d+$/.test(digits) || Number(digits) > MAX_ITEM_COUNT) {
    return {isValid: false, error: 'itemCountInvalid'};
  }
  return {isValid: true, value: Number(digits)};
}

/** Returns the number of single-use containers that add up to `amountCents`, or null. */
export function suggestItemCount(amountCents: number): number | null {
  return amountCents % SINGLE_USE_DEPOSIT_CENTS === 0
    ? amountCents / SINGLE_USE_DEPOSIT_CENTS
    : null;
}
