/** Matches "7,45", "7.45" and "7 ,45", but no part of a date, time, percentage or volume. */
const AMOUNT_PATTERN =
  /(?<!\d[.,:]?)(\d{1,3}) ?[.,]{1,2} ?(\d{2})(?![.,:]?\d| ?(?:%|uhr|l\b))/gi;

/** Returns every money amount in `text`, in cents. */
export function findAmounts(text: string): number[] {
  return [...text.matchAll(AMOUNT_PATTERN)].map(([, euros, cents]) =>
    Number(euros + cents),
  );
}

export function removeAmounts(text: string): string {
  return text.replace(AMOUNT_PATTERN, ' ');
}
