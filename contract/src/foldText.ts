/**
 * Reduces `text` to lowercase ASCII words for matching: "Süd", "Sued" and "SUD" all become "sud".
 * The result is a comparison key, never display text.
 */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/([aou])e+/g, '$1')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}
