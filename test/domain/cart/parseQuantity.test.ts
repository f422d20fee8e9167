import * as fc from 'fast-check';

import { parseQuantity } from '@/domain/cart/parseQuantity';

const PROPERTY_OPTIONS = { seed: 9, numRuns: 1_000 };

function convertToFullWidth(text: string): string {
  return text.replace(/./g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));
}

test.each([
  ['1,000', 1000],
  ['１２', 12],
  ['1.5', null],
  ['', null],
])('case 9: "%s" gives %s', (text, expectedQuantity) => {
  expect(parseQuantity(text)).toBe(expectedQuantity);
});

test.each([
  ['0', 0],
  ['007', 7],
  ['9999', 9999],
  ['　25 ', 25],
])('"%s" gives %i', (text, expectedQuantity) => {
  expect(parseQuantity(text)).toBe(expectedQuantity);
});

test.each([
  '10000',
  '10,000',
  '-1',
  '+1',
  '1e3',
  '0x10',
  '1,5',
  '0,500',
  '1.000',
  '1 0',
  '10m',
  '1²',
  '①',
])('"%s" is refused', (text) => {
  expect(parseQuantity(text)).toBeNull();
});

test('every quantity is read in half and full width, with or without a comma', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 0, max: 9_999 }), (quantity) => {
      for (const text of [String(quantity), quantity.toLocaleString('en-US')]) {
        expect(parseQuantity(text)).toBe(quantity);
        expect(parseQuantity(convertToFullWidth(text))).toBe(quantity);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('no text gives a fraction or a quantity outside the limits', async () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'0159９,.- e'), maxLength: 6 });
  await fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(String(parseQuantity(text))).toMatch(/^(null|\d{1,4})$/);
    }),
    PROPERTY_OPTIONS,
  );
});
