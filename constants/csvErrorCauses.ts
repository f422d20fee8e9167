export type CsvErrorCause =
  // Causes that refuse the whole file.
  | 'tooLarge'
  | 'workbook'
  | 'notText'
  | 'empty'
  | 'missingColumn'
  | 'duplicateColumn'
  // Causes that reject one row.
  | 'unclosedQuote'
  | 'missingValue'
  | 'tooLong'
  | 'unknownUnit'
  | 'invalidStep'
  | 'invalidCutLength'
  | 'extraCells'
  | 'duplicateRow'
  | 'tooManyItems';
