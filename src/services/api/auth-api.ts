import { api } from './api';
import type { Credentials, Registration, Schemas, TokenPair } from './types';

/** Screens call the endpoints that involve tokens through the session thunks. */
export const authApi = api.injectEndpoints({
  endpoints: build => ({
    register: build.mutation<TokenPair, Registration>({
      query: data => ({ method: 'POST', url: '/auth/register', data }),
    }),
    logIn: build.mutation<TokenPair, Credentials>({
      query: data => ({ method: 'POST', url: '/auth/login', data }),
    }),
    logOut: build.mutation<void, Schemas['RefreshTokenRequest']>({
      query: data => ({ method: 'POST', url: '/auth/logout', data }),
    }),
    changePassword: build.mutation<TokenPair, Schemas['PasswordChange']>({
      query: data => ({ method: 'POST', url: '/auth/password', data }),
    }),
    requestPasswordReset: build.mutation<void, Schemas['PasswordResetRequest']>(
      {
        query: data => ({ method: 'POST', url: '/auth/reset', data }),
      },
    ),
    resendVerification: build.mutation<void, void>({
      query: () => ({ method: 'POST', url: '/auth/resend-verification' }),
      // The address may have been confirmed on another device in the meantime.
      invalidatesTags: ['Profile'],
    }),
  }),
});

export const {
  useRequestPasswordResetMutation,
  useResendVerificationMutation,
} = authApi;
