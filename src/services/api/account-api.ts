import { api } from './api';
import type { Profile, ProfileUpdate, Schemas } from './types';

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    getProfile: build.query<Profile, void>({
      query: () => ({ url: '/me' }),
      providesTags: ['AccountCache', 'Profile'],
    }),
    updateProfile: build.mutation<Profile, ProfileUpdate>({
      query: data => ({ method: 'PUT', url: '/me', data }),
      // The refetch corrects responses that overtook each other.
      invalidatesTags: profile => (profile ? ['Profile'] : []),
    }),
    exportAccountData: build.mutation<unknown, void>({
      query: () => ({ url: '/me/export' }),
    }),
    deleteAccount: build.mutation<void, Schemas['AccountDeletion']>({
      query: data => ({ method: 'DELETE', url: '/me', data }),
    }),
  }),
});

export const {
  useGetProfileQuery,
  useUpdateProfileMutation,
  useExportAccountDataMutation,
  useDeleteAccountMutation,
} = accountApi;
