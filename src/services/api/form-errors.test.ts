import { FORM_ERROR } from 'final-form';

import { createI18n } from '../../i18n/i18n';
import { toSubmitErrors, validateFields } from './form-errors';

const { t } = createI18n('en');

test.each([
  ['email', ' Anna@Example.org '],
  ['password', 'änderung 2027'],
  ['phone', ''],
  ['phone', '+49 (221) 12 34-56'],
  ['phone', '0221/123456'],
  ['companyPostcode', '01067 '],
  ['firstName', '😀'.repeat(100)],
])('accepts %s %j', (name, value) => {
  expect(validateFields('Registration', { [name]: value }, t)).toEqual({});
});

test.each([
  ['email', 'anna@example', /email address such as/],
  ['email', '', /fill in/],
  ['password', 'abcdefgh1', /at least 10 characters/],
  ['password', 'abcdefghij', /a letter and a digit/],
  ['password', '1234567890', /a letter and a digit/],
  ['phone', '12345', /6 to 20 digits/],
  ['companyPostcode', '123', /5 digits/],
  ['lastName', '   ', /fill in/],
  ['employer', 'x'.repeat(201), /at most 200/],
])('refuses %s %j', (name, value, expectedError) => {
  expect(validateFields('Registration', { [name]: value }, t)[name]).toMatch(
    expectedError,
  );
});

test('reports a 422 for a field that the form lacks at the form', () => {
  const error = {
    code: 'validation_failed',
    fieldErrors: [{ field: 'appVersion', code: 'string_too_long' }],
  };

  expect(toSubmitErrors(error, { text: '' }, t)).toEqual({
    [FORM_ERROR]: 'Please check your entries.',
  });
});
