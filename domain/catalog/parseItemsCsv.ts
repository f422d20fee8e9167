import Encoding from 'encoding-japanese';

import { MAX_FILE_BYTES } from '@/constants/limits';
import type { CsvErrorCause } from '@/constants/csvErrorCauses';
import type { CsvError } from '@/domain/csv/csvError';
import type { CsvItem, CsvParseResult } from '@/domain/csv/csvItem';
import { findHeader, validateHeader, type CsvHeader } from '@/domain/csv/findHeader';
import { parseItemRecord } from '@/domain/csv/parseItemRecord';
import { readRecord } from '@/domain/csv/readRecord';
import { readRows, type CsvRow } from '@/domain/csv/readRows';

export type { CsvItem, CsvParseResult };

const ROWS_PER_STEP = 250;
/** The progress reported once the text is decoded, and once it is split into rows. */
const DECODED_PROGRESS = 0.2;
const SPLIT_PROGRESS = 0.3;

const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04], // ZIP: .xlsx, .numbers, .ods
  [0xd0, 0xcf, 0x11, 0xe0], // Compound File: .xls, password-protected .xlsx
];

const BINARY_PATTERN = /^%PDF|[\0-\x08\x1b]/;
const CONTENT_PATTERN = /[^\s,;"]/;
/** Excel's delimiter hint. Excel does not show it as a row. */
const DELIMITER_HINT_PATTERN = /^"?sep=."?\n/i;

function refuseFile(cause: CsvErrorCause): CsvParseResult {
  return { items: [], errors: [{ rowNumber: null, cause }] };
}

function isWorkbook(bytes: Uint8Array): boolean {
  return WORKBOOK_SIGNATURES.some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
}

/** Binary data with a zero byte decodes as UTF-16, to text that has no line break. */
function isBinary(bytes: Uint8Array, text: string): boolean {
  return BINARY_PATTERN.test(text) || (bytes.includes(0) && !text.includes('\n'));
}

/** Returns the text with LF line endings and no byte order mark. */
function decodeText(bytes: Uint8Array): string {
  return Encoding.convert(bytes, { to: 'UNICODE', from: 'AUTO', type: 'string' })
    .replace(/\ufeff/g, '')
    .replace(/\r\n?/g, '\n')
    .replace(DELIMITER_HINT_PATTERN, '');
}

function hasText(cell: string | undefined): boolean {
  return cell !== undefined && cell.trim() !== '';
}

/** False for a row that is empty in every known column, and for a repeat of the header. */
function isDataRow({ cells, hasQuoteError }: CsvRow, header: CsvHeader): boolean {
  if (hasQuoteError) return true;
  for (const indexes of header.columnIndexes.values()) {
    if (indexes.some((index) => hasText(cells[index]) && cells[index] !== header.cells[index])) {
      return true;
    }
  }
  return false;
}

function findStructureError(row: CsvRow, header: CsvHeader, rowNumber: number): CsvError | null {
  if (row.hasQuoteError) return { rowNumber, cause: 'unclosedQuote' };
  const extraCell = row.cells.slice(header.cells.length).find(hasText);
  return extraCell ? { rowNumber, cause: 'extraCells', value: extraCell.trim() } : null;
}

/** Parses like `parseItemsCsv`, and yields the completed fraction (0 to 1) between steps. */
export function* parseItemsCsvInSteps(bytes: Uint8Array): Generator<number, CsvParseResult> {
  if (isWorkbook(bytes)) return refuseFile('workbook');
  if (bytes.length > MAX_FILE_BYTES.csv) return refuseFile('tooLarge');

  // Decoding is the longest step and cannot be split, so the caller gets to show progress first.
  yield 0;
  const text = decodeText(bytes);
  if (!CONTENT_PATTERN.test(text)) return refuseFile('empty');
  yield DECODED_PROGRESS;

  const header = findHeader(text);
  if (header.columnIndexes.size === 0 && isBinary(bytes, text)) return refuseFile('notText');
  const headerErrors = validateHeader(header);
  if (headerErrors.length > 0) return { items: [], errors: headerErrors };

  const rows = readRows(text, header.delimiter).slice(header.rowIndex + 1);
  const unitIndex = header.columnIndexes.get('unit')?.[0];
  const isUnitRequired =
    unitIndex !== undefined &&
    rows.some((row) => hasText(row.cells[unitIndex]) && isDataRow(row, header));

  const items: CsvItem[] = [];
  const errors: CsvError[] = [];
  const cellsAbove: string[] = [];
  for (const [index, row] of rows.entries()) {
    if (index % ROWS_PER_STEP === 0) {
      yield SPLIT_PROGRESS + ((1 - SPLIT_PROGRESS) * index) / rows.length;
    }
    if (!isDataRow(row, header)) continue;
    const rowNumber = header.rowIndex + index + 2;
    const record = readRecord(row.cells, header, cellsAbove);
    const result =
      findStructureError(row, header, rowNumber) ??
      parseItemRecord(record, rowNumber, isUnitRequired);
    if ('cause' in result) errors.push(result);
    else items.push(result);
  }
  return items.length + errors.length > 0 ? { items, errors } : refuseFile('empty');
}

/** Reads a part list as a spreadsheet saves it. `docs/csv.md` lists the accepted forms. */
export function parseItemsCsv(bytes: Uint8Array): CsvParseResult {
  const steps = parseItemsCsvInSteps(bytes);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
