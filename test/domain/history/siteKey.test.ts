import { getSiteKey } from '@/domain/history/siteKey';

describe('getSiteKey', () => {
  it.each([
    ['width', 'Ｂｌｏｃｋ　Ａ', 'Block A'],
    ['kana width', 'ｶﾞｰﾃﾞﾝ品川', 'ガーデン品川'],
    ['case', 'BLOCK a', 'Block A'],
    ['spacing', ' 山田邸　新築 ', '山田邸新築'],
  ])('ignores %s', (_difference, firstName, secondName) => {
    expect(getSiteKey(firstName)).toBe(getSiteKey(secondName));
  });

  it('distinguishes names that differ in punctuation', () => {
    expect(getSiteKey('Lot 1-12')).not.toBe(getSiteKey('Lot 11-2'));
  });
});
