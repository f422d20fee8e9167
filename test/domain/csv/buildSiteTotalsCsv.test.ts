import { buildSiteTotalsCsv } from '@/domain/csv/buildSiteTotalsCsv';
import type { SiteTotal } from '@/domain/history/siteTotals';

const TOTAL: SiteTotal = {
  key: 'key',
  itemId: 'pipe',
  name: 'Pipe',
  partNumber: 'E19',
  maker: '',
  spec: '19mm, 3.66m',
  unit: 'rigidLength',
  totalQty: 12_000,
  orderCount: 3,
};

describe('buildSiteTotalsCsv', () => {
  it.each([
    ['en', 'Site,Name,Part number,Maker,Specification,Total quantity,Unit,Orders', 'length'],
    ['ja', '現場名,品名,品番,メーカー,規格,合計数量,単位,注文回数', '本'],
  ] as const)('writes one row for each total in %s', (language, header, unit) => {
    expect(buildSiteTotalsCsv('Block A', [TOTAL], language)).toBe(
      `\ufeff${header}\r\nBlock A,Pipe,E19,,"19mm, 3.66m",12000,${unit},3\r\n`,
    );
  });

  it('escapes text that a spreadsheet would run as a formula', () => {
    expect(buildSiteTotalsCsv('@Depot', [{ ...TOTAL, name: '=1+1' }], 'en')).toContain(
      `"'@Depot","'=1+1",E19`,
    );
  });
});
