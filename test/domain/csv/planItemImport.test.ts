import * as fc from 'fast-check';

import { MAX_COUNT } from '@/constants/limits';
import { catalogItemSchema, type CatalogItem } from '@/domain/catalog/catalogItem';
import type { ItemImportPlan } from '@/domain/csv/planItemImport';

import { createItem, IMPORTED_AT, planLines } from './csvFixtures';

function listOutcomes(plan: ItemImportPlan): string[] {
  return plan.rows.map((row) =>
    row.status === 'rejected' ? row.error.cause : `${row.status} ${row.item.id}`,
  );
}

function applyPlan(ownItems: CatalogItem[], plan: ItemImportPlan): CatalogItem[] {
  return [...new Map([...ownItems, ...plan.itemsToSave].map((item) => [item.id, item])).values()];
}

describe('planItemImport', () => {
  it('lists and counts every outcome in file order', () => {
    const ownItems = [createItem('a', { partNumber: 'A' }), createItem('b', { partNumber: 'B' })];
    const plan = planLines(ownItems, 'Name,Part number', 'Cable,A', ',X', 'Wire,B', 'Box,C');
    expect(listOutcomes(plan)).toEqual(['unchanged a', 'missingValue', 'changed b', 'new new-1']);
    expect(plan.counts).toEqual({ new: 1, changed: 1, unchanged: 1, rejected: 1 });
    expect(plan.itemsToSave.map((item) => item.id)).toEqual(['b', 'new-1']);
  });

  it('stores a new row as an own item', () => {
    expect(planLines([], 'Name,Part number', 'Cable,VCT1').itemsToSave).toEqual([
      { ...createItem('new-1'), createdAt: IMPORTED_AT, updatedAt: IMPORTED_AT },
    ]);
  });

  describe('with a stored cut-length cable', () => {
    const cable = createItem('a', {
      maker: 'Fuji',
      category: 'cable',
      unit: 'm',
      step: 5,
      isCutLength: true,
      note: 'Drum',
    });
    const updatedCable = { ...cable, updatedAt: IMPORTED_AT };

    it('keeps the fields that the file has no column for', () => {
      const plan = planLines([cable], 'Name,Part number', 'Flex,VCT1');
      expect(plan.itemsToSave).toEqual([{ ...updatedCable, name: 'Flex' }]);
    });

    it('clears a note, but no setting, for an empty cell', () => {
      const plan = planLines(
        [cable],
        'Name,Part number,Note,Category,Step,Cut length',
        'Cable,VCT1',
      );
      expect(plan.itemsToSave).toEqual([{ ...updatedCable, note: '' }]);
    });

    it('resets the step and the cut-length flag for a new unit', () => {
      const plan = planLines([cable], 'Name,Part number,Unit', 'Cable,VCT1,roll');
      expect(plan.itemsToSave).toEqual([
        { ...updatedCable, unit: 'roll', step: 1, isCutLength: false },
      ]);
    });

    it('matches a part number in another width, case and spacing', () => {
      const plan = planLines([cable], 'Name,Part number', 'Cable,ｖｃｔ １');
      expect(listOutcomes(plan)).toEqual(['changed a']);
    });

    it("adds another maker's item instead of overwriting it", () => {
      const plan = planLines([cable], 'Name,Part number,Maker', 'Cable,VCT1,Yazaki');
      expect(listOutcomes(plan)).toEqual(['new new-1']);
    });
  });

  describe('with stored items that share a part number', () => {
    const ownItems = [
      createItem('black', { name: 'Black' }),
      createItem('white', { name: 'White' }),
    ];

    it('matches each edited row to its own item, in any order', () => {
      const plan = planLines(ownItems, 'Name,Part number,Spec', 'White,VCT1,2sq', 'Black,VCT1,2sq');
      expect(listOutcomes(plan)).toEqual(['changed white', 'changed black']);
    });

    it('adds a further colour', () => {
      const plan = planLines(ownItems, 'Name,Part number', 'Red,VCT1', 'Black,VCT1', 'White,VCT1');
      expect(listOutcomes(plan)).toEqual(['new new-1', 'unchanged black', 'unchanged white']);
    });

    it('adds a row that could be either item', () => {
      const plan = planLines(ownItems, 'Name,Part number', 'Red,VCT1');
      expect(listOutcomes(plan)).toEqual(['new new-1']);
    });
  });

  it('rejects a repeated row and names the row that it repeats', () => {
    const plan = planLines([], 'Name,Part number', 'Cable,VCT1', 'Box,B1', 'CABLE,vct1');
    expect(plan.rows[2]).toEqual({
      status: 'rejected',
      rowNumber: 4,
      error: { rowNumber: 4, cause: 'duplicateRow', value: '2' },
    });
  });

  it('rejects new rows past the own-item limit, and still updates', () => {
    const ownItems = Array.from({ length: MAX_COUNT.ownItems - 1 }, (_, index) =>
      createItem(`id-${index}`, { partNumber: `P${index}` }),
    );
    const plan = planLines(ownItems, 'Name,Part number', 'Box,B1', 'Box,B2', 'Wire,P0');
    expect(listOutcomes(plan)).toEqual(['new new-1', 'tooManyItems', 'changed id-0']);
  });

  it('plans nothing for a refused file', () => {
    expect(planLines([], 'Name', 'Cable')).toMatchObject({ rows: [], itemsToSave: [] });
  });
});

describe('planItemImport: generated files with many colliding rows', () => {
  const rowArbitrary = fc.record({
    name: fc.constantFrom('Black', 'black', 'White'),
    partNumber: fc.constantFrom('A', 'a', 'B'),
    maker: fc.constantFrom('', 'Fuji', 'Yazaki'),
    spec: fc.constantFrom('', '2sq'),
    category: fc.constantFrom('', 'cable'),
    unit: fc.constantFrom('', 'm', 'pcs'),
    step: fc.constantFrom('', '5'),
    isCutLength: fc.constantFrom('', 'yes', 'no'),
    note: fc.constantFrom('', 'Drum'),
  });
  const fileArbitrary = fc
    .tuple(
      fc.subarray(['maker', 'spec', 'category', 'unit', 'step', 'isCutLength', 'note'] as const),
      fc.array(rowArbitrary, { maxLength: 8 }),
    )
    .map(([optionalFields, rows]) => {
      const fields = ['name', 'partNumber', ...optionalFields] as const;
      return [fields, ...rows.map((row) => fields.map((field) => row[field]))].join('\n');
    });

  async function assertAfterImport(assertion: (items: CatalogItem[], file: string) => void) {
    const property = fc.property(fileArbitrary, fileArbitrary, (earlierFile, file) => {
      const ownItems = planLines([], earlierFile).itemsToSave.map((item) => ({
        ...item,
        id: `old-${item.id}`,
      }));
      assertion(applyPlan(ownItems, planLines(ownItems, file)), file);
    });
    await fc.assert(property, { seed: 6, numRuns: 2_000 });
  }

  it('saves nothing on a second import', async () => {
    await assertAfterImport((items, file) =>
      expect(planLines(items, file).itemsToSave).toEqual([]),
    );
  });

  it('leaves only valid items', async () => {
    await assertAfterImport((items) => {
      expect(catalogItemSchema.array().parse(items)).toEqual(items);
      expect(items.filter((item) => item.isCutLength && item.unit !== 'm')).toEqual([]);
    });
  });
});
