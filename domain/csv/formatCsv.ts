import Papa from 'papaparse';

import { ESCAPE_PATTERN } from './cellText';

/** Japanese Excel reads a file without this mark as Shift_JIS. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_ENDING = '\r\n';

/** Returns CSV text, to be saved as UTF-8, in which a spreadsheet runs no cell as a formula. */
export function formatCsv(rows: (string | number)[][]): string {
  const text = Papa.unparse(rows, { newline: LINE_ENDING, escapeFormulae: ESCAPE_PATTERN });
  return BYTE_ORDER_MARK + text + LINE_ENDING;
}
