import axios, {
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosRequestConfig,
} from 'axios';

import type { TokenStore } from '../auth/token-store';
import { toApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 10_000;

export function createHttpClient(
  baseURL: string,
  adapter?: AxiosAdapter,
): AxiosInstance {
  return axios.create({
    baseURL,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    // FastAPI reads `venues=a&venues=b` and ignores axios's default, `venues[]=a`.
    paramsSerializer: { indexes: null },
  });
}

export function toAuthorizationHeaders(
  accessToken: string | null,
): Record<string, string> {
  return accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
}

/** Sends `request` with the access token, if any, and repeats it once after a 401. */
export async function sendAuthorizedRequest(
  httpClient: AxiosInstance,
  tokenStore: TokenStore,
  request: AxiosRequestConfig,
): Promise<unknown> {
  async function sendWithToken(accessToken: string | null) {
    const headers = toAuthorizationHeaders(accessToken);
    return (await httpClient.request({ ...request, headers })).data;
  }

  const accessToken = await tokenStore.getAccessToken();
  try {
    return await sendWithToken(accessToken);
  } catch (error) {
    if (!accessToken || !isTokenRefusal(error)) {
      throw error;
    }
  }

  const renewedToken = await tokenStore.renewAccessToken(accessToken);
  try {
    return await sendWithToken(renewedToken);
  } catch (error) {
    if (renewedToken && isTokenRefusal(error)) {
      await tokenStore.expireSession();
    }
    throw error;
  }
}

function isTokenRefusal(error: unknown): boolean {
  return toApiError(error).code === 'not_authenticated';
}
