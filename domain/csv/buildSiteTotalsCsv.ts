import type { Language } from '@/constants/languages';
import type { SiteTotal } from '@/domain/history/siteTotals';

import { CSV_TEXT } from './csvText';
import { formatCsv } from './formatCsv';

/** Every row names the site, so that the files of several sites can be pasted into one sheet. */
export function buildSiteTotalsCsv(
  siteName: string,
  totals: readonly SiteTotal[],
  language: Language,
): string {
  const { columns, totalsColumns, units } = CSV_TEXT[language];
  const header = [
    totalsColumns.siteName,
    columns.name,
    columns.partNumber,
    columns.maker,
    columns.spec,
    totalsColumns.totalQty,
    columns.unit,
    totalsColumns.orderCount,
  ];
  const rows = totals.map((total) => [
    siteName.trim(),
    total.name.trim(),
    total.partNumber.trim(),
    total.maker.trim(),
    total.spec.trim(),
    total.totalQty,
    units[total.unit],
    total.orderCount,
  ]);
  return formatCsv([header, ...rows]);
}
