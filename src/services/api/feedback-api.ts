import { api } from './api';
import type { Schemas } from './types';

export const { useSendFeedbackMutation } = api.injectEndpoints({
  endpoints: build => ({
    sendFeedback: build.mutation<void, Schemas['FeedbackCreate']>({
      query: data => ({ method: 'POST', url: '/feedback', data }),
    }),
  }),
});
