import { MAX_LENGTH } from '@/constants/limits';
import { formatAddressList, parseRecipients } from '@/domain/email/addresses';
import type { Supplier } from '@/domain/suppliers/supplier';
import {
  buildValidationResult,
  validateOptionalText,
  validateRequiredText,
  type ValidationResult,
} from '@/domain/text/fieldError';

export type SupplierFields = Omit<Supplier, 'id' | 'createdAt'>;
export type SupplierForm = Omit<SupplierFields, 'cc'> & { cc: string };

export const EMPTY_SUPPLIER_FORM: SupplierForm = {
  company: '',
  branch: '',
  contactName: '',
  email: '',
  cc: '',
  isDefault: false,
};

export function createSupplierForm(supplier: Supplier): SupplierForm {
  const { company, branch, contactName, email, cc, isDefault } = supplier;
  return { company, branch, contactName, email, cc: formatAddressList(cc), isDefault };
}

export function validateSupplierForm(
  form: SupplierForm,
): ValidationResult<SupplierFields, keyof SupplierForm> {
  const { to, cc, toError, ccError } = parseRecipients(form.email, form.cc);
  return buildValidationResult<SupplierFields, keyof SupplierForm>(
    {
      company: form.company.trim(),
      branch: form.branch.trim(),
      contactName: form.contactName.trim(),
      email: to,
      cc,
      isDefault: form.isDefault,
    },
    {
      company: validateRequiredText(form.company, MAX_LENGTH.singleLine),
      branch: validateOptionalText(form.branch, MAX_LENGTH.singleLine),
      contactName: validateOptionalText(form.contactName, MAX_LENGTH.singleLine),
      email: toError,
      cc: ccError,
    },
  );
}
