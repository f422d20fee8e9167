import type { CsvError } from './csvError';
import { REQUIRED_FIELDS, type ItemField } from './csvItem';
import { readRows } from './readRows';
import { matchHeader } from './vocabulary';

const DELIMITERS = [',', ';', '\t'];
const MAX_SEARCHED_ROWS = 100;
const MAX_SEARCHED_CHARACTERS = 32_000;

/** Fields whose columns are joined when a file has several, such as 規格 and 仕様. */
const JOINABLE_FIELDS: readonly ItemField[] = ['spec', 'note'];

export interface CsvHeader {
  delimiter: string;
  rowIndex: number;
  cells: string[];
  columnIndexes: Map<ItemField, number[]>;
}

function mapColumns(cells: readonly string[]): Map<ItemField, number[]> {
  const columnIndexes = new Map<ItemField, number[]>();
  const bestRanks = new Map<ItemField, number>();
  cells.forEach((cell, index) => {
    const match = matchHeader(cell);
    if (!match) return;
    const bestRank = bestRanks.get(match.field) ?? Infinity;
    if (match.rank < bestRank) {
      bestRanks.set(match.field, match.rank);
      columnIndexes.set(match.field, [index]);
    } else if (match.rank === bestRank) {
      columnIndexes.get(match.field)?.push(index);
    }
  });
  return columnIndexes;
}

/**
 * Returns the first row that names both required columns, under any delimiter. Failing that, it
 * returns the row that names the most columns, so that `validateHeader` can name the missing one.
 */
export function findHeader(text: string): CsvHeader {
  const searchedText = text.slice(0, MAX_SEARCHED_CHARACTERS);
  let bestHeader: CsvHeader = { delimiter: ',', rowIndex: 0, cells: [], columnIndexes: new Map() };
  for (const delimiter of DELIMITERS) {
    const rows = readRows(searchedText, delimiter).slice(0, MAX_SEARCHED_ROWS);
    for (const [rowIndex, { cells }] of rows.entries()) {
      const columnIndexes = mapColumns(cells);
      const header = { delimiter, rowIndex, cells, columnIndexes };
      if (REQUIRED_FIELDS.every((field) => columnIndexes.has(field))) return header;
      if (columnIndexes.size > bestHeader.columnIndexes.size) bestHeader = header;
    }
  }
  return bestHeader;
}

/** Returns one error for each required column that is missing and each ambiguous column. */
export function validateHeader({ cells, columnIndexes }: CsvHeader): CsvError[] {
  const errors: CsvError[] = [];
  for (const field of REQUIRED_FIELDS) {
    if (!columnIndexes.has(field)) errors.push({ rowNumber: null, cause: 'missingColumn', field });
  }
  for (const [field, indexes] of columnIndexes) {
    if (indexes.length > 1 && !JOINABLE_FIELDS.includes(field)) {
      const value = indexes.map((index) => cells[index]?.trim()).join(', ');
      errors.push({ rowNumber: null, cause: 'duplicateColumn', field, value });
    }
  }
  return errors;
}
