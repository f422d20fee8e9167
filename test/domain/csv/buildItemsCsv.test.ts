import * as fc from 'fast-check';

import { CATEGORIES } from '@/constants/categories';
import { LANGUAGES } from '@/constants/languages';
import { MAX_FILE_BYTES, MAX_QUANTITY } from '@/constants/limits';
import { UNITS } from '@/constants/units';
import type { ItemFields } from '@/domain/catalog/catalogItem';
import { buildItemsCsv, exceedsImportLimit } from '@/domain/csv/buildItemsCsv';

import { createItem, parseLines, planLines } from './csvFixtures';

describe('buildItemsCsv', () => {
  it('writes the header-only template for no items', () => {
    expect(buildItemsCsv([], 'en')).toBe(
      '\ufeffName,Part number,Maker,Specification,Category,Unit,Step,Cut length,Note\r\n',
    );
  });

  it('writes headers and values in the given language', () => {
    const item = createItem('a', { category: 'conduit', unit: 'rigidLength', note: 'a,b' });
    expect(buildItemsCsv([item], 'ja')).toBe(
      '\ufeff品名,品番,メーカー,規格,分類,単位,増減量,切り売り,備考\r\n' +
        'Cable,VCT1,,,電線管,本,1,いいえ,"a,b"\r\n',
    );
  });

  it.each(['=1+1', '+2 screw', '-40C', '@A1', '＝1', '=1\n+2'])(
    'escapes the formula %j',
    (note) => {
      expect(buildItemsCsv([createItem('a', { note })], 'en')).toContain(`,"'${note}"\r\n`);
    },
  );

  it.each(['=1+1', '-', "'", "'quoted'", "'=1", "''@", '="0012"', '〃', '1/2"', 'a;b,c'])(
    'imports the name %j as it was',
    (name) => {
      const text = buildItemsCsv([createItem('a', { name })], 'en');
      expect(parseLines(text).items).toMatchObject([{ name }]);
    },
  );

  it('imports identical items as unchanged', () => {
    const ownItems = [createItem('a'), createItem('b')];
    expect(planLines(ownItems, buildItemsCsv(ownItems, 'en')).counts.unchanged).toBe(2);
  });
});

describe('buildItemsCsv: generated items', () => {
  const SYNTAX_CHARACTERS = [...'=+-@\'",;\\ aA0ｱ構①𠮷〃'];

  function createItemsArbitrary(characters: string[]): fc.Arbitrary<ItemFields[]> {
    const text = fc.string({ unit: fc.constantFrom(...characters), maxLength: 6 });
    const trimmedText = text.map((value) => value.trim());
    const requiredText = trimmedText.filter((value) => /[!-~ｱ構①〃]/.test(value));
    const fields = fc.record({
      name: requiredText,
      partNumber: fc.oneof(fc.constant('VCT1'), requiredText),
      maker: trimmedText,
      spec: trimmedText,
      category: fc.constantFrom(...CATEGORIES),
      unit: fc.constantFrom(...UNITS),
      step: fc.integer({ min: 1, max: MAX_QUANTITY }),
      isCutLength: fc.boolean(),
      note: fc.array(trimmedText, { maxLength: 3 }).map((lines) => lines.join('\n').trim()),
    });
    return fc.array(
      fields.map((item) => ({ ...item, isCutLength: item.isCutLength && item.unit === 'm' })),
      { minLength: 1 },
    );
  }

  it.each(LANGUAGES)('restores every field from an export in %s', async (language) => {
    const property = fc.property(createItemsArbitrary(SYNTAX_CHARACTERS), (fieldsList) => {
      const ownItems = fieldsList.map((fields) => createItem('id', fields));
      expect(parseLines(buildItemsCsv(ownItems, language))).toMatchObject({
        items: fieldsList,
        errors: [],
      });
    });
    await fc.assert(property, { seed: 6, numRuns: 300 });
  });

  it('imports as unchanged even when stored text holds control characters', async () => {
    const characters = [...SYNTAX_CHARACTERS, ...'\0\t\r\n\x1b\u00a0\u200b\ufeff'];
    const property = fc.property(createItemsArbitrary(characters), (fieldsList) => {
      const ownItems = fieldsList.map((fields, index) => createItem(`id-${index}`, fields));
      const { counts } = planLines(ownItems, buildItemsCsv(ownItems, 'ja'));
      expect(counts).toEqual({ new: 0, changed: 0, unchanged: ownItems.length, rejected: 0 });
    });
    await fc.assert(property, { seed: 6, numRuns: 300 });
  });
});

describe('exceedsImportLimit', () => {
  it('accepts a file of exactly the limit', () => {
    expect(exceedsImportLimit('a'.repeat(MAX_FILE_BYTES.csv))).toBe(false);
  });

  it('counts UTF-8 bytes, not characters', () => {
    expect(exceedsImportLimit('品'.repeat(MAX_FILE_BYTES.csv / 2))).toBe(true);
  });
});
