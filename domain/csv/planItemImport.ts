import { MAX_COUNT } from '@/constants/limits';
import { createOwnItem, type CatalogItem } from '@/domain/catalog/catalogItem';

import { cleanItemFields } from './cellText';
import type { CsvError } from './csvError';
import type { CsvItem, CsvParseResult } from './csvItem';
import { matchItems } from './matchItems';

export type ItemImportRow =
  | { status: 'new' | 'changed' | 'unchanged'; rowNumber: number; item: CatalogItem }
  | { status: 'rejected'; rowNumber: number; error: CsvError };

export type ItemImportStatus = ItemImportRow['status'];

export interface ItemImportPlan {
  /** In file order. An error that refuses the whole file has no row here. */
  rows: ItemImportRow[];
  counts: Record<ItemImportStatus, number>;
  /** The new and the changed items. */
  itemsToSave: CatalogItem[];
}

function rejectRow(rowNumber: number, error: Omit<CsvError, 'rowNumber'>): ItemImportRow {
  return { status: 'rejected', rowNumber, error: { ...error, rowNumber } };
}

function planUpdate(storedItem: CatalogItem, csvItem: CsvItem, timestamp: string): ItemImportRow {
  const { rowNumber, providedFields } = csvItem;
  const storedFields = cleanItemFields(storedItem);
  const changedFields = providedFields.filter((field) => csvItem[field] !== storedFields[field]);
  if (changedFields.length === 0) return { status: 'unchanged', rowNumber, item: storedItem };

  // The stored step and cut-length flag describe the old unit, so a new unit replaces them too.
  if (changedFields.includes('unit')) changedFields.push('step', 'isCutLength');
  const changes = Object.fromEntries(changedFields.map((field) => [field, csvItem[field]]));
  return {
    status: 'changed',
    rowNumber,
    item: { ...storedItem, ...changes, updatedAt: timestamp },
  };
}

/** Computes what importing `parseResult` would do to `ownItems`, and changes nothing. */
export function planItemImport(
  ownItems: readonly CatalogItem[],
  parseResult: CsvParseResult,
  createId: () => string,
  timestamp: string,
): ItemImportPlan {
  const { storedItems, originalRows } = matchItems(parseResult.items, ownItems);
  let itemCount = ownItems.length;

  const rows = parseResult.items.map((csvItem): ItemImportRow => {
    const { rowNumber } = csvItem;
    const storedItem = storedItems.get(csvItem);
    if (storedItem) return planUpdate(storedItem, csvItem, timestamp);

    const originalRow = originalRows.get(csvItem);
    if (originalRow) {
      return rejectRow(rowNumber, { cause: 'duplicateRow', value: String(originalRow.rowNumber) });
    }
    if (itemCount >= MAX_COUNT.ownItems) return rejectRow(rowNumber, { cause: 'tooManyItems' });

    itemCount += 1;
    const item = createOwnItem(cleanItemFields(csvItem), createId(), timestamp);
    return { status: 'new', rowNumber, item };
  });
  for (const error of parseResult.errors) {
    if (error.rowNumber !== null) rows.push(rejectRow(error.rowNumber, error));
  }
  rows.sort((first, second) => first.rowNumber - second.rowNumber);

  const counts = { new: 0, changed: 0, unchanged: 0, rejected: 0 };
  const itemsToSave: CatalogItem[] = [];
  for (const row of rows) {
    counts[row.status] += 1;
    if (row.status === 'new' || row.status === 'changed') itemsToSave.push(row.item);
  }
  return { rows, counts, itemsToSave };
}
