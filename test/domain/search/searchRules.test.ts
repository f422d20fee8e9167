import * as fc from 'fast-check';

import { LANGUAGES } from '@/constants/languages';
import { listPresetItems } from '@/domain/catalog/presets';
import { WORDS_BY_READING } from '@/domain/search/readings';
import { buildSearchIndex, searchItems } from '@/domain/search/searchItems';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 200 };

const presets = listPresetItems('en');
const searchIndex = buildSearchIndex(presets);

function searchPartNumbers(query: string): string[] {
  return [...new Set(searchItems(searchIndex, query).map(({ partNumber }) => partNumber))];
}

describe('sizes', () => {
  test('a size never matches the end of a longer one', () => {
    expect(searchPartNumbers('IV 8')).not.toContain('IV38SQ');
  });

  test('2.0 ranks solid wire above stranded', () => {
    expect(searchPartNumbers('IV 2.0').slice(0, 2)).toEqual(['IV2.0', 'IV2SQ']);
  });

  test('2 ranks stranded wire above solid', () => {
    expect(searchPartNumbers('IV 2').slice(0, 2)).toEqual(['IV2SQ', 'IV2.0']);
  });

  test('a size in sq excludes solid wire', () => {
    expect(searchPartNumbers('IV 2sq')).not.toContain('IV2.0');
  });

  test('a core count excludes a pair count', () => {
    expect(searchPartNumbers('HP 1.2-3C')).toEqual(['HP1.2-3C']);
  });

  test('a cube excludes boxes of another depth', () => {
    expect(searchPartNumbers('PB 300x300x300')).toEqual(['300×300×300']);
  });

  test.each(['6600V CVT 38', 'CVT 38 6kV'])('%s does not find the 600 V cable', (query) => {
    expect(searchPartNumbers(query)).toEqual([]);
  });
});

describe('prefixes', () => {
  test('the last token ranks prefix matches below whole matches', () => {
    const partNumbers = searchPartNumbers('green IV 2');
    expect(partNumbers.indexOf('IV22SQ')).toBeGreaterThan(partNumbers.indexOf('EM-IE2.0'));
  });

  test('an earlier token is not a prefix', () => {
    expect(searchPartNumbers('IV 2 green')).not.toContain('IV22SQ');
  });

  test.each([
    ['VVF2.0-3C', 'VVF2.0-3C'],
    ['CVT 38sq', 'CVT38SQ'],
    ['cvt 38スケ', 'CVT38SQ'],
    ['CV 5.5mm2 x 3c', 'CV5.5SQ-3C'],
    ['pf16 coupling', 'PF16'],
    ['ねじなしかっぷりんぐ 25', 'E25'],
    ['パナソニック wtf1502wk', 'WTF1502WK'],
    ['vvf 2.6mm 2 core', 'VVF2.6-2C'],
    ['CVV 2mm2-10C', 'CVV2SQ-10C'],
    ['PF管 呼び径28', 'PF28'],
    ['PB 150x150x100', '150×150×100'],
    ['ろうでんぶれーか', 'BJS2032N'],
  ])('every keystroke of %s keeps %s in the results', (query, partNumber) => {
    const prefixes = [...query].map((_, index) => query.slice(0, index + 1));
    expect(prefixes.filter((prefix) => !searchPartNumbers(prefix).includes(partNumber))).toEqual(
      [],
    );
  });
});

describe('kana composition', () => {
  test.each([
    ['すいっch', 'すいっ'],
    ['ぷるぼｋ', 'ぷるぼ'],
  ])('the pending romaji of %s is ignored', (query, kana) => {
    expect(searchPartNumbers(query)).toEqual(searchPartNumbers(kana));
  });

  test.each([
    ['けーふ', 'VVF1.6-2C'],
    ['iv 5.5 みと', 'IV5.5SQ'],
  ])('the last kana of %s may still become voiced', (query, partNumber) => {
    expect(searchPartNumbers(query)[0]).toBe(partNumber);
  });

  test('a reading finds the same items as its kanji', () => {
    expect(searchPartNumbers('ぶんでんばん')).toEqual(searchPartNumbers('分電盤'));
  });

  test('every reading finds a preset', () => {
    const readings = Object.keys(WORDS_BY_READING);
    expect(readings.filter((reading) => searchPartNumbers(reading).length === 0)).toEqual([]);
  });
});

