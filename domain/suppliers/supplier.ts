import { z } from 'zod';

import { MAX_COUNT } from '@/constants/limits';
import { addressSchema, idSchema, singleLineSchema, timestampSchema } from '@/domain/fieldSchemas';

export const supplierContactSchema = z.object({
  company: singleLineSchema.min(1),
  branch: singleLineSchema,
  contactName: singleLineSchema,
  email: addressSchema,
  cc: z.array(addressSchema).max(MAX_COUNT.ccAddresses),
});

export const supplierSchema = supplierContactSchema.extend({
  id: idSchema,
  isDefault: z.boolean(),
  createdAt: timestampSchema,
});

export type SupplierContact = z.infer<typeof supplierContactSchema>;
export type Supplier = z.infer<typeof supplierSchema>;
