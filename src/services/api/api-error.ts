import { isAxiosError } from 'axios';

import type { Schemas } from './types';

/** Every failed request, in one serialisable shape. */
export interface ApiError {
  /** The HTTP status, or null when no response arrived. */
  status: number | null;
  /** The server's error code, `offline` or `unexpected`. */
  code: string;
  /** Empty unless the status is 422. */
  fieldErrors: Schemas['FieldError'][];
  /** The existing booking, when the request tried to create a duplicate. */
  bookingId?: string;
}

export const UNEXPECTED_ERROR: ApiError = {
  status: null,
  code: 'unexpected',
  fieldErrors: [],
};

// A reverse proxy answers with these, and without a code, when the server behind it is down.
const GATEWAY_STATUSES = [502, 503, 504];

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ApiError> | undefined>(error)) {
    return UNEXPECTED_ERROR;
  }
  if (!error.response) {
    return { status: null, code: 'offline', fieldErrors: [] };
  }
  const { status, data: body } = error.response;
  const fallbackCode = GATEWAY_STATUSES.includes(status)
    ? 'offline'
    : 'unexpected';
  return {
    status,
    code: body?.code ?? fallbackCode,
    fieldErrors: body?.fieldErrors ?? [],
    bookingId: body?.bookingId,
  };
}

/** Narrows the `error` of a query hook, or what `unwrap()` throws. */
export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'fieldErrors' in error;
}

export function isOfflineError(error: unknown): boolean {
  return isApiError(error) && error.code === 'offline';
}
