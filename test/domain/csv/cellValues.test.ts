import { parseLines } from './csvFixtures';

/** Parses one valid row with the given further columns. */
function parseCells(headers: string, cells: string): ReturnType<typeof parseLines> {
  return parseLines(`Name,Part number,${headers}`, `Item,P1,${cells}`);
}

describe('parseItemsCsv: values', () => {
  it.each(['0012', '1E3', '1.50', '1-2', 'TRUE', 'ＷＴ５００１', '1/2"'])(
    'keeps the part number %s as text',
    (partNumber) => {
      expect(parseLines('Name,Part number', `Item,${partNumber}`).items).toMatchObject([
        { partNumber },
      ]);
    },
  );

  it('reads a part number written as a text formula', () => {
    expect(parseLines('Name,Part number', 'Item,="0012"').items[0]?.partNumber).toBe('0012');
  });

  it.each([
    ['pcs', ['個', '台', '枚', '面', 'ｹ', 'PCS.', 'pieces', 'EA']],
    ['m', ['m', 'Ｍ', 'メートル', 'metres']],
    ['roll', ['巻', 'Rolls']],
    ['box', ['箱', 'boxes']],
    ['set', ['組', 'ｾｯﾄ', 'set']],
    ['rigidLength', ['本', 'length']],
    ['bag', ['袋', 'bag']],
  ])('reads the spellings of the unit %s', (unit, spellings) => {
    const units = spellings.map((spelling) => parseCells('Unit', spelling).items[0]?.unit);
    expect(units).toEqual(spellings.map(() => unit));
  });

  it.each([
    ['ケーブル', 'cable'],
    ['電線管', 'conduit'],
    ['wiring devices', 'device'],
    ['ﾎﾞｯｸｽ', 'box'],
    ['照明器具', 'lighting'],
    ['Tools', 'other'],
  ])('reads the category %s as %s', (text, category) => {
    expect(parseCells('Category', text).items).toMatchObject([{ category }]);
  });

  it.each([
    ['１０', 10],
    ['"1,000"', 1000],
    ['5.00', 5],
  ])('reads the step %s', (text, step) => {
    expect(parseCells('Step', text).items).toMatchObject([{ step }]);
  });

  it('gives a cut-length item metres and a step of 10', () => {
    expect(parseCells('切り売り', '○').items).toMatchObject([
      { isCutLength: true, unit: 'm', step: 10 },
    ]);
  });

  it.each([
    ['no unit column', 'Maker'],
    ['an entirely empty unit column', 'Unit'],
  ])('defaults to pieces in a file with %s', (_form, header) => {
    expect(parseCells(header, '').items).toMatchObject([{ unit: 'pcs', step: 1 }]);
  });

  it('keeps a line break in a note only', () => {
    expect(parseCells('Spec,Note', '"15A\r\n300V","a\r\nb"').items).toMatchObject([
      { spec: '15A 300V', note: 'a\nb' },
    ]);
  });

  it('reads a ditto mark as the cell above', () => {
    const { items } = parseLines('品名,品番,単位', '電線管,E19,本', '〃,E25,〃', '同上,E31,〃');
    expect(items[2]).toMatchObject({ name: '電線管', partNumber: 'E31', unit: 'rigidLength' });
  });

  it('measures length in code points', () => {
    expect(parseCells('Maker', '𠮷'.repeat(60)).errors).toEqual([]);
  });
});

describe('parseItemsCsv: rejected rows', () => {
  it.each([
    [',P2,m', { cause: 'missingValue', field: 'name' }],
    ['Cable, ,m', { cause: 'missingValue', field: 'partNumber' }],
    ['Cable,P2,', { cause: 'missingValue', field: 'unit' }],
    [`Cable,${'9'.repeat(61)},m`, { cause: 'tooLong', field: 'partNumber', value: '9'.repeat(61) }],
    ['Cable,P2,kg', { cause: 'unknownUnit', field: 'unit', value: 'kg' }],
    ['Cable,P2,m,0', { cause: 'invalidStep', field: 'step', value: '0' }],
    ['Cable,P2,m,1.5', { cause: 'invalidStep', field: 'step', value: '1.5' }],
    ['Cable,P2,m,1.000', { cause: 'invalidStep', field: 'step', value: '1.000' }],
    ['Cable,P2,m,10000', { cause: 'invalidStep', field: 'step', value: '10000' }],
    ['Cable,P2,m,1,ask', { cause: 'invalidCutLength', field: 'isCutLength', value: 'ask' }],
    ['Cable,P2,roll,1,yes', { cause: 'invalidCutLength', field: 'unit', value: 'roll' }],
    ['Cable, grey,P2,m,1,no', { cause: 'extraCells', value: 'no' }],
    ['"Cable,P2,m', { cause: 'unclosedQuote' }],
    ['"Flex" cable,P2,m', { cause: 'unclosedQuote' }],
  ])('rejects %j and reads the rows around it', (line, error) => {
    const result = parseLines(
      'Name,Part number,Unit,Step,Cut length',
      'Box,P1,pcs',
      line,
      '"Pipe",P3,length',
      'Tape,P4,roll',
    );
    expect(result.errors).toEqual([{ rowNumber: 3, ...error }]);
    expect(result.items.map((item) => item.rowNumber)).toEqual([2, 4, 5]);
  });
});
