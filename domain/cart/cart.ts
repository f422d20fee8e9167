import { z } from 'zod';

import { FULFILLMENTS, TIMES_OF_DAY } from '@/constants/delivery';
import { MAX_COUNT, MAX_LENGTH } from '@/constants/limits';
import {
  draftSchema,
  idSchema,
  localDateSchema,
  quantitySchema,
  singleLineSchema,
  unitSchema,
} from '@/domain/fieldSchemas';

const cutSchema = z.object({
  length: quantitySchema,
  count: quantitySchema,
  tag: z.string().max(MAX_LENGTH.cutTag),
});

export const cutListSchema = z.array(cutSchema).min(1).max(MAX_COUNT.cutsPerLine);

/** When `cuts` is present, `qty` equals the total length of the cuts. */
const cartLineSchema = z.object({
  itemId: idSchema,
  qty: quantitySchema,
  unit: unitSchema,
  lineNote: draftSchema,
  cuts: cutListSchema.optional(),
});

/** Values taken from a past order by Reorder or a recent site. */
const prefillSchema = z.object({ supplierId: idSchema, destination: singleLineSchema });

/** A null `supplierId` or `destination` is not set by the user: `prefill`, then the default, applies. */
const cartHeaderSchema = z.object({
  supplierId: idSchema.nullable(),
  siteName: draftSchema,
  /** Null means tomorrow. */
  deliveryDate: localDateSchema.nullable(),
  destination: draftSchema.nullable(),
  note: draftSchema,
  /** The past date for which the user chose "Use anyway". */
  acceptedPastDate: localDateSchema.optional(),
  prefill: prefillSchema.optional(),
  fulfillment: z.enum(FULFILLMENTS).optional(),
  timeOfDay: z.enum(TIMES_OF_DAY).optional(),
});

export const cartSchema = z.object({
  lines: z.array(cartLineSchema).max(MAX_COUNT.cartLines),
  header: cartHeaderSchema,
});

export type Cut = z.infer<typeof cutSchema>;
export type CartLine = z.infer<typeof cartLineSchema>;
export type CartHeader = z.infer<typeof cartHeaderSchema>;
export type Cart = z.infer<typeof cartSchema>;

export const EMPTY_CART: Cart = {
  lines: [],
  header: { supplierId: null, siteName: '', deliveryDate: null, destination: null, note: '' },
};
