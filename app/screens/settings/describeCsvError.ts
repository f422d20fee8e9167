import type { CsvError } from '@/domain/csv/csvError';
import type { Translation } from '@/locales/translations';

export function describeCsvError(
  { cause, field, value = '' }: CsvError,
  text: Translation,
): string {
  return text.csvImport.causes[cause](field ? text.item.fields[field] : '', value);
}
