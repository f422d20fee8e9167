import * as fc from 'fast-check';

import { addOrderLines } from '@/domain/cart/addOrderLines';
import { cartSchema, EMPTY_CART } from '@/domain/cart/cart';
import { sumCutLengths } from '@/domain/cart/cuts';
import { createLine } from '@/test/domain/history/orderFixtures';
import { buildItem, buildList } from '@/test/durability/builders';

const findItem = (id: string) => (id === 'deleted' ? undefined : { ...buildItem(0), id });

function createCartLine(fields = {}) {
  return { itemId: 'cable', unit: 'm' as const, qty: 100, lineNote: '', ...fields };
}

function mergeLine(cartFields, orderFields, multiplier = 1) {
  return addOrderLines(
    [createCartLine(cartFields)],
    [createLine(orderFields)],
    multiplier,
    findItem,
  );
}

describe('a new line', () => {
  it('is appended with its note and a multiplied quantity', () => {
    const { lines } = mergeLine({ itemId: 'other' }, { qty: 60, lineNote: 'grey' }, 4);
    expect(lines).toEqual([
      createCartLine({ itemId: 'other' }),
      createCartLine({ qty: 240, lineNote: 'grey' }),
    ]);
  });

  it('multiplies the count of each cut, not its length', () => {
    const line = createLine({ qty: 54, cuts: [{ length: 27, count: 2, tag: 'P-1' }] });
    expect(addOrderLines([], [line], 3, findItem).lines).toEqual([
      createCartLine({ qty: 162, cuts: [{ length: 27, count: 6, tag: 'P-1' }] }),
    ]);
  });

  it.each([
    ['itemDeleted', { itemId: 'deleted' }],
    ['unitChanged', { unit: 'roll' as const }],
  ])('is skipped and reported as %s', (reason, fields) => {
    expect(addOrderLines([], [createLine(fields)], 1, findItem)).toEqual({
      lines: [],
      notices: [{ partNumber: 'VVF2.0-3C', reason }],
    });
  });

  it('is refused by a full cart, into which an existing line still merges', () => {
    const cartLines = buildList(200, (index) => createCartLine({ itemId: `item-${index}` }));
    const orderLines = [createLine(), createLine({ itemId: 'item-0', qty: 5 })];
    const { lines, notices } = addOrderLines(cartLines, orderLines, 1, findItem);

    expect(lines).toEqual([{ ...cartLines[0], qty: 105 }, ...cartLines.slice(1)]);
    expect(notices).toEqual([{ partNumber: 'VVF2.0-3C', reason: 'cartFull' }]);
  });
});

describe('a merged line', () => {
  it('stops at 9,999 with a notice', () => {
    expect(mergeLine({ qty: 9000 }, { qty: 2000 })).toEqual({
      lines: [createCartLine({ qty: 9999 })],
      notices: [{ partNumber: 'VVF2.0-3C', reason: 'quantityCapped' }],
    });
  });

  it.each([
    ['grey', '', 'grey'],
    ['', 'on a drum', 'on a drum'],
    ['grey ', 'grey', 'grey'],
    ['grey', 'on a drum', 'grey; on a drum'],
    ['grey; on a drum', 'on a drum', 'grey; on a drum'],
    ['not grey', 'grey', 'not grey; grey'],
  ])('joins the notes %j and %j as %j', (cartNote, orderNote, expectedNote) => {
    const { lines } = mergeLine({ lineNote: cartNote }, { lineNote: orderNote });
    expect(lines[0].lineNote).toBe(expectedNote);
  });

  it('keeps a plain quantity as one more cut', () => {
    const cuts = [{ length: 48, count: 1, tag: 'P-1' }];
    const { lines } = mergeLine({ qty: 48, cuts }, { qty: 35 });
    expect(lines[0].cuts).toEqual([...cuts, { length: 35, count: 1, tag: '' }]);
  });
});

describe('any merge', () => {
  const cutsArbitrary = fc
    .array(
      fc.record({
        length: fc.integer({ min: 1, max: 60 }),
        count: fc.integer({ min: 1, max: 3 }),
        tag: fc.constantFrom('', 'P-1', 'P-2'),
      }),
      { minLength: 1, maxLength: 20, size: 'max' },
    )
    .map((cuts) => ({ cuts, qty: sumCutLengths(cuts) }));
  const plainArbitrary = fc.record({ qty: fc.integer({ min: 1, max: 9999 }) });
  const lineArbitrary = fc.oneof(cutsArbitrary, plainArbitrary);
  const multiplierArbitrary = fc.integer({ min: 1, max: 8 });

  /** Returns one sorted entry for each piece of cable that the supplier would cut. */
  function listPieces(...lines): string[] {
    return lines
      .flatMap(({ qty, cuts }) => cuts ?? [{ length: qty, count: 1, tag: '' }])
      .flatMap(({ length, count, tag }) => Array(count).fill(`${length}m ${tag}`))
      .sort();
  }

  it('keeps every cut, or leaves the cart line as it was and reports the line', async () => {
    const pairArbitrary = fc
      .tuple(lineArbitrary, lineArbitrary)
      .filter((pair) => pair.some((line) => 'cuts' in line));
    await fc.assert(
      fc.property(pairArbitrary, multiplierArbitrary, ([cartLine, orderLine], multiplier) => {
        const { lines, notices } = mergeLine(cartLine, orderLine, multiplier);
        if (notices.length > 0) {
          expect(notices).toMatchObject([{ reason: 'cutsOverLimit' }]);
          expect(lines).toEqual([createCartLine(cartLine)]);
        } else {
          const repeats =
            'cuts' in orderLine
              ? Array(multiplier).fill(orderLine)
              : [{ qty: orderLine.qty * multiplier }];
          expect(listPieces(lines[0])).toEqual(listPieces(cartLine, ...repeats));
          expect(lines[0].qty).toBe(sumCutLengths(lines[0].cuts));
        }
      }),
      { seed: 3, numRuns: 500 },
    );
  });

  it('gives a storable line that has the summed quantity or a notice', async () => {
    await fc.assert(
      fc.property(lineArbitrary, lineArbitrary, multiplierArbitrary, (cart, order, multiplier) => {
        const { lines, notices } = mergeLine(cart, order, multiplier);
        expect(cartSchema.safeParse({ ...EMPTY_CART, lines }).error).toBeUndefined();
        expect(lines[0].qty === cart.qty + order.qty * multiplier).toBe(notices.length === 0);
      }),
      { seed: 4, numRuns: 500 },
    );
  });
});
