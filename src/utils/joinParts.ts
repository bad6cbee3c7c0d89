/** Joins the parts that are present, as in "Today · 13 items". */
export function joinParts(
  parts: (string | null | undefined | false)[],
  separator: string = ' · ',
): string {
  return parts.filter(Boolean).join(separator);
}
