import { buildProfile, buildTokens } from '../../../test/builders';
import {
  advanceToTokenExpiry,
  createSession,
  fetchProfile,
  tokenRefusal,
} from '../../../test/create-session';
import { fail, noResponse } from '../../../test/fakes/fake-server';
import {
  selectHasSessionExpired,
  selectIsSignedIn,
} from '../../redux/slices/session-slice';
import { bookingsApi } from '../api/bookings-api';
import { TOKENS_KEY } from './token-store';

test('keeps the tokens in the keychain and nowhere else', async () => {
  const { store, services, tokens } = await createSession();

  await store.flush();

  expect(services.secureStorage.items.get(TOKENS_KEY)).toContain(
    tokens.refreshToken,
  );
  expect(
    JSON.stringify([store.getState(), ...services.storage.items]),
  ).not.toContain(tokens.accessToken);
});

test('sends the access token', async () => {
  const { store, server, tokens } = await createSession();

  await fetchProfile(store);

  expect(server.requests).toMatchObject([{ accessToken: tokens.accessToken }]);
});

test('refreshes before the token expires, once for all waiting requests', async () => {
  const { store, server } = await createSession();
  advanceToTokenExpiry();
  const newTokens = buildTokens();
  server.reply({ 'POST /auth/refresh': newTokens });

  await Promise.all([
    fetchProfile(store),
    store.dispatch(
      bookingsApi.endpoints.getMyBookings.initiate(undefined, {
        forceRefetch: true,
      }),
    ),
  ]);

  expect(server.requests).toMatchObject([
    { route: 'POST /auth/refresh' },
    { accessToken: newTokens.accessToken },
    { accessToken: newTokens.accessToken },
  ]);
});

test('repeats a refused request with a new token', async () => {
  const { store, server, tokens } = await createSession();
  server.reply({
    'GET /me': ({ accessToken }) =>
      accessToken === tokens.accessToken
        ? tokenRefusal
        : buildProfile({ firstName: 'Mira' }),
  });

  const { data } = await fetchProfile(store);

  expect(data.firstName).toBe('Mira');
});

test.each([
  [
    'the refresh',
    { 'GET /me': tokenRefusal, 'POST /auth/refresh': tokenRefusal },
  ],
  ['the refreshed token', { 'GET /me': tokenRefusal }],
])('ends the session when the server refuses %s', async (_name, replies) => {
  const { store, server, services } = await createSession();
  server.reply(replies);

  await fetchProfile(store);

  expect(selectHasSessionExpired(store.getState())).toBe(true);
  expect(services.secureStorage.items.has(TOKENS_KEY)).toBe(false);
});

test.each([
  ['no response', noResponse],
  ['a 503', fail(503, 'service_unavailable')],
  ['a 429', fail(429, 'rate_limited')],
])('stays signed in when the refresh gets %s', async (_name, reply) => {
  const { store, server } = await createSession();
  advanceToTokenExpiry();
  server.reply({ 'POST /auth/refresh': reply });

  await fetchProfile(store);

  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test('repeats a refresh whose response was lost with the same refresh token', async () => {
  const { store, server, tokens } = await createSession();
  advanceToTokenExpiry();
  server.reply({ 'POST /auth/refresh': noResponse });
  await fetchProfile(store);
  server.reply({ 'POST /auth/refresh': buildTokens() });

  const { isSuccess } = await fetchProfile(store);

  const body = { refreshToken: tokens.refreshToken };
  expect(isSuccess).toBe(true);
  expect(server.listRequests('POST /auth/refresh')).toMatchObject([
    { body },
    { body },
  ]);
});
