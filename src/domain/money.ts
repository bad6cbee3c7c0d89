import type {ParseResult} from '../types/parseResult';
import type {Language} from '../types/settings';

export const MAX_AMOUNT_CENTS = 99_999;

const CURRENCY_PATTERN = /^(€|euro?)|(€|euro?)$/gi;
// "3,-" is the German spelling of a whole amount.
const AMOUNT_PATTERN = /^([-−]?)(\d*)(?:[.,](?:[-–]|(\d*)))?$/;

// Chosen by language and never by country: de-AT would put the symbol first.
const AMOUNT_FORMATS: Record<Language, Intl.NumberFormat> = {
  de: new Intl.NumberFormat('de-DE', {style: 'currency', currency: 'EUR'}),
  en: new Intl.NumberFormat('en-IE', {style: 'currency', currency: 'EUR'}),
};

type AmountError =
  | 'amountMissing'
  | 'amountNotANumber'
  | 'amountTooPrecise'
  | 'amountNotPositive'
  | 'amountTooLarge';

/** Parses a typed amount with a decimal comma or point, without floating-point arithmetic. */
export function parseAmountCents(
  text: string,
): ParseResult<number, AmountError> {
  const numberText = text.trim().replace(CURRENCY_PATTERN, '').trim();
  if (numberText === '') {
    return {isValid: false, error: 'amountMissing'};
  }
  const match = AMOUNT_PATTERN.exec(numberText);
  if (match === null) {
    return {isValid: false, error: 'amountNotANumber'};
  }
  const [, sign, euroDigits, centDigits = ''] = match;
  if (centDigits.length > 2) {
    return {isValid: false, error: 'amountTooPrecise'};
  }
  const amountCents = Number(euroDigits + centDigits.padEnd(2, '0'));
  if (sign !== '' || amountCents === 0) {
    return {isValid: false, error: 'amountNotPositive'};
  }
  if (amountCents > MAX_AMOUNT_CENTS) {
    return {isValid: false, error: 'amountTooLarge'};
  }
  return {isValid: true, value: amountCents};
}

/** Returns "€3.25" or "3,25 €". */
export function formatAmount(amountCents: number, language: Language): string {
  return AMOUNT_FORMATS[language].format(amountCents / 100);
}

/** Returns "3.25" or "3,25", as the amount field shows it. */
export function formatAmountInput(
  amountCents: number,
  language: Language,
): string {
  return formatAmount(amountCents, language).replace('€', '').trim();
}

export function sumAmountCents(
  records: readonly {amountCents: number}[],
): number {
  return records.reduce((sum, record) => sum + record.amountCents, 0);
}
