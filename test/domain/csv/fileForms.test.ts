import Encoding from 'encoding-japanese';

import {
  parseItemsCsv,
  parseItemsCsvInSteps,
  type CsvParseResult,
} from '@/domain/catalog/parseItemsCsv';
import { MAX_FILE_BYTES } from '@/constants/limits';

import { parseLines } from './csvFixtures';

const HEADER = ['品名', '品番', 'メーカー', '規格', '単位'];
const ROWS = [
  ['埋込スイッチ', 'WT5001', 'パナソニック', '15A 300V', '個'],
  ['VVFケーブル', '0012', '', '2.0mm×3心', '巻'],
];
const TABLE = [HEADER, ...ROWS];
const EXPECTED_ITEMS = [
  {
    name: '埋込スイッチ',
    partNumber: 'WT5001',
    maker: 'パナソニック',
    spec: '15A 300V',
    unit: 'pcs',
  },
  { name: 'VVFケーブル', partNumber: '0012', maker: '', spec: '2.0mm×3心', unit: 'roll' },
];

function joinTable(table: string[][], delimiter = ',', lineEnding = '\r\n'): string {
  return table.map((cells) => cells.join(delimiter) + lineEnding).join('');
}

function encodeShiftJis(text: string): Uint8Array {
  return Uint8Array.from(Encoding.convert(Encoding.stringToCode(text), 'SJIS', 'UNICODE'));
}

function expectCleanItems(result: CsvParseResult): void {
  expect(result).toMatchObject({ items: EXPECTED_ITEMS, errors: [] });
}

const CLEAN_TEXT = joinTable(TABLE);

