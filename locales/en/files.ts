import type { CsvErrorCause } from '@/constants/csvErrorCauses';
import { formatCount } from '@/locales/en/formatCount';
import { formatNumber } from '@/locales/formatNumber';

/** `field` is the label of the column at fault, and `value` the text of its cell. */
type FormatCause = (field: string, value: string) => string;

const ORDERS_UNAVAILABLE =
  'Some orders could not be read. Close Sparkslip completely, open it and try again.';

const csvCauses: Record<CsvErrorCause, FormatCause> = {
  tooLarge: () => 'It is larger than 5 MB. Split it into smaller files.',
  workbook: () => 'This is a spreadsheet workbook. Save it as CSV first.',
  notText: () => 'It is not a text file. Save the list as “CSV UTF-8”.',
  empty: () => 'It has no item rows.',
  missingColumn: (field) => `It has no “${field}” column.`,
  duplicateColumn: (field, value) =>
    `Several columns give the ${field}: ${value}. Rename all but one.`,
  unclosedQuote: () => 'A quotation mark is opened and never closed.',
  missingValue: (field) => `${field} is empty.`,
  tooLong: (field) => `${field} is too long.`,
  unknownUnit: (_field, value) => `“${value}” is not a known unit.`,
  invalidStep: (_field, value) => `The step “${value}” is not a whole number from 1 to 9,999.`,
  invalidCutLength: (field, value) =>
    `${field} is “${value}”. Cut length must be Yes or No, and Yes needs the unit m.`,
  extraCells: () =>
    'The row has more cells than the header. Put text that holds a comma in quotation marks.',
  duplicateRow: (_field, value) => `It repeats row ${value}.`,
  tooManyItems: () => 'My items would pass its limit of 10,000.',
};

export const filesText = {
  backup: {
    section: 'Backup',
    export: 'Export backup',
    neverExported: 'Never exported',
    formatLastExport: (date: string): string => `Last export started ${date}`,
    import: 'Import backup',
    importSummary: 'Replaces all data on this phone',
    onlyCopy:
      'Your data is on this phone only. An exported file is the only copy that survives a lost or replaced phone.',
    exportFailedTitle: 'The backup was not exported',
    exportFailures: {
      tooLarge: 'It would be over 100 MB, which cannot be imported. Delete some old orders first.',
      ordersUnavailable: ORDERS_UNAVAILABLE,
      failed: 'The file could not be written or shared. Check the free space and try again.',
    },
    checking: 'Checking the file',
    importing: 'Importing the backup',
    rejectedTitle: 'This file cannot be imported',
    rejections: {
      unreadable: 'It could not be opened. Download it to the phone and try again.',
      tooLarge: 'It is larger than 100 MB.',
      corrupt: 'It is damaged, incomplete or not a JSON file.',
      foreign: 'It is not a Sparkslip backup.',
      newerFormat: 'It comes from a newer version of Sparkslip. Update the app first.',
      invalidData: 'It holds invalid data:',
    },
    nothingChanged: 'Nothing was changed.',
    confirmTitle: 'Replace all data?',
    formatConfirmMessage: (date: string): string =>
      `The backup of ${date} replaces everything on this phone.`,
    onPhone: 'This phone',
    inFile: 'The file',
    counts: {
      orders: 'Orders',
      ownItems: 'My items',
      changedPresets: 'Changed presets',
      suppliers: 'Suppliers',
      cartLines: 'Cart lines',
    },
    replaceAll: 'Replace all data',
    importFailures: {
      notSaved: {
        title: 'Imported, but not saved yet',
        message:
          'Free up space on the phone. If you close the app first, it opens with your earlier data.',
      },
      ordersUnavailable: { title: 'The backup was not imported', message: ORDERS_UNAVAILABLE },
    },
  },
  csvImport: {
    title: 'Import from CSV',
    summary: 'Add your firm’s part list to My items',
    introTitle: 'Bring in your part list',
    introMessage:
      'Save it as CSV with a Name and a Part number column. Maker, Specification, Unit and Category are optional.',
    chooseFile: 'Choose a CSV file',
    getTemplate: 'Export a template',
    exportItems: 'Export My items as CSV',
    exportTooLarge: {
      title: 'Too much for one CSV file',
      message: 'It would be over 5 MB, which cannot be imported. Export a backup instead.',
    },
    reading: 'Reading the file',
    importing: 'Importing items',
    rejectedTitle: 'This file cannot be imported',
    unreadable: 'It could not be opened. Download it to the phone and try again.',
    previewTitle: 'Preview',
    previewHint: 'Nothing changes until you import. Rejected rows are left out.',
    chooseAnother: 'Other file',
    statuses: { new: 'New', changed: 'Changed', unchanged: 'Unchanged', rejected: 'Rejected' },
    formatRowNumber: (rowNumber: number): string => `Row ${formatNumber(rowNumber)}`,
    formatImport: (count: number): string => `Import ${formatCount(count, 'item')}`,
    nothingToImport: 'Nothing to import',
    causes: csvCauses,
  },
};
