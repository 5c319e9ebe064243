import { AppState } from 'react-native';

import {
  buildBooking,
  buildSeminar,
  buildSeminarDetail,
  buildSeminarPage,
} from '../../../test/builders';
import {
  createTestStore,
  startTestStore,
} from '../../../test/create-test-store';
import { api } from '../../services/api/api';
import { selectMyBookings } from '../../services/api/bookings-api';
import { catalogueApi } from '../../services/api/catalogue-api';
import { signOut } from '../../services/auth/session-thunks';
import { emptyFilters } from '../../services/search/search-filters';
import { resyncRequested } from '../lifecycle-actions';
import { appearanceChosen } from '../slices/settings-slice';
import {
  selectWatchedSeminarIds,
  seminarWatched,
} from '../slices/watchlist-slice';
import { CACHE_KEY } from './stored-cache';

const { getSeminar, searchSeminars } = catalogueApi.endpoints;

/** About 4.5 KB of JSON. */
function buildLongDetail(id) {
  return buildSeminarDetail({
    id,
    contentText: 'Mitbestimmung für Betriebsräte. '.repeat(50),
    agendaText: 'Tag 1: Kündigung und Anhörung.\n'.repeat(30),
    alternativeSeminars: [1, 2, 3].map(number =>
      buildSeminar({ id: `${id}-date-${number}` }),
    ),
  });
}

async function openSeminar({ store, server }, id) {
  server.reply({ [`GET /seminars/${id}`]: buildLongDetail(id) });
  const query = store.dispatch(getSeminar.initiate(id));
  await query;
  query.unsubscribe();
}

async function restartOffline({ store, services }) {
  await store.flush();
  return (await createTestStore({ services, isServerDown: true })).store;
}

function isCached(store, id) {
  return getSeminar.select(id)(store.getState()).data !== undefined;
}

test('an opened seminar and the bookings survive a restart', async () => {
  const context = await startTestStore({
    isSignedIn: true,
    replies: { 'GET /bookings/mine': [buildBooking()] },
  });
  await openSeminar(context, 'opened');

  const store = await restartOffline(context);

  expect(isCached(store, 'opened')).toBe(true);
  expect(selectMyBookings(store.getState())).toHaveLength(1);
});

test('a booked seminar is readable offline without having been opened', async () => {
  const context = await startTestStore({
    isSignedIn: true,
    replies: {
      'GET /bookings/mine': [buildBooking()],
      'GET /seminars/seminar-1': buildSeminarDetail(),
    },
  });

  expect(isCached(await restartOffline(context), 'seminar-1')).toBe(true);
});

test('a seminar whose refetch failed survives a restart', async () => {
  const context = await createTestStore();
  await openSeminar(context, 'opened');
  context.server.setDown(true);
  await context.store.dispatch(
    getSeminar.initiate('opened', { forceRefetch: true }),
  );

  expect(isCached(await restartOffline(context), 'opened')).toBe(true);
});

test('a closed seminar survives a resync and the passing of time', async () => {
  const context = await createTestStore();
  await openSeminar(context, 'opened');

  context.store.dispatch(resyncRequested());
  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(isCached(context.store, 'opened')).toBe(true);
});

test('saves by itself shortly after a change', async () => {
  const context = await createTestStore();

  await openSeminar(context, 'opened');
  await jest.advanceTimersByTimeAsync(1000);

  expect(context.services.storage.items.get(CACHE_KEY)).toContain('opened');
});

test('never stores a query without a cache tag', async () => {
  const { endpoints } = api.injectEndpoints({
    endpoints: build => ({
      getNames: build.query({ query: () => ({ url: '/names' }) }),
    }),
  });
  const { store, services } = await createTestStore({
    replies: { 'GET /names': ['Jonas Weber'] },
  });

  const { data } = await store.dispatch(endpoints.getNames.initiate());
  await store.flush();

  expect(data).toEqual(['Jonas Weber']);
  expect(services.storage.items.get(CACHE_KEY)).not.toContain('Jonas Weber');
});

test("signing out erases the account's data at once and keeps the catalogue", async () => {
  const context = await startTestStore({ isSignedIn: true });
  await openSeminar(context, 'opened');
  await context.store.flush();

  await context.store.dispatch(signOut());

  expect(context.services.storage.items.get(CACHE_KEY)).not.toContain(
    'anna@example.org',
  );
  expect(isCached(context.store, 'opened')).toBe(true);
});

test("an account's cache that outlived the sign-out is not restored", async () => {
  const { store, services } = await startTestStore({
    isSignedIn: true,
    replies: { 'GET /bookings/mine': [buildBooking()] },
  });
  await store.flush();
  const accountCache = services.storage.items.get(CACHE_KEY);
  await store.dispatch(signOut());
  await store.flush();
  services.storage.items.set(CACHE_KEY, accountCache);

  const restarted = await createTestStore({ services });

  expect(selectMyBookings(restarted.store.getState())).toEqual([]);
});

test('saves at once when the app enters the background', async () => {
  const context = await startTestStore();
  await openSeminar(context, 'opened');

  AppState.addEventListener.mock.lastCall[1]('background');

  expect(context.services.storage.items.get(CACHE_KEY)).toContain('opened');
});

test.each([
  '{"version":1,"queryCache":{"quer',
  'null',
  '{"version":1,"userId":null}',
  '{"version":0}',
])(
  'starts with its settings and watchlist when the cache is %s',
  async corruptCache => {
    const { store, services } = await createTestStore();
    store.dispatch(appearanceChosen('dark'));
    store.dispatch(seminarWatched(buildSeminar()));
    await store.flush();
    services.storage.items.set(CACHE_KEY, corruptCache);

    const restarted = await createTestStore({ services });

    expect(restarted.store.getState().settings.appearance).toBe('dark');
    expect(selectWatchedSeminarIds(restarted.store.getState())).toEqual([
      'seminar-1',
    ]);
  },
);

test('after 1,000 opened seminars, under 2 MB hold the booked and the watched one, the last results and the latest', async () => {
  const context = await startTestStore({
    isSignedIn: true,
    replies: {
      'GET /bookings/mine': [
        buildBooking({ seminar: buildSeminar({ id: 'booked' }) }),
      ],
      'GET /seminars': buildSeminarPage([buildSeminar()]),
    },
  });
  await context.store.dispatch(searchSeminars.initiate(emptyFilters));
  await openSeminar(context, 'booked');
  await openSeminar(context, 'watched');
  context.store.dispatch(seminarWatched(buildSeminar({ id: 'watched' })));
  for (let number = 1; number <= 1000; number++) {
    jest.setSystemTime(Date.now() + 1000);
    await openSeminar(context, `opened-${number}`);
  }

  const store = await restartOffline(context);

  const storedByteCount = Buffer.byteLength(
    [...context.services.storage.items].join(),
  );
  expect(storedByteCount).toBeLessThan(2_000_000);
  expect(
    searchSeminars.select(emptyFilters)(store.getState()).data,
  ).toBeDefined();
  expect(
    ['booked', 'watched', 'opened-1', 'opened-1000'].filter(id =>
      isCached(store, id),
    ),
  ).toEqual(['booked', 'watched', 'opened-1000']);
});
