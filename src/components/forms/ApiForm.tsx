import type { ReactNode } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import {
  type FormErrors,
  toSubmitErrors,
  validateFields,
} from '../../services/api/form-errors';

interface ApiFormProps<Values> {
  /** The request body whose generated rules apply to the text fields. */
  schemaName: Parameters<typeof validateFields>[0];
  /** Needs a value for every field. When they change, edited fields keep their text. */
  initialValues: Values;
  /** Adds rules that the schema does not express. */
  validate?: (values: Values) => FormErrors;
  /** A rejection is shown at its fields, or as the form's `submitError`. */
  onSubmit: (
    values: Values,
    changedValues: Partial<Values>,
  ) => Promise<unknown>;
  children: ReactNode;
}

/** A form that validates by the server's rules and displays the server's refusals. */
export function ApiForm<Values extends object>({
  schemaName,
  initialValues,
  validate,
  onSubmit,
  children,
}: ApiFormProps<Values>) {
  const { t } = useTranslation();

  async function submitValues(values: Values) {
    const changedEntries = Object.entries(values).filter(
      ([name, value]) => value !== initialValues[name as keyof Values],
    );
    try {
      await onSubmit(
        values,
        Object.fromEntries(changedEntries) as Partial<Values>,
      );
    } catch (error) {
      return toSubmitErrors(error, values, t);
    }
  }

  return (
    <Form<Values>
      initialValues={initialValues}
      keepDirtyOnReinitialize
      subscription={{}}
      validate={values => ({
        ...validateFields(schemaName, values, t),
        ...validate?.(values),
      })}
      onSubmit={submitValues}
      render={() => children}
    />
  );
}
