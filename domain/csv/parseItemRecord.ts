import { MAX_ITEM_TEXT_LENGTH } from '@/constants/limits';
import { parseQuantity } from '@/domain/cart/parseQuantity';
import { DEFAULT_CUT_LENGTH_STEP } from '@/domain/catalog/catalogItem';
import { validateOptionalText } from '@/domain/text/fieldError';

import type { CsvErrorCause } from '@/constants/csvErrorCauses';
import type { CsvError } from './csvError';
import { ITEM_FIELDS, REQUIRED_FIELDS, TEXT_FIELDS, type CsvItem, type ItemField } from './csvItem';
import type { CsvRecord } from './readRecord';
import { parseCategory, parseFlag, parseUnit } from './vocabulary';

/** The `.0` or `.00` that a spreadsheet's number format adds to an integer. */
const ZERO_FRACTION_PATTERN = /[.,]0{1,2}$/;

/** An empty text cell states an empty value. Any other empty cell states nothing. */
function isProvided(record: CsvRecord, field: ItemField): boolean {
  return field in MAX_ITEM_TEXT_LENGTH ? record[field] !== undefined : Boolean(record[field]);
}

/**
 * `isUnitRequired` is true when other rows of the file state a unit. An empty unit cell is then an
 * omission, and a default could turn metres of cable into pieces.
 */
export function parseItemRecord(
  record: CsvRecord,
  rowNumber: number,
  isUnitRequired: boolean,
): CsvItem | CsvError {
  function createError(cause: CsvErrorCause, field: ItemField): CsvError {
    const value = record[field];
    return value ? { rowNumber, cause, field, value } : { rowNumber, cause, field };
  }

  for (const field of REQUIRED_FIELDS) {
    if (!record[field]) return createError('missingValue', field);
  }
  for (const field of TEXT_FIELDS) {
    const lengthError = validateOptionalText(record[field] ?? '', MAX_ITEM_TEXT_LENGTH[field]);
    if (lengthError) return createError('tooLong', field);
  }

  const isCutLength = record.isCutLength ? parseFlag(record.isCutLength) : false;
  if (isCutLength === undefined) return createError('invalidCutLength', 'isCutLength');

  if (!record.unit && isUnitRequired && !isCutLength) return createError('missingValue', 'unit');
  const defaultUnit = isCutLength ? 'm' : 'pcs';
  const unit = record.unit ? parseUnit(record.unit) : defaultUnit;
  if (unit === undefined) return createError('unknownUnit', 'unit');
  if (isCutLength && unit !== 'm') return createError('invalidCutLength', 'unit');

  const defaultStep = isCutLength ? DEFAULT_CUT_LENGTH_STEP : 1;
  const step = record.step
    ? parseQuantity(record.step.replace(ZERO_FRACTION_PATTERN, ''))
    : defaultStep;
  if (step === null || step === 0) return createError('invalidStep', 'step');

  return {
    rowNumber,
    name: record.name ?? '',
    partNumber: record.partNumber ?? '',
    maker: record.maker ?? '',
    spec: record.spec ?? '',
    category: record.category ? parseCategory(record.category) : 'other',
    unit,
    step,
    isCutLength,
    note: record.note ?? '',
    providedFields: ITEM_FIELDS.filter(
      (field) => isProvided(record, field) || (field === 'unit' && isCutLength),
    ),
  };
}
