const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

/** Trims `text` and reduces each run of whitespace, as in a pasted address, to one space. */
export function normalizeWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Cuts `text` to at most `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE_PATTERN, '');
}
