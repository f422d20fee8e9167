import { z } from 'zod';

import { MAX_COUNT } from '@/constants/limits';
import { addressSchema, idSchema, singleLineSchema, timestampSchema } from '@/domain/fieldSchemas';
import { joinText } from '@/domain/text/joinText';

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

export function formatSupplierName({ company, branch }: SupplierContact): string {
  return joinText([company, branch], ' ');
}

export function formatSupplierDetail({ contactName, email }: SupplierContact): string {
  return joinText([contactName, email], ' · ');
}
