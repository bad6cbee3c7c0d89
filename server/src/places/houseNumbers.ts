const MAX_RANGE_SPAN = 60;
const OTHER_NOTATION_COST = 0.15;

/**
 * Returns the numbers that an `addr:housenumber` value covers: 12 for "12a", 9 and 11 for "9-11"
 * and "9,11". A slash starts an Austrian staircase or door number, so "4/2" is only 4.
 */
export function listHouseNumbers(houseNumber: string): number[] {
  const numbers = houseNumber.split(/[,;]/).flatMap(part => {
    const match = /^\s*(\d{1,4})\s*[a-z]?(?:\s*[-–]\s*(\d+))?/i.exec(part);
    if (!match) {
      return [];
    }
    const first = Number(match[1]);
    const span = Number(match[2] ?? first) - first;
    if (span < 0 || span > MAX_RANGE_SPAN) {
      return [first];
    }
    const step = span % 2 === 0 ? 2 : 1;
    return Array.from(
      {length: span / step + 1},
      (_, index) => first + index * step,
    );
  });
  return [...new Set(numbers)];
}

/** Returns 0 if `houseNumber` is `typedNumber`, a small cost if it covers it, else Infinity. */
export function getHouseNumberCost(
  typedNumber: string,
  houseNumber: string,
): number {
  if (houseNumber.toLowerCase().replaceAll(' ', '') === typedNumber) {
    return 0;
  }
  const isCovered = listHouseNumbers(houseNumber).includes(
    parseInt(typedNumber, 10),
  );
  return isCovered ? OTHER_NOTATION_COST : Infinity;
}
