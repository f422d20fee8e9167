import { supplierSchema } from '@/domain/suppliers/supplier';
import { createSupplierForm, validateSupplierForm } from '@/domain/suppliers/supplierForm';
import { OTHER_SUPPLIER } from '@/test/support/orderData';

const FORM = createSupplierForm(OTHER_SUPPLIER);

test('an unchanged form gives the same supplier', () => {
  const supplier = { ...OTHER_SUPPLIER, cc: ['a@example.com', 'b@example.com'] };

  const { value } = validateSupplierForm(createSupplierForm(supplier));

  expect({ ...value, id: supplier.id, createdAt: supplier.createdAt }).toEqual(supplier);
});

test('names are trimmed and keep their full-width characters', () => {
  const { value } = validateSupplierForm({ ...FORM, company: '　㈱ＫＩＴＡ ' });

  expect(value.company).toBe('㈱ＫＩＴＡ');
});

describe.each(['company', 'branch', 'contactName'])('%s', (field) => {
  test('of 100 characters can be stored', () => {
    const { value } = validateSupplierForm({ ...FORM, [field]: '𠮷'.repeat(100) });

    expect(supplierSchema.parse({ ...OTHER_SUPPLIER, ...value })[field]).toBe('𠮷'.repeat(100));
  });

  test('of 101 characters is refused', () => {
    const { errors } = validateSupplierForm({ ...FORM, [field]: 'x'.repeat(101) });

    expect(errors).toEqual({ [field]: { kind: 'tooLong', maxLength: 100 } });
  });
});
