import { normalizeText } from '@/domain/search/normalizeText';

test.each([
  ['full-width letters and digits', 'ＶＶＦ２．０', 'vvf2.0'],
  ['half-width katakana', 'ﾌﾟﾙﾎﾞｯｸｽ', 'プルボックス'],
  ['hiragana', 'ねじなし電線管', 'ネジナシ電線管'],
  ['unit signs', '38㎟', '38mm2'],
])('normalizeText folds %s', (_description, text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});
