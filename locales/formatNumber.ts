/** Groups thousands with commas, as both languages do. Faster than `Intl` on Hermes. */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}
