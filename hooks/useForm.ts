import { useState } from 'react';
import type { TextInputInstance } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { FieldError, FieldErrors, ValidationResult } from '@/domain/text/fieldError';

type TextFieldName<Values> = {
  [Name in keyof Values & string]: Values[Name] extends string ? Name : never;
}[keyof Values & string];

export interface FormFieldProps {
  ref(input: TextInputInstance | null): void;
  value: string;
  error: FieldError | undefined;
  onChangeText(text: string): void;
  onSubmitEditing?(): void;
}

export interface Form<Values, Result> {
  values: Values;
  isDirty: boolean;
  updateValues(changes: Partial<Values>): void;
  /** Return moves the focus to `nextName`. */
  getFieldProps(name: TextFieldName<Values>, nextName?: TextFieldName<Values>): FormFieldProps;
  /** Returns the validated result; or shows the errors, focuses the first and returns null. */
  submit(): Result | null;
}

/** Keeps text as typed and validates on submit, since changing it earlier breaks IME input. */
export function useForm<Values extends object, Result>(
  initialValues: Values,
  validate: (values: Values) => ValidationResult<Result, keyof Values & string>,
): Form<Values, Result> {
  const [changes, setChanges] = useState<Partial<Values>>({});
  const [showsErrors, setShowsErrors] = useState(false);
  const [inputs] = useState(() => new Map<string, TextInputInstance | null>());

  const values = { ...initialValues, ...changes };
  const result = validate(values);
  const errors: FieldErrors<string> = result.isValid ? {} : result.errors;

  function updateValues(newChanges: Partial<Values>): void {
    setChanges((previousChanges) => ({ ...previousChanges, ...newChanges }));
  }

  return {
    values,
    isDirty: !shallowEqual(values, initialValues),
    updateValues,
    getFieldProps: (name, nextName) => ({
      ref: (input) => void inputs.set(name, input),
      value: String(values[name]),
      error: showsErrors ? errors[name] : undefined,
      onChangeText: (text) => updateValues({ [name]: text } as Partial<Values>),
      onSubmitEditing: nextName && (() => inputs.get(nextName)?.focus()),
    }),
    submit() {
      if (result.isValid) return result.value;
      setShowsErrors(true);
      const invalidName = Object.keys(errors).find((name) => errors[name]);
      if (invalidName) inputs.get(invalidName)?.focus();
      return null;
    },
  };
}
