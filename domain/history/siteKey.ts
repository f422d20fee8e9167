/** Returns a key that is equal for site names that differ only in character width, case or spacing. */
export function getSiteKey(siteName: string): string {
  return siteName.normalize('NFKC').toLowerCase().replace(/\s+/g, '');
}
