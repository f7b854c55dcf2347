import { useState } from 'react';
import type { z } from 'zod';
import { shallow } from 'zustand/shallow';

export interface Form<Values, Output> {
  values: Values;
  setValue: <Field extends keyof Values>(field: Field, value: Values[Field]) => void;
  /** The first message for each invalid field. Empty until `validate` has been called. */
  errors: Partial<Record<keyof Values, string>>;
  isDirty: boolean;
  /** Returns the parsed values, or null after revealing the errors. */
  validate: () => Output | null;
}

/** Form state, checked with the same schema that the service applies. */
export function useForm<Values extends object, Output>(
  schema: z.ZodType<Output>,
  initialValues: Values,
): Form<Values, Output> {
  const [values, setValues] = useState(initialValues);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const result = schema.safeParse(values);

  const errors: Form<Values, Output>['errors'] = {};
  if (areErrorsVisible && !result.success) {
    for (const { path, message } of result.error.issues)
      errors[path[0] as keyof Values] ??= message;
  }

  return {
    values,
    setValue: (field, value) => setValues((current) => ({ ...current, [field]: value })),
    errors,
    isDirty: !shallow(values, initialValues),
    validate() {
      setAreErrorsVisible(true);
      return result.success ? result.data : null;
    },
  };
}
