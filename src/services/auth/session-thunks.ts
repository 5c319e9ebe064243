import { signedIn, signedOut } from '../../redux/slices/session-slice';
import type { AppThunk } from '../../redux/types';
import { toApiError } from '../api/api-error';
import { authApi } from '../api/auth-api';
import { toAuthorizationHeaders } from '../api/http-client';
import { UNTRACKED } from '../api/request-options';
import type {
  Credentials,
  Registration,
  Schemas,
  TokenPair,
} from '../api/types';
import { decodeClaims } from './token-store';

// Each thunk rejects with an `ApiError`. `UNTRACKED` keeps the tokens out of the state.

function startSession(tokens: TokenPair): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore }) => {
    try {
      await tokenStore.saveTokens(tokens);
    } catch (error) {
      await tokenStore.clearTokens();
      throw error;
    }
    dispatch(signedIn({ userId: decodeClaims(tokens.accessToken).sub }));
  };
}

export function signIn(credentials: Credentials): AppThunk<Promise<void>> {
  return async dispatch => {
    const request = authApi.endpoints.logIn.initiate(credentials, UNTRACKED);
    await dispatch(startSession(await dispatch(request).unwrap()));
  };
}

export function registerAccount(
  registration: Registration,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const request = authApi.endpoints.register.initiate(
      registration,
      UNTRACKED,
    );
    await dispatch(startSession(await dispatch(request).unwrap()));
  };
}

export function changePassword(
  change: Schemas['PasswordChange'],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore }) => {
    const request = authApi.endpoints.changePassword.initiate(
      change,
      UNTRACKED,
    );
    const tokens = await dispatch(request).unwrap();
    // The user may have signed out during the request.
    if (tokenStore.getUserId() === decodeClaims(tokens.accessToken).sub) {
      await tokenStore.saveTokens(tokens);
    }
  };
}

/** Takes effect at once, offline too. The server is told without waiting for its answer. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore }) => {
    const tokens = await tokenStore.clearTokens();
    dispatch(signedOut({ hasExpired: false }));
    if (tokens) {
      const { refreshToken } = tokens;
      dispatch(authApi.endpoints.logOut.initiate({ refreshToken }, UNTRACKED));
    }
  };
}

/**
 * Returns the headers for a download, which bypasses the HTTP client. Rejects
 * with an `ApiError` when a necessary token refresh fails.
 */
export function getAuthorizationHeaders(): AppThunk<
  Promise<Record<string, string>>
> {
  return async (_dispatch, _getState, { tokenStore }) => {
    try {
      return toAuthorizationHeaders(await tokenStore.getAccessToken());
    } catch (error) {
      throw toApiError(error);
    }
  };
}
