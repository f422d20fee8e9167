import { CATEGORIES } from '@/constants/categories';
import { LANGUAGES } from '@/constants/languages';
import type { CatalogItem } from '@/domain/catalog/catalogItem';
import { getFamilyId, getPictogram, listFamilies } from '@/domain/catalog/families';
import { listPresetItems } from '@/domain/catalog/presets';

function getPreset(partNumber: string, specText = ''): CatalogItem {
  const preset = listPresetItems('en').find(
    (item) => item.partNumber === partNumber && item.spec.includes(specText),
  );
  if (!preset) throw new Error(`No preset has partNumber ${partNumber} and spec "${specText}"`);
  return preset;
}

describe('listFamilies', () => {
  test('lists the most used cable families first', () => {
    const labels = listFamilies('cable', 'en').map(({ label }) => label);
    expect(labels.slice(0, 5)).toEqual(['VVF', 'EM-EEF', 'IV', 'CV', 'CVT']);
  });

  test('labels a family in Japanese', () => {
    expect(listFamilies('conduit', 'ja')).toContainEqual({ id: 'coupling', label: 'カップリング' });
  });

  test.each(LANGUAGES)('has no duplicate %s label within a category', (language) => {
    const labels = CATEGORIES.flatMap((category) =>
      listFamilies(category, language).map(({ label }) => `${category}/${label}`),
    );
    expect(new Set(labels).size).toBe(labels.length);
  });
});

describe('getFamilyId', () => {
  test("returns a preset's family", () => {
    expect(getFamilyId('p-0412')).toBe('vvf');
  });

  test.each([null, 'p-9999'])('returns null for the presetId %s', (presetId) => {
    expect(getFamilyId(presetId)).toBeNull();
  });
});

describe('getPictogram', () => {
  test.each([
    ['VVF2.0-3C', '', { shape: 'flatCable', colors: ['black', 'white', 'red'], count: 3 }],
    ['IV5.5SQ', 'green', { shape: 'wire', colors: ['green'] }],
    ['CD16', '', { shape: 'corrugatedConduit', colors: ['orange'] }],
    ['WN1001', '', { shape: 'outlet', count: 1 }],
    ['WTC7103W', '', { shape: 'plate', count: 3 }],
  ])('describes %s %s', (partNumber, specText, expectedPictogram) => {
    expect(getPictogram(getPreset(partNumber, specText))).toEqual(expectedPictogram);
  });

  test('returns the same object for one preset', () => {
    const preset = getPreset('CVT38SQ');
    expect(getPictogram({ ...preset })).toBe(getPictogram(preset));
  });

  test('gives an own item the generic shape of its category', () => {
    expect(getPictogram({ presetId: null, category: 'other' })).toEqual({ shape: 'tool' });
  });

  test('gives a preset moved to another category the generic shape of that category', () => {
    expect(getPictogram({ presetId: 'p-0412', category: 'box' })).toEqual({ shape: 'outletBox' });
  });
});
