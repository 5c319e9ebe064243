import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import type { AxiosRequestConfig } from 'axios';

import type { Dependencies } from '../../redux/dependencies';
import { reachabilityObserved } from '../../redux/slices/connectivity-slice';
import {
  type ApiError,
  isOfflineError,
  toApiError,
  UNEXPECTED_ERROR,
} from './api-error';
import { sendAuthorizedRequest } from './http-client';

type ApiRequest = Pick<
  AxiosRequestConfig,
  'url' | 'method' | 'params' | 'data' | 'timeout'
>;

/** Sends a request through the store's HTTP client and records whether the server answered. */
export const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  request,
  { dispatch, extra },
) => {
  const { httpClient, tokenStore } = extra as Dependencies;
  const senderId = tokenStore.getUserId();
  const result = await sendAuthorizedRequest(
    httpClient,
    tokenStore,
    request,
  ).then(
    data => ({ data, error: undefined }),
    error => ({ error: toApiError(error) }),
  );
  dispatch(reachabilityObserved(!isOfflineError(result.error)));

  // A late response must not reach the cache of whoever has signed in since.
  const userId = tokenStore.getUserId();
  return senderId && userId && userId !== senderId
    ? { error: UNEXPECTED_ERROR }
    : result;
};
