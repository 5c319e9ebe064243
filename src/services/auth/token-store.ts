import type { AxiosInstance } from 'axios';
import { jwtDecode } from 'jwt-decode';

import type { KeyValueStorage } from '../../platform/storage';
import { toApiError } from '../api/api-error';
import type { TokenPair } from '../api/types';

export const TOKENS_KEY = 'tokens';

const REFRESH_MARGIN_MS = 60_000;

/** Holds the tokens in the keychain, so that they never enter the Redux state. */
export interface TokenStore {
  /** Reads the keychain. Rejects when it is unreadable. */
  loadTokens(): Promise<void>;
  saveTokens(tokens: TokenPair): Promise<void>;
  /** Returns the removed tokens. Never rejects. */
  clearTokens(): Promise<TokenPair | null>;
  /** Clears the tokens and calls `onSessionExpired`. */
  expireSession(): Promise<void>;
  getUserId(): string | null;
  /**
   * Refreshes a token that is about to expire. Resolves to null when signed out
   * before or during the call, and rejects when the refresh gets no answer.
   */
  getAccessToken(): Promise<string | null>;
  /** Replaces a token that the server refused. Resolves to null if its session has ended. */
  renewAccessToken(refusedToken: string): Promise<string | null>;
}

interface TokenStoreOptions {
  secureStorage: KeyValueStorage;
  httpClient: AxiosInstance;
  onSessionExpired: () => void;
}

export function decodeClaims(accessToken: string) {
  return jwtDecode<{ sub: string; exp: number }>(accessToken);
}

function isAboutToExpire(accessToken: string): boolean {
  return decodeClaims(accessToken).exp * 1000 - Date.now() < REFRESH_MARGIN_MS;
}

export function createTokenStore({
  secureStorage,
  httpClient,
  onSessionExpired,
}: TokenStoreOptions): TokenStore {
  let tokens: TokenPair | null = null;
  let pendingRefresh: Promise<void> | null = null;

  async function saveTokens(newTokens: TokenPair) {
    tokens = newTokens;
    await secureStorage.setItem(TOKENS_KEY, JSON.stringify(newTokens));
  }

  async function clearTokens() {
    const removedTokens = tokens;
    tokens = null;
    // A keychain failure must not keep the account's data on the screen.
    await Promise.allSettled([secureStorage.removeItem(TOKENS_KEY)]);
    return removedTokens;
  }

  async function expireSession() {
    if (await clearTokens()) {
      onSessionExpired();
    }
  }

  function getUserId() {
    return tokens && decodeClaims(tokens.accessToken).sub;
  }

  /** A request must not be sent in the name of whoever has signed in since it began. */
  function getAccessTokenOfUser(userId: string | null) {
    return tokens && getUserId() === userId ? tokens.accessToken : null;
  }

  /** Resolves to null when the server refuses `refreshToken`. */
  async function requestTokens(refreshToken: string) {
    try {
      const response = await httpClient.post<TokenPair>('/auth/refresh', {
        refreshToken,
      });
      return response.data;
    } catch (error) {
      if (toApiError(error).status === 401) {
        return null;
      }
      throw error;
    }
  }

  async function rotateTokens(currentTokens: TokenPair) {
    const newTokens = await requestTokens(currentTokens.refreshToken);
    // A sign-out or a password change during the request makes its result obsolete.
    if (tokens === currentTokens) {
      await (newTokens ? saveTokens(newTokens) : expireSession());
    }
  }

  /** Concurrent callers share one request, because each refresh rotates the tokens. */
  function refreshTokens(currentTokens: TokenPair) {
    pendingRefresh ??= rotateTokens(currentTokens).finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  return {
    saveTokens,
    clearTokens,
    expireSession,
    getUserId,

    async loadTokens() {
      tokens = JSON.parse((await secureStorage.getItem(TOKENS_KEY)) ?? 'null');
    },

    async getAccessToken() {
      const userId = getUserId();
      if (tokens && isAboutToExpire(tokens.accessToken)) {
        await refreshTokens(tokens);
      }
      return getAccessTokenOfUser(userId);
    },

    async renewAccessToken(refusedToken) {
      if (tokens?.accessToken === refusedToken) {
        await refreshTokens(tokens);
      }
      return getAccessTokenOfUser(decodeClaims(refusedToken).sub);
    },
  };
}