describe('parseItemsCsv: file forms', () => {
  it.each([
    ['UTF-8', Buffer.from(CLEAN_TEXT)],
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${CLEAN_TEXT}`)],
    ['UTF-16LE with tabs', Buffer.from(`\ufeff${joinTable(TABLE, '\t')}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${CLEAN_TEXT}`, 'utf16le').swap16()],
    ['Shift_JIS', encodeShiftJis(CLEAN_TEXT)],
  ])('reads %s', (_encoding, bytes) => {
    expectCleanItems(parseItemsCsv(bytes));
  });

  it.each([
    ['semicolons', joinTable(TABLE, ';')],
    ['tabs', joinTable(TABLE, '\t')],
    ['a delimiter hint', `sep=;\r\n${joinTable(TABLE, ';')}`],
    ['LF', joinTable(TABLE, ',', '\n')],
    ['CR', joinTable(TABLE, ',', '\r')],
    ['mixed line endings', joinTable([HEADER], ',', '\n') + joinTable(ROWS)],
    ['no final line ending', CLEAN_TEXT.trimEnd()],
    ['title rows', `資材一覧, 2027年1月, 本社\r\n\r\n品名\r\n${joinTable(TABLE, ';')}`],
    ['empty rows', joinTable(TABLE.flatMap((cells) => [[], cells, ['', ' ', '']]))],
    ['a repeated header', joinTable(ROWS.flatMap((cells) => [HEADER, cells]))],
    ['extra columns', joinTable(TABLE.map((cells, index) => [`No${index}`, ...cells, '', '単価']))],
    ['another column order', joinTable(TABLE.map((cells) => [...cells].reverse()))],
    ['quotes on every cell', joinTable(TABLE.map((cells) => cells.map((cell) => `"${cell}"`)))],
    ['padded cells', joinTable(TABLE.map((cells) => cells.map((cell) => ` ${cell}\u3000`)))],
  ])('reads a file with %s', (_form, text) => {
    expectCleanItems(parseLines(text));
  });

  it.each([
    'Name,Part number,Maker,Specification,Unit',
    'NAME,part_number,maker,spec,UNIT',
    'Item name,Part No.,Manufacturer,Specs,UOM',
    'Description,Part #,Brand,Size,Units',
    'Ｎａｍｅ,ＰａｒｔＮｕｍｂｅｒ,Ｍａｋｅｒ,Ｓｐｅｃ,Ｕｎｉｔ',
    '名　称,型 番,ﾒｰｶｰ,仕様,単位',
    '品名（必須）,品番※,メーカー名,規格・仕様,"単\n位"',
  ])('reads the header %j', (header) => {
    expectCleanItems(parseLines(header, joinTable(ROWS)));
  });

  it('case 15: keeps a Shift_JIS field that ends in byte 0x5C, and a circled digit', () => {
    const bytes = Buffer.from(
      '9569 96bc 2c 9569 94d4 0d0a 22 8365 8358 8367 8b40 8d5c 22 2c 8740 0d0a'.replace(/ /g, ''),
      'hex',
    );
    expect(parseItemsCsv(bytes)).toMatchObject({
      items: [{ name: 'テスト機構', partNumber: '①' }],
      errors: [],
    });
  });

  it('prefers an exact header to a vague or annotated one', () => {
    const { items } = parseLines('Item,品名(カナ),品名,SKU,品番', '1,ﾊｺ,箱,900,B1');
    expect(items).toMatchObject([{ name: '箱', partNumber: 'B1' }]);
  });

  it('ignores a comment column beside the note column', () => {
    const { items } = parseLines('Name,Part number,Comment,Note', 'Box,B1,Checked,Deep');
    expect(items).toMatchObject([{ note: 'Deep' }]);
  });

  it('joins two specification columns', () => {
    const { items } = parseLines('品名,品番,規格,仕様', 'Switch,S1,15A,White', 'Box,B1,,Deep');
    expect(items.map((item) => item.spec)).toEqual(['15A White', 'Deep']);
  });

  it('numbers rows as a spreadsheet does', () => {
    const { items } = parseLines('Title', '', 'Name,Part number,Note', 'A,1,"x\ny"', '', 'B,2');
    expect(items.map((item) => item.rowNumber)).toEqual([4, 6]);
  });
});

describe('parseItemsCsv: refused files', () => {
  it.each([
    ['an .xlsx file', 'workbook', Buffer.from('504b030414000600', 'hex')],
    ['an .xls file', 'workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['a PNG image', 'notText', Buffer.from('89504e470d0a1a0a0000000d4948445200000001', 'hex')],
    ['a file with a zero byte', 'notText', Buffer.from('Name,Part number\nA\0B,1\n')],
    ['a PDF file', 'notText', Buffer.from('%PDF-1.7\n1 0 obj')],
    ['a file of no bytes', 'empty', Buffer.alloc(0)],
    ['a file of empty cells', 'empty', Buffer.from('\ufeff,,\r\n,,\r\n')],
    ['a header without rows', 'empty', Buffer.from(joinTable([HEADER]))],
    ['a file over the size limit', 'tooLarge', Buffer.alloc(MAX_FILE_BYTES.csv + 1, 'a')],
  ])('refuses %s as %s', (_file, cause, bytes) => {
    expect(parseItemsCsv(bytes)).toEqual({ items: [], errors: [{ rowNumber: null, cause }] });
  });

  it.each([
    ['Name;Maker', ['partNumber']],
    ['品番,単位', ['name']],
    ['Switch,WT5001', ['name', 'partNumber']],
  ])('names the columns that %j lacks', (header, fields) => {
    expect(parseLines(header, 'a,b').errors).toEqual(
      fields.map((field) => ({ rowNumber: null, cause: 'missingColumn', field })),
    );
  });

  it('refuses two part number columns, and names them', () => {
    expect(parseLines('品名,品番,型番', 'Switch,100,WT5001').errors).toEqual([
      { rowNumber: null, cause: 'duplicateColumn', field: 'partNumber', value: '品番, 型番' },
    ]);
  });
});

describe('parseItemsCsvInSteps', () => {
  it('reports rising progress through a 10,000-row file', () => {
    const lines = Array.from({ length: 10_000 }, (_, index) => `Item,P${index}\n`);
    const steps = parseItemsCsvInSteps(Buffer.from(`Name,Part number\n${lines.join('')}`));
    const fractions: number[] = [];
    let step = steps.next();
    for (; !step.done; step = steps.next()) fractions.push(step.value);

    expect(step.value.items).toHaveLength(10_000);
    expect(new Set(fractions).size).toBeGreaterThanOrEqual(20);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.every((fraction) => fraction >= 0 && fraction <= 1)).toBe(true);
  });
});
