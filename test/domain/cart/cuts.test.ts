import * as fc from 'fast-check';

import {
  areCutsWithinLimits,
  combineCuts,
  createCutForm,
  formatCuts,
  sumCutLengths,
  validateCutForm,
} from '@/domain/cart/cuts';

const cutArbitrary = fc.record({
  length: fc.constantFrom(1, 11, 48, 9999),
  count: fc.integer({ min: 1, max: 9999 }),
  tag: fc.constantFrom('', '1', 'P-1', '動力盤'),
});

it('totals length × count', () => {
  const cuts = [
    { length: 30, count: 2, tag: '' },
    { length: 15, count: 1, tag: '' },
  ];
  expect(sumCutLengths(cuts)).toBe(75);
});

it('formats each cut, with its tag if it has one', () => {
  const cuts = [
    { length: 48, count: 1, tag: 'P-1' },
    { length: 27, count: 3, tag: '' },
  ];
  expect(formatCuts(cuts)).toBe('48m × 1 (P-1), 27m × 3');
});

it.each([
  [1, 9999, true],
  [2, 5000, false],
  [20, 1, true],
  [21, 1, false],
])('accepts %i cuts of %i m: %s', (cutCount, length, expected) => {
  expect(areCutsWithinLimits(Array(cutCount).fill({ length, count: 1, tag: '' }))).toBe(expected);
});

describe('combineCuts', () => {
  it('adds the counts of cuts with the same length and tag only', () => {
    const tagged = { length: 48, count: 1, tag: 'P-1' };
    const untagged = { length: 48, count: 2, tag: '' };
    expect(combineCuts([tagged, untagged, tagged])).toEqual([{ ...tagged, count: 2 }, untagged]);
  });

  it('keeps the total length', async () => {
    await fc.assert(
      fc.property(fc.array(cutArbitrary), (cuts) => {
        expect(sumCutLengths(combineCuts(cuts))).toBe(sumCutLengths(cuts));
      }),
      { seed: 1 },
    );
  });
});

describe('validateCutForm', () => {
  const FORM = { length: '48', count: '1', tag: '' };

  it('returns the cut that the form was created from', async () => {
    await fc.assert(
      fc.property(cutArbitrary, (cut) => {
        expect(validateCutForm(createCutForm(cut))).toEqual({ isValid: true, value: cut });
      }),
      { seed: 2 },
    );
  });

  it('reads full-width digits and trims the tag', () => {
    expect(validateCutForm({ length: '４８', count: ' ２ ', tag: ' P-1 ' })).toMatchObject({
      value: { length: 48, count: 2, tag: 'P-1' },
    });
  });

  it.each(['', '0', '4.5', '-1', '10000', '48m'])('rejects %j as a length or count', (text) => {
    expect(validateCutForm({ ...FORM, length: text, count: text })).toMatchObject({
      errors: { length: { kind: 'invalidNumber' }, count: { kind: 'invalidNumber' } },
    });
  });

  it('limits the tag to 20 code points', () => {
    expect(validateCutForm({ ...FORM, tag: '𠮷'.repeat(20) }).isValid).toBe(true);
    expect(validateCutForm({ ...FORM, tag: '𠮷'.repeat(21) }).isValid).toBe(false);
  });
});
