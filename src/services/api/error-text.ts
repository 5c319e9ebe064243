import type { TFunction } from 'i18next';

import errorTexts from '../../i18n/locales/en/errors.json';
import { isApiError } from './api-error';

type ErrorCode = keyof typeof errorTexts.codes;

function hasText(code: string): code is ErrorCode {
  return code in errorTexts.codes;
}

/** Words any failure for the user. The server's own message is never shown. */
export function getErrorText(error: unknown, t: TFunction): string {
  const code =
    isApiError(error) && hasText(error.code) ? error.code : 'unexpected';
  return t(`errors.codes.${code}`);
}
