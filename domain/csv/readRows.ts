import Papa from 'papaparse';

export interface CsvRow {
  cells: string[];
  hasQuoteError: boolean;
}

function readLine(line: string, delimiter: string): CsvRow {
  const { data, errors } = Papa.parse<string[]>(line, { delimiter, newline: '\n' });
  return { cells: data[0] ?? [], hasQuoteError: errors.length > 0 };
}

/**
 * Splits `text`, whose line ending is LF, into rows. Empty rows are kept, so that an index maps to
 * the spreadsheet's row number.
 */
export function readRows(text: string, delimiter: string): CsvRow[] {
  const rows: CsvRow[] = [];
  let rowOffset = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta }) => {
      if (errors.length === 0) {
        rows.push({ cells: data, hasQuoteError: false });
      } else {
        // An unbalanced quote joins the following lines into one cell. Read each on its own.
        const lines = text.slice(rowOffset, meta.cursor).replace(/\n$/, '').split('\n');
        for (const line of lines) rows.push(readLine(line, delimiter));
      }
      rowOffset = meta.cursor;
    },
  });
  return rows;
}
