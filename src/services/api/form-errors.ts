import { FORM_ERROR } from 'final-form';
import type { TFunction } from 'i18next';

import errorTexts from '../../i18n/locales/en/errors.json';
import { isApiError } from './api-error';
import { getErrorText } from './error-text';
import fieldRules from './generated/field-rules.json';

/** Translated messages by field name, as final-form expects them. */
export type FormErrors = Record<string, string>;

interface TextRules {
  minLength?: number;
  maxLength?: number;
  pattern?: string;
}

// The server accepts a blank value for these, although they have a pattern.
const OPTIONAL_FIELDS = ['phone'];

const formatByField: Record<
  string,
  'email' | 'password' | 'phone' | 'postcode'
> = {
  email: 'email',
  password: 'password',
  newPassword: 'password',
  phone: 'phone',
  companyPostcode: 'postcode',
};

function validateText(
  name: string,
  value: string,
  { minLength = 0, maxLength = Infinity, pattern }: TextRules,
  t: TFunction,
): string | undefined {
  // Like the server: passwords are taken verbatim, and lengths count code points.
  const text = /password/i.test(name) ? value : value.trim().normalize();
  const length = Array.from(text).length;
  if (length === 0) {
    const isRequired =
      (minLength > 0 || pattern) && !OPTIONAL_FIELDS.includes(name);
    return isRequired ? t('errors.fields.required') : undefined;
  }
  if (length > maxLength) {
    return t('errors.fields.tooLong', { count: maxLength });
  }
  if (length < minLength || (pattern && !new RegExp(pattern).test(text))) {
    return t(`errors.fields.${formatByField[name] ?? 'invalid'}`, {
      count: minLength,
    });
  }
}

/** Checks the text values of a form against the server's rules for the request body `schemaName`. */
export function validateFields(
  schemaName: keyof typeof fieldRules,
  values: object,
  t: TFunction,
): FormErrors {
  const rulesByField: Record<string, object> = fieldRules[schemaName];
  const errors: FormErrors = {};
  for (const [name, value] of Object.entries(values)) {
    const error =
      typeof value === 'string' &&
      validateText(name, value, rulesByField[name] ?? {}, t);
    if (error) {
      errors[name] = error;
    }
  }
  return errors;
}

function hasFieldText(
  code: string,
): code is keyof typeof errorTexts.fieldCodes {
  return code in errorTexts.fieldCodes;
}

/** Puts a 422 at the fields of `values` that it names, and any other failure at `FORM_ERROR`. */
export function toSubmitErrors(
  error: unknown,
  values: object,
  t: TFunction,
): FormErrors {
  const fieldErrors = isApiError(error)
    ? error.fieldErrors.filter(({ field }) => field in values)
    : [];
  if (fieldErrors.length === 0) {
    return { [FORM_ERROR]: getErrorText(error, t) };
  }
  return Object.fromEntries(
    fieldErrors.map(({ field, code }) => [
      field,
      hasFieldText(code)
        ? t(`errors.fieldCodes.${code}`)
        : t('errors.fields.invalid'),
    ]),
  );
}
