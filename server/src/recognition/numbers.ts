export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 for an empty list. */
export function getMean(values: number[]): number {
  return values.length > 0 ? getSum(values) / values.length : 0;
}

/** Returns the value at `fraction` of the sorted list, or 0 for an empty list. */
export function getQuantile(values: number[], fraction: number): number {
  const index = Math.floor((values.length - 1) * fraction);
  return values.toSorted((a, b) => a - b)[index] ?? 0;
}

export function getMedian(values: number[]): number {
  return getQuantile(values, 0.5);
}

export function clampNumber(
  value: number,
  minimum: number,
  maximum: number,
): number {
  return Math.min(Math.max(value, minimum), maximum);
}
