import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { CATEGORIES } from '@/constants/categories';
import { catalogItemSchema } from '@/domain/catalog/catalogItem';
import { PICTOGRAM_COLORS, PICTOGRAM_SHAPES } from '@/domain/catalog/pictogram';
import { FAMILY_RECORDS, getFamilyRecord, PRESET_RECORDS } from '@/domain/catalog/presetRecords';

const presetsText = readFileSync(require.resolve('@/assets/catalog/presets.json'), 'utf8');

const pictogramSchema = z.strictObject({
  shape: z.enum(PICTOGRAM_SHAPES),
  colors: z.array(z.enum(PICTOGRAM_COLORS)).optional(),
  count: z.int().positive().optional(),
});

const presetRecordSchema = z.strictObject({
  ...catalogItemSchema.pick({
    name: true,
    partNumber: true,
    maker: true,
    spec: true,
    category: true,
    unit: true,
    step: true,
    isCutLength: true,
  }).shape,
  presetId: z.string().regex(/^p-\d{4}$/),
  nameJa: z.string(),
  specJa: z.string(),
  familyId: z.string(),
  aliases: z.array(z.string().min(1)).optional(),
  pictogram: pictogramSchema.partial().optional(),
});

const familyRecordSchema = z.strictObject({
  id: z.string().min(1),
  category: z.enum(CATEGORIES),
  label: z.string().min(1),
  labelJa: z.string().min(1),
  aliases: z.array(z.string().min(1)),
  pictogram: pictogramSchema,
  note: z.string().optional(),
  noteJa: z.string().optional(),
});

function listNumbers(text: string): number[] {
  return (text.match(/\d+(\.\d+)?/g) ?? []).map(Number);
}

describe('presets.json', () => {
  test('has a version and records of the documented shape', () => {
    const fileSchema = z.strictObject({
      version: z.int().min(1),
      items: z.array(presetRecordSchema),
    });
    expect(fileSchema.safeParse(JSON.parse(presetsText)).error).toBeUndefined();
  });

  test('has one item on each line', () => {
    const itemLines = presetsText.split('\n').filter((line) => line.startsWith('{"presetId"'));
    expect(itemLines).toHaveLength(PRESET_RECORDS.length);
  });

  test('has no = or &, at which some mail apps cut the body', () => {
    expect(presetsText).not.toMatch(/[=&]/);
  });

  test('has no Japanese text in an English name or specification', () => {
    const records = PRESET_RECORDS.filter(({ name, spec }) => /[ぁ-ヺ一-龠]/.test(name + spec));
    expect(records).toEqual([]);
  });

  test('lists each family as one block, in the order of families.json', () => {
    const familyIds = PRESET_RECORDS.map(({ familyId }) => familyId);
    const blockIds = familyIds.filter((familyId, index) => familyId !== familyIds[index - 1]);
    expect(blockIds).toEqual(FAMILY_RECORDS.map(({ id }) => id));
  });

  test("gives each preset its family's category", () => {
    const records = PRESET_RECORDS.filter(
      (record) => getFamilyRecord(record).category !== record.category,
    );
    expect(records).toEqual([]);
  });

  test('states the size and core count of a cable in both specifications', () => {
    const cables = PRESET_RECORDS.filter(({ partNumber }) =>
      /^[A-Z-]+[\d.]+(SQ|-\d+C$)/.test(partNumber),
    );
    const mismatches = cables.filter(({ partNumber, spec, specJa }) =>
      [spec, specJa].some(
        (text) => !listNumbers(text).join().includes(listNumbers(partNumber).join()),
      ),
    );
    expect(cables.length).toBeGreaterThan(200);
    expect(mismatches).toEqual([]);
  });

  test.each(['cv', 'cvt', 'em-eef', 'cd', 've', 'thick-conduit', 'ring-terminal'])(
    'lists the sizes of %s in ascending order',
    (id) => {
      const sizes = PRESET_RECORDS.filter(({ familyId }) => familyId === id).map(({ partNumber }) =>
        Number(listNumbers(partNumber)[0]),
      );
      expect(sizes).toEqual([...sizes].sort((left, right) => left - right));
    },
  );
});

describe('families.json', () => {
  test('has records of the documented shape', () => {
    expect(z.array(familyRecordSchema).safeParse(FAMILY_RECORDS).error).toBeUndefined();
  });
});
