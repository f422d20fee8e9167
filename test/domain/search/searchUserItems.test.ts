import * as fc from 'fast-check';

import { type CatalogItem, createOwnItem, type ItemFields } from '@/domain/catalog/catalogItem';
import { listPresetItems } from '@/domain/catalog/presets';
import {
  buildSearchIndex,
  createSearchIndex,
  extendSearchIndex,
  searchItems,
} from '@/domain/search/searchItems';

const DEFAULT_FIELDS: ItemFields = {
  name: 'Part',
  partNumber: 'ZZ',
  maker: '',
  spec: '',
  category: 'other',
  unit: 'pcs',
  step: 1,
  isCutLength: false,
  note: '',
};

function createItem(fields: Partial<ItemFields>): CatalogItem {
  return createOwnItem({ ...DEFAULT_FIELDS, ...fields }, 'own-1', '2027-01-10T00:00:00.000Z');
}

function isFound(item: CatalogItem, query: string): boolean {
  return searchItems(buildSearchIndex([item]), query).includes(item);
}

/** Returns an edited copy of the Japanese preset VVF1.6-2C. */
function editPreset(fields: Partial<ItemFields>): CatalogItem {
  const [preset] = listPresetItems('ja');
  if (!preset) throw new Error('listPresetItems returned no item');
  return { ...preset, ...fields, editedFromPreset: true };
}

describe('own items', () => {
  test.each([
    [{ name: 'ダクターチャンネル' }, 'ちゃんねる'],
    [{ maker: 'ネグロス電工' }, 'ﾈｸﾞﾛｽ'],
    [{ partNumber: 'ABC-123-456' }, 'abc123456'],
    [{ partNumber: 'ABC-123-456' }, 'C1234'],
    [{ partNumber: 'MLFC38' }, 'MLFC 38sq'],
    [{ partNumber: 'EM EEF 2.0' }, 'EM-EEF 2.0mm'],
    [{ partNumber: 'OW2.0-3C' }, '2.0x3'],
    [{ spec: '2.0mm 3芯' }, '2.0x3'],
    [{ spec: '2.0×3' }, '2.0-3C'],
    [{ spec: '5.5㎟ 緑' }, '5.5sq green'],
    [{ name: 'Câble gainé' }, 'câble'],
  ])('%j is found by %s', (fields, query) => {
    expect(isFound(createItem(fields), query)).toBe(true);
  });

  test.each([
    [{ partNumber: 'IV38SQ' }, 'IV 8'],
    [{ partNumber: 'IV38SQ' }, '8sq'],
    [{ partNumber: 'CV150SQ' }, '50sq'],
    [{ partNumber: 'WN1302' }, 'WN1302SW'],
  ])('%j is not found by %s', (fields, query) => {
    expect(isFound(createItem(fields), query)).toBe(false);
  });

  test('an exact part number ranks above the presets', () => {
    const item = createItem({ partNumber: 'VVF' });
    expect(searchItems(buildSearchIndex([...listPresetItems('en'), item]), 'vvf')[0]).toBe(item);
  });

  test('any own item is found by its part number and by its name', async () => {
    const textArbitrary = fc.oneof(
      fc.string({ unit: 'grapheme', minLength: 1 }),
      fc.string({ unit: fc.constantFrom(...'AcxSqm0125.-/× ーあスケ心線用'), minLength: 1 }),
    );
    await fc.assert(
      fc.property(textArbitrary, textArbitrary, (name, partNumber) => {
        const item = createItem({ name, partNumber });
        expect([isFound(item, partNumber), isFound(item, name)]).toEqual([true, true]);
      }),
      { seed: 4, numRuns: 500 },
    );
  });
});

describe('edited presets', () => {
  const resizedPreset = editPreset({ partNumber: 'VVF2.6-4C', spec: '2.6mm 4心' });

  test('are found by the edited text', () => {
    expect(isFound(resizedPreset, 'vvf 2.6x4')).toBe(true);
  });

  test.each(['VVF1.6-2C', '1.6', '2C', 'テンロク'])('are not found by the replaced %s', (query) => {
    expect(isFound(resizedPreset, query)).toBe(false);
  });

  test('keep the family aliases', () => {
    expect(isFound(resizedPreset, 'VA 2.6')).toBe(true);
  });

  test('lose the family aliases when the name and part number are both replaced', () => {
    expect(isFound(editPreset({ name: 'Rope', partNumber: 'RP9' }), 'VVF')).toBe(false);
  });

  test('keep both languages and all aliases when only the step changes', () => {
    expect(isFound(editPreset({ step: 5 }), 'テンロク 2-core cable')).toBe(true);
  });
});

describe('incremental indexing', () => {
  const presets = listPresetItems('en');

  test('createSearchIndex indexes nothing', () => {
    expect(createSearchIndex(presets).indexedCount).toBe(0);
  });

  test('extendSearchIndex returns true once every item is indexed', () => {
    const searchIndex = createSearchIndex(presets.slice(0, 250));
    expect([100, 100, 100].map((count) => extendSearchIndex(searchIndex, count))).toEqual([
      false,
      false,
      true,
    ]);
  });

  test('searchItems completes an unfinished index', () => {
    const searchIndex = createSearchIndex(presets);
    extendSearchIndex(searchIndex, 100);
    expect(searchItems(searchIndex, '22')).toEqual(searchItems(buildSearchIndex(presets), '22'));
  });
});
