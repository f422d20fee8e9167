export type FieldError =
  | { kind: 'required' }
  | { kind: 'tooLong'; maxLength: number }
  | { kind: 'invalidNumber' }
  | { kind: 'invalidAddress'; address: string }
  | { kind: 'tooManyAddresses'; maxCount: number };

export type FieldErrors<Field extends string> = Partial<Record<Field, FieldError>>;

export type ValidationResult<Value, Field extends string> =
  { isValid: true; value: Value } | { isValid: false; errors: FieldErrors<Field> };

/** Outer whitespace does not count; `maxLength` is in code points. */
export function validateOptionalText(text: string, maxLength: number): FieldError | undefined {
  const trimmedText = text.trim();
  const isTooLong = trimmedText.length > maxLength && [...trimmedText].length > maxLength;
  return isTooLong ? { kind: 'tooLong', maxLength } : undefined;
}

export function validateRequiredText(text: string, maxLength: number): FieldError | undefined {
  return text.trim() === '' ? { kind: 'required' } : validateOptionalText(text, maxLength);
}

export function buildValidationResult<Value, Field extends string>(
  value: Value,
  errors: FieldErrors<Field>,
): ValidationResult<Value, Field> {
  const hasError = Object.values(errors).some((error) => error !== undefined);
  return hasError ? { isValid: false, errors } : { isValid: true, value };
}
