import { z } from 'zod';

import { CATEGORIES } from '@/constants/categories';
import { MAX_LENGTH } from '@/constants/limits';
import {
  idSchema,
  noteSchema,
  quantitySchema,
  singleLineSchema,
  timestampSchema,
  unitSchema,
} from '@/domain/fieldSchemas';

/** A preset has `id === presetId`; an own item has `presetId === null`. */
export const catalogItemSchema = z.object({
  id: idSchema,
  presetId: idSchema.nullable(),
  name: singleLineSchema.min(1),
  partNumber: z.string().min(1).max(MAX_LENGTH.partNumber),
  maker: z.string().max(MAX_LENGTH.maker),
  spec: singleLineSchema,
  category: z.enum(CATEGORIES),
  unit: unitSchema,
  step: quantitySchema,
  isCutLength: z.boolean(),
  note: noteSchema,
  hidden: z.boolean(),
  editedFromPreset: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type CatalogItem = z.infer<typeof catalogItemSchema>;

/** The fields that the user sets, in the item editor or in a CSV file. */
export type ItemFields = Pick<
  CatalogItem,
  'name' | 'partNumber' | 'maker' | 'spec' | 'category' | 'unit' | 'step' | 'isCutLength' | 'note'
>;

export const DEFAULT_CUT_LENGTH_STEP = 10;

export function createOwnItem(fields: ItemFields, id: string, timestamp: string): CatalogItem {
  return {
    ...fields,
    id,
    presetId: null,
    hidden: false,
    editedFromPreset: false,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

export function isOwnItem(item: CatalogItem): boolean {
  return item.presetId === null;
}
