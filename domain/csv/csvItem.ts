import type { ItemFields } from '@/domain/catalog/catalogItem';

import type { CsvError } from './csvError';

export type ItemField = keyof ItemFields;

/** Every item field, in the column order of an export. */
export const ITEM_FIELDS: readonly ItemField[] = [
  'name',
  'partNumber',
  'maker',
  'spec',
  'category',
  'unit',
  'step',
  'isCutLength',
  'note',
];

export const REQUIRED_FIELDS = ['name', 'partNumber'] as const;
export const TEXT_FIELDS = ['name', 'partNumber', 'maker', 'spec', 'note'] as const;

export interface CsvItem extends ItemFields {
  /** The row number that a spreadsheet shows. */
  rowNumber: number;
  /** The fields that the row states. The others hold defaults and never replace a stored value. */
  providedFields: readonly ItemField[];
}

export interface CsvParseResult {
  items: CsvItem[];
  errors: CsvError[];
}
