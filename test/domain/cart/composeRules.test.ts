import * as fc from 'fast-check';

import { listUnmetRequirements } from '@/domain/cart/composeRules';
import { resolveDelivery } from '@/domain/cart/resolveDelivery';
import { buildCart, CABLE, DEFAULT_SUPPLIER, OTHER_SUPPLIER } from '@/test/support/orderData';

const TODAY = '2027-01-11';
const SUPPLIERS = [OTHER_SUPPLIER, DEFAULT_SUPPLIER];

const buildCableCart = (header = {}) => buildCart([[CABLE, 10]], header);

function checkCart(cart, suppliers = SUPPLIERS) {
  return listUnmetRequirements(cart, resolveDelivery(cart.header, suppliers, '', TODAY));
}

test.each([
  ['the defaults', {}],
  ['today', { deliveryDate: TODAY }],
  ['an accepted past date', { deliveryDate: '2027-01-10', acceptedPastDate: '2027-01-10' }],
  ['a note of 500 characters', { note: 'x'.repeat(500) }],
])('a cart with %s can be composed', (_description, header) => {
  expect(checkCart(buildCableCart(header))).toEqual([]);
});

test.each([
  ['a deleted supplier', { supplierId: 'deleted' }, 'supplier'],
  ['a deleted pre-filled supplier', { prefill: { supplierId: 'deleted' } }, 'supplier'],
  ['a blank site name', { siteName: '　 ' }, 'siteName'],
  ['yesterday', { deliveryDate: '2027-01-10' }, 'date'],
  ['another accepted date', { deliveryDate: '2027-01-10', acceptedPastDate: '2027-01-09' }, 'date'],
  ['a blank destination', { destination: ' ' }, 'destination'],
  ['a note of 501 characters', { note: 'x'.repeat(501) }, 'note'],
])('a cart with %s cannot be composed', (_description, header, expectedRequirement) => {
  expect(checkCart(buildCableCart(header))).toEqual([expectedRequirement]);
});

test('a cart needs a line', () => {
  expect(checkCart(buildCart([]))).toEqual(['lines']);
});

test('a line note holds at most 100 characters', () => {
  const cart = buildCableCart();
  cart.lines[0].lineNote = 'x'.repeat(101);

  expect(checkCart(cart)).toEqual(['lineNotes']);
});

test('the supplier needs a valid address', () => {
  expect(checkCart(buildCableCart(), [{ ...DEFAULT_SUPPLIER, email: 'sato' }])).toEqual([
    'supplier',
  ]);
});

test('a supplier that is not the default is never chosen for the user', () => {
  expect(checkCart(buildCableCart(), [OTHER_SUPPLIER])).toEqual(['supplier']);
});

test('a site name is accepted exactly when it has 1 to 60 code points', async () => {
  const characterArbitrary = fc.constantFrom('a', '棟', '𠮷');
  await fc.assert(
    fc.property(characterArbitrary, fc.integer({ min: 0, max: 70 }), (character, length) => {
      const requirements = checkCart(buildCableCart({ siteName: character.repeat(length) }));
      expect(requirements).toEqual(length >= 1 && length <= 60 ? [] : ['siteName']);
    }),
    { seed: 60, numRuns: 500 },
  );
});

test('a cleared destination does not return to the default', () => {
  const { header } = buildCableCart({ destination: '' });

  expect(resolveDelivery(header, SUPPLIERS, 'Yard', TODAY).destination).toBe('');
});
