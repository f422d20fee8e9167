/** Joins the parts that hold text, so that an empty field leaves no gap. */
export function joinText(parts: readonly (string | undefined)[], separator: string): string {
  return parts
    .map((part) => part?.trim() ?? '')
    .filter((part) => part !== '')
    .join(separator);
}
