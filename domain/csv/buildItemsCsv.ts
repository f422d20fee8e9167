import type { Language } from '@/constants/languages';
import { MAX_FILE_BYTES } from '@/constants/limits';
import type { CatalogItem } from '@/domain/catalog/catalogItem';
import { countUtf8Bytes } from '@/domain/text/countUtf8Bytes';

import { cleanItemFields } from './cellText';
import { ITEM_FIELDS } from './csvItem';
import { CSV_TEXT } from './csvText';
import { formatCsv } from './formatCsv';

/** Returns a file that imports again unchanged. With no items, it is the header-only template. */
export function buildItemsCsv(ownItems: readonly CatalogItem[], language: Language): string {
  const text = CSV_TEXT[language];
  const header = ITEM_FIELDS.map((field) => text.columns[field]);
  const rows = ownItems.map((item) => {
    const cells = {
      ...cleanItemFields(item),
      category: text.categories[item.category],
      unit: text.units[item.unit],
      isCutLength: item.isCutLength ? text.yes : text.no,
    };
    return ITEM_FIELDS.map((field) => cells[field]);
  });
  return formatCsv([header, ...rows]);
}

/** Returns whether the import would refuse `csvText`, saved as UTF-8, as too large. */
export function exceedsImportLimit(csvText: string): boolean {
  return countUtf8Bytes(csvText) > MAX_FILE_BYTES.csv;
}
