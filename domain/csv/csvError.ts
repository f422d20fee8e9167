import type { CsvErrorCause } from '@/constants/csvErrorCauses';
import type { ItemFields } from '@/domain/catalog/catalogItem';

export interface CsvError {
  /** The row number that a spreadsheet shows, or null when the whole file is refused. */
  rowNumber: number | null;
  cause: CsvErrorCause;
  field?: keyof ItemFields;
  /** The cell text at fault. For `duplicateRow`, the number of the row that is repeated. */
  value?: string;
}