describe("makers' part numbers", () => {
  test.each(['3123', 'TF1312', '123WK'])('the fragment %s finds WTF13123WK', (fragment) => {
    expect(searchPartNumbers(fragment)).toContain('WTF13123WK');
  });

  test('a different letter is a different part', () => {
    expect(searchPartNumbers('WT5001')).toEqual(['WT5001']);
  });

  test.each(['WK4602WK', 'WN5001B', 'DH211'])('%s finds no similar number', (query) => {
    expect(searchPartNumbers(query)).toEqual([]);
  });
});

describe('words', () => {
  test('a conduit ranks above its fittings', () => {
    const names = searchItems(searchIndex, 'VE22').map(({ name }) => name);
    expect(names.slice(0, 2)).toEqual(['Rigid PVC conduit', 'Coupling']);
  });

  test.each([
    ['box', 'Joint box', 'Box connector'],
    ['boxes', 'Joint box', 'Box cover'],
    ['ボックス', 'Joint box', 'Box connector'],
    ['switch', 'Occupancy switch', 'Switch plate'],
    ['スイッチ', 'Occupancy switch', 'Switch plate'],
    ['コンセント', 'EV charging outlet', 'Outlet plate'],
    ['電線管', 'PF conduit', 'Coupling'],
  ])('%s ranks every %s above the first %s', (query, productName, accessoryName) => {
    const names = searchItems(searchIndex, query).map(({ name }) => name);
    expect(names).toContain(productName);
    expect(names.lastIndexOf(productName)).toBeLessThan(names.indexOf(accessoryName));
  });

  test('an unknown kanji word beside a designation is ignored', () => {
    expect(searchPartNumbers('屋上 CVT 38')[0]).toBe('CVT38SQ');
  });

  test.each(['ケーブルラック', 'cable ladder', '特注品 300'])('%s finds nothing', (query) => {
    expect(searchPartNumbers(query)).toEqual([]);
  });

  test.each(['ノーマルベンド HIVE 22', 'E25 clamp'])(
    'the missing accessory %s finds nothing',
    (query) => {
      expect(searchPartNumbers(query)).toEqual([]);
    },
  );
});

describe('arbitrary input', () => {
  test.each(['', ' 　', '(', '\\', '.*'])('"%s" returns all items in order', (query) => {
    expect(searchItems(searchIndex, query)).toEqual(presets);
  });

  test.each(['9', 'zq ', 'ぬ'])('a long paste of "%s" finds nothing', (text) => {
    expect(searchItems(searchIndex, text.repeat(10_000))).toEqual([]);
  });

  test('any text returns distinct items', async () => {
    const queryArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...'vfcxsqm0123.-× ースケ心線') }),
    );
    await fc.assert(
      fc.property(queryArbitrary, (query) => {
        const results = searchItems(searchIndex, query);
        expect(new Set(results).size).toBe(results.length);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe.each(LANGUAGES)('every preset, by its %s text', (language) => {
  const items = listPresetItems(language);

  test.each(['partNumber', 'name', 'spec'] as const)('is found by its %s', (field) => {
    const missingItems = items.filter(
      (item) => !searchItems(searchIndex, item[field]).some(({ id }) => id === item.id),
    );
    expect(missingItems).toEqual([]);
  });

  test('gives an equal part number rank one', () => {
    const outrankedItems = items.filter(
      ({ partNumber }) => searchItems(searchIndex, partNumber)[0]?.partNumber !== partNumber,
    );
    expect(outrankedItems).toEqual([]);
  });

  test('is found by its fields in any order', async () => {
    const caseArbitrary = fc
      .constantFrom(...items)
      .chain(({ id, name, partNumber, spec, maker }) => {
        const fields = fc.shuffledSubarray([name, partNumber, spec, maker], { minLength: 2 });
        return fc.record({ id: fc.constant(id), fields });
      });
    await fc.assert(
      fc.property(caseArbitrary, ({ id, fields }) => {
        expect(searchItems(searchIndex, fields.join(' ')).map((item) => item.id)).toContain(id);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
