import { accountApi } from '../src/services/api/account-api';
import { signIn } from '../src/services/auth/session-thunks';
import { buildTokens } from './builders';
import { createTestStore } from './create-test-store';
import { fail } from './fakes/fake-server';
import { flushReplies } from './flush-replies';

export const tokenRefusal = fail(401, 'not_authenticated');
export const credentials = {
  email: 'anna@example.org',
  password: 'correct-horse-42',
};

/** Signs in and waits for the first responses. */
export async function createSession() {
  const tokens = buildTokens();
  const context = await createTestStore({
    replies: { 'POST /auth/login': tokens },
  });
  await context.store.dispatch(signIn(credentials));
  await flushReplies();
  context.server.requests.length = 0;
  return { ...context, tokens };
}

export function advanceToTokenExpiry() {
  jest.setSystemTime(Date.now() + 870_000);
}

export function fetchProfile(store) {
  return store.dispatch(
    accountApi.endpoints.getProfile.initiate(undefined, { forceRefetch: true }),
  );
}
