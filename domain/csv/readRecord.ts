import { cleanCellText, DITTO_MARKS, unescapeCellText } from './cellText';
import type { ItemField } from './csvItem';
import type { CsvHeader } from './findHeader';

/** The text of one row by field. A field is absent when the file has no column for it. */
export type CsvRecord = Partial<Record<ItemField, string>>;

/** `cellsAbove` holds each column's text in the previous row, for ditto marks; it is updated. */
export function readRecord(
  cells: readonly string[],
  header: CsvHeader,
  cellsAbove: string[],
): CsvRecord {
  const record: CsvRecord = {};
  header.columnIndexes.forEach((indexes, field) => {
    let fieldText = '';
    for (const index of indexes) {
      const cell = cleanCellText(cells[index] ?? '', field);
      const text = DITTO_MARKS.includes(cell) ? (cellsAbove[index] ?? '') : unescapeCellText(cell);
      cellsAbove[index] = text;
      fieldText = fieldText && text ? `${fieldText} ${text}` : fieldText || text;
    }
    record[field] = fieldText;
  });
  return record;
}
