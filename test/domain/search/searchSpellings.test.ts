import { LANGUAGES } from '@/constants/languages';
import { listPresetItems } from '@/domain/catalog/presets';
import { buildSearchIndex, searchItems } from '@/domain/search/searchItems';

import { ESTIMATE_CASES } from './estimateCases';
import { isRightAtRankOne } from './searchCase';
import { GROUP_CASES, SHORTHAND_CASES } from './shorthandCases';

describe.each(LANGUAGES)('searchItems over the %s presets', (language) => {
  const presets = listPresetItems(language);
  const searchIndex = buildSearchIndex(presets);

  test.each([...SHORTHAND_CASES, ...ESTIMATE_CASES])(
    'is right at rank one for $query',
    (searchCase) => {
      expect(isRightAtRankOne(searchCase, searchItems(searchIndex, searchCase.query))).toBe(true);
    },
  );

  test.each(GROUP_CASES)('ranks the whole group first for $query', ({ query, isExpected }) => {
    const expectedItems = presets.filter((item) => isExpected?.(item));
    const leadingResults = searchItems(searchIndex, query).slice(0, expectedItems.length);
    expect(expectedItems.length).toBeGreaterThan(1);
    expect(new Set(leadingResults)).toEqual(new Set(expectedItems));
  });
});
