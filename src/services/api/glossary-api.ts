import { api } from './api';
import type { Schemas } from './types';

const glossaryApi = api.injectEndpoints({
  endpoints: build => ({
    getGlossary: build.query<Schemas['GlossaryTermPublic'][], void>({
      query: () => ({ url: '/glossary' }),
      providesTags: ['PublicCache'],
    }),
  }),
});

export const { useGetGlossaryQuery } = glossaryApi;
