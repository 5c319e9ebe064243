import {
  createFakeServer,
  fail,
  noResponse,
} from '../../../test/fakes/fake-server';
import { createI18n } from '../../i18n/i18n';
import { toApiError } from './api-error';
import { getErrorText } from './error-text';
import { createHttpClient } from './http-client';

function requestError(reply) {
  const server = createFakeServer();
  server.reply({ 'GET /topics': reply });
  return createHttpClient('', server.adapter).get('/topics').catch(toApiError);
}

test('repeats the name of an array parameter and omits null', () => {
  const client = createHttpClient('https://gremio.test');

  const uri = client.getUri({
    url: '/seminars',
    params: { venues: ['a', 'b'], cursor: null },
  });

  expect(uri).toBe('https://gremio.test/seminars?venues=a&venues=b');
});

test.each([
  ['no response', noResponse, 'offline'],
  ['a proxy without a server', fail(502), 'offline'],
  [
    "the server's own 503",
    fail(503, 'service_unavailable'),
    'service_unavailable',
  ],
  ['an error without a code', fail(500), 'unexpected'],
])('classifies %s', async (_name, reply, expectedCode) => {
  expect((await requestError(reply)).code).toBe(expectedCode);
});

test('words an error by its code', async () => {
  const error = await requestError(fail(409, 'seminar_cancelled'));

  expect(getErrorText(error, createI18n('de').t)).toBe(
    'Dieses Seminar wurde abgesagt.',
  );
});

test('words an unknown code in general terms', async () => {
  const error = await requestError(fail(409, 'added_in_a_later_release'));

  expect(getErrorText(error, createI18n('en').t)).toMatch(
    /^Something went wrong/,
  );
});
