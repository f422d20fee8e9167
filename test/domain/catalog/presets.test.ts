import { CATEGORIES } from '@/constants/categories';
import { LANGUAGES } from '@/constants/languages';
import { catalogItemSchema, DEFAULT_CUT_LENGTH_STEP } from '@/domain/catalog/catalogItem';
import { findPresetItem, listPresetItems } from '@/domain/catalog/presets';

describe.each(LANGUAGES)('listPresetItems(%s)', (language) => {
  const items = listPresetItems(language);

  test('has at least 750 presets', () => {
    expect(items.length).toBeGreaterThanOrEqual(750);
  });

  test('lists all six categories, each as one block in order', () => {
    const categories = items.map(({ category }) => category);
    expect(categories.filter((category, index) => category !== categories[index - 1])).toEqual(
      CATEGORIES,
    );
  });

  test('every preset satisfies the item schema', () => {
    expect(items.filter((item) => !catalogItemSchema.safeParse(item).success)).toEqual([]);
  });

  test('every id is unique and equals the presetId', () => {
    expect(new Set(items.map(({ id }) => id)).size).toBe(items.length);
    expect(items.filter(({ id, presetId }) => id !== presetId)).toEqual([]);
  });

  test('no two presets read the same on an email line', () => {
    const lines = items.map(({ name, partNumber, spec }) => `${name} ${partNumber} ${spec}`);
    expect(lines.filter((line, index) => lines.indexOf(line) !== index)).toEqual([]);
  });

  test('cut-length presets are exactly those sold by the meter', () => {
    expect(items.filter(({ isCutLength, unit }) => isCutLength !== (unit === 'm'))).toEqual([]);
  });

  test('cut-length presets step by the default cut length', () => {
    const steps = items.filter(({ isCutLength }) => isCutLength).map(({ step }) => step);
    expect(new Set(steps)).toEqual(new Set([DEFAULT_CUT_LENGTH_STEP]));
  });

  test('returns the same array on every call', () => {
    expect(listPresetItems(language)).toBe(items);
  });

  test('starts with VVF cable', () => {
    expect(items[0]?.partNumber).toBe('VVF1.6-2C');
  });
});

describe('findPresetItem', () => {
  test("returns the specification's example record", () => {
    expect(findPresetItem('p-0412', 'en')).toMatchObject({
      presetId: 'p-0412',
      name: 'VVF cable 2C',
      partNumber: 'VVF2.0-2C',
      maker: '',
      spec: '2.0mm 2-core',
      category: 'cable',
      unit: 'm',
      step: 10,
      isCutLength: true,
    });
  });

  test('returns the Japanese name and specification with the same part number', () => {
    expect(findPresetItem('p-0412', 'ja')).toMatchObject({
      name: 'VVFケーブル',
      partNumber: 'VVF2.0-2C',
      spec: '2.0mm 2心',
    });
  });

  test('returns undefined for an unknown presetId', () => {
    expect(findPresetItem('p-9999', 'en')).toBeUndefined();
  });
});
