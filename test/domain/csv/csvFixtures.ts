import { createOwnItem, type CatalogItem, type ItemFields } from '@/domain/catalog/catalogItem';
import { parseItemsCsv, type CsvParseResult } from '@/domain/catalog/parseItemsCsv';
import { planItemImport, type ItemImportPlan } from '@/domain/csv/planItemImport';

const CREATED_AT = '2027-01-01T00:00:00.000Z';
export const IMPORTED_AT = '2027-01-10T00:00:00.000Z';

export function parseLines(...lines: string[]): CsvParseResult {
  return parseItemsCsv(Buffer.from(lines.join('\n')));
}

export function createItem(id: string, overrides: Partial<ItemFields> = {}): CatalogItem {
  const fields: ItemFields = {
    name: 'Cable',
    partNumber: 'VCT1',
    maker: '',
    spec: '',
    category: 'other',
    unit: 'pcs',
    step: 1,
    isCutLength: false,
    note: '',
  };
  return createOwnItem({ ...fields, ...overrides }, id, CREATED_AT);
}

export function planLines(ownItems: readonly CatalogItem[], ...lines: string[]): ItemImportPlan {
  let idCount = 0;
  const createId = (): string => `new-${(idCount += 1)}`;
  return planItemImport(ownItems, parseLines(...lines), createId, IMPORTED_AT);
}
