import { z } from 'zod';

import { FULFILLMENTS, TIMES_OF_DAY } from '@/constants/delivery';
import { MAX_COUNT, MAX_LENGTH } from '@/constants/limits';
import { cutListSchema } from '@/domain/cart/cart';
import {
  idSchema,
  localDateSchema,
  noteSchema,
  quantitySchema,
  singleLineSchema,
  timestampSchema,
  unitSchema,
} from '@/domain/fieldSchemas';
import { supplierContactSchema } from '@/domain/suppliers/supplier';

const orderLineSchema = z.object({
  itemId: idSchema,
  name: singleLineSchema,
  partNumber: z.string().max(MAX_LENGTH.partNumber),
  maker: z.string().max(MAX_LENGTH.maker),
  spec: singleLineSchema,
  unit: unitSchema,
  qty: quantitySchema,
  lineNote: singleLineSchema,
  cuts: cutListSchema.optional(),
});

export const orderSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  supplierId: idSchema,
  /** `email` and `cc` are the recipients as edited in the preview. */
  supplierSnapshot: supplierContactSchema,
  siteName: z.string().min(1).max(MAX_LENGTH.siteName),
  deliveryDate: localDateSchema,
  destination: singleLineSchema,
  note: noteSchema,
  lines: z.array(orderLineSchema).min(1).max(MAX_COUNT.cartLines),
  subject: z.string().max(MAX_LENGTH.subject),
  body: z.string().max(MAX_LENGTH.emailBody),
  status: z.literal('sent'),
  fulfillment: z.enum(FULFILLMENTS).optional(),
  timeOfDay: z.enum(TIMES_OF_DAY).optional(),
});

export type OrderLine = z.infer<typeof orderLineSchema>;
export type Order = z.infer<typeof orderSchema>;

/** What an order requests, before it has an identity or an email. */
export type OrderContent = Omit<Order, 'id' | 'createdAt' | 'subject' | 'body' | 'status'>;
