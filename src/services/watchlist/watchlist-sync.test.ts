import {
  buildSeminar,
  buildTokens,
  buildUpdatedAt,
} from '../../../test/builders';
import { createTestStore } from '../../../test/create-test-store';
import {
  createDeferredReply,
  fail,
  noResponse,
} from '../../../test/fakes/fake-server';
import { flushReplies } from '../../../test/flush-replies';
import { resyncRequested } from '../../redux/lifecycle-actions';
import {
  selectWatchedSeminarIds,
  selectWatchedSeminars,
  seminarUnwatched,
  seminarWatched,
} from '../../redux/slices/watchlist-slice';
import { registerAccount, signIn, signOut } from '../auth/session-thunks';
import { MAX_WATCHLIST_SIZE } from './watchlist-rules';

const watch = id => seminarWatched(buildSeminar({ id }));
const logIn = () => signIn({ email: 'anna@example.org', password: 'secret' });
const toItems = ids => [...ids].map(id => ({ seminar: buildSeminar({ id }) }));

/** Starts a store against a server whose account holds `initialIds`. */
async function setUpWatchlist(initialIds, options = { isSignedIn: true }) {
  const accountIds = new Set(initialIds);
  const replies = {
    'GET /watchlist': () => toItems(accountIds),
    'POST /watchlist/merge': ({ body: { seminarIds } }) => {
      if (new Set([...accountIds, ...seminarIds]).size > MAX_WATCHLIST_SIZE) {
        return fail(409, 'watchlist_full');
      }
      seminarIds.forEach(id => accountIds.add(id));
      return toItems(accountIds);
    },
    'DELETE /watchlist/a': () => accountIds.delete('a'),
  };
  const context = await createTestStore({ replies, ...options });

  async function dispatchAll(...actions) {
    for (const action of actions) {
      await context.store.dispatch(action);
      await flushReplies();
    }
  }

  await flushReplies();
  return {
    ...context,
    accountIds,
    dispatchAll,
    listLocalIds: () =>
      selectWatchedSeminarIds(context.store.getState()).sort(),
  };
}

describe('signed out', () => {
  test('signing in merges both lists without duplicates', async () => {
    const { accountIds, dispatchAll, listLocalIds } = await setUpWatchlist(
      ['a', 'c'],
      {},
    );

    await dispatchAll(watch('a'), watch('b'), logIn());

    expect(listLocalIds()).toEqual(['a', 'b', 'c']);
    expect(accountIds).toEqual(new Set(['a', 'b', 'c']));
  });

  test('registering moves the list into the new account', async () => {
    const { accountIds, dispatchAll, server } = await setUpWatchlist([], {});
    server.reply({ 'POST /auth/register': buildTokens() });

    await dispatchAll(watch('a'), watch('b'), registerAccount({}));

    expect(accountIds).toEqual(new Set(['a', 'b']));
  });

  test('a removal does not reach the account that signs in later', async () => {
    const { dispatchAll, listLocalIds } = await setUpWatchlist(['a'], {});

    await dispatchAll(watch('a'), seminarUnwatched('a'), logIn());

    expect(listLocalIds()).toEqual(['a']);
  });

  test('a refresh updates the stored seminars and drops deleted ones', async () => {
    const { store, server, dispatchAll } = await setUpWatchlist([], {});
    const cancelledSeminar = buildSeminar({
      id: 'a',
      state: 'cancelled',
      updatedAt: buildUpdatedAt(2),
    });
    server.reply({ 'POST /watchlist/lookup': [cancelledSeminar] });

    await dispatchAll(watch('a'), watch('b'), resyncRequested());

    expect(selectWatchedSeminars(store.getState())).toEqual([cancelledSeminar]);
  });

  test('what exceeds the limit stays on the phone until there is room', async () => {
    const otherIds = Array.from(
      { length: MAX_WATCHLIST_SIZE - 2 },
      (_, index) => `other-${index}`,
    );
    const { accountIds, dispatchAll, listLocalIds } = await setUpWatchlist(
      ['a', ...otherIds],
      {},
    );
    await dispatchAll(watch('b'), watch('c'), logIn());
    expect(accountIds.size).toBe(MAX_WATCHLIST_SIZE);
    expect(listLocalIds()).toHaveLength(MAX_WATCHLIST_SIZE + 1);

    await dispatchAll(seminarUnwatched('a'));

    expect(accountIds).toEqual(new Set(['b', 'c', ...otherIds]));
  });
});

describe('signed in', () => {
  test('changes made offline are sent after a restart', async () => {
    const { store, server, services, dispatchAll } = await setUpWatchlist([
      'a',
    ]);
    server.setDown(true);
    await dispatchAll(seminarUnwatched('a'), watch('b'));
    await store.close();
    const restarted = await setUpWatchlist(['a'], { services });

    await restarted.dispatchAll(resyncRequested());

    expect(restarted.accountIds).toEqual(new Set(['b']));
  });

  test('a seminar that was removed on another phone is not sent again', async () => {
    const { accountIds, dispatchAll, listLocalIds } = await setUpWatchlist([]);
    await dispatchAll(watch('a'));
    accountIds.delete('a');

    await dispatchAll(resyncRequested());

    expect(listLocalIds()).toEqual([]);
    expect(accountIds.size).toBe(0);
  });

  test('a response that predates two changes undoes neither', async () => {
    const { server, dispatchAll, listLocalIds } = await setUpWatchlist(['a']);
    const lateReply = createDeferredReply();
    server.reply({
      'GET /watchlist': lateReply.promise,
      'DELETE /watchlist/a': noResponse,
    });
    await dispatchAll(resyncRequested(), seminarUnwatched('a'), watch('b'));

    lateReply.resolve(toItems(['a']));
    await flushReplies();

    expect(listLocalIds()).toEqual(['b']);
  });

  test('Undo during the removal request keeps the seminar in the account', async () => {
    const { server, accountIds, dispatchAll } = await setUpWatchlist(['a']);
    const lateReply = createDeferredReply();
    server.reply({ 'DELETE /watchlist/a': lateReply.promise });
    await dispatchAll(seminarUnwatched('a'), watch('a'));

    accountIds.delete('a');
    lateReply.resolve(null);
    await flushReplies();

    expect(accountIds).toEqual(new Set(['a']));
  });

  test('a removal during the addition request is sent after it', async () => {
    const { server, accountIds, dispatchAll } = await setUpWatchlist([]);
    const lateReply = createDeferredReply();
    server.reply({ 'POST /watchlist/merge': lateReply.promise });
    await dispatchAll(watch('a'), seminarUnwatched('a'));

    accountIds.add('a');
    lateReply.resolve(toItems(['a']));
    await flushReplies();

    expect(accountIds.size).toBe(0);
  });
});

describe('signing out', () => {
  test('it clears the list, also against a late response', async () => {
    const { server, dispatchAll, listLocalIds } = await setUpWatchlist(['a']);
    const lateReply = createDeferredReply();
    server.reply({ 'GET /watchlist': lateReply.promise });
    await dispatchAll(resyncRequested(), signOut());

    lateReply.resolve(toItems(['a']));
    await flushReplies();

    expect(listLocalIds()).toEqual([]);
  });

  test.each([
    ['are sent when the same account signs in', 'user-1', ['b']],
    ['never reach another account', 'user-2', ['a']],
  ])('unsent changes %s', async (_name, userId, expectedIds) => {
    const { server, accountIds, dispatchAll } = await setUpWatchlist(['a']);
    server.setDown(true);
    await dispatchAll(seminarUnwatched('a'), watch('b'), signOut());
    server.setDown(false);
    server.reply({ 'POST /auth/login': buildTokens({ userId }) });

    await dispatchAll(logIn());

    expect([...accountIds]).toEqual(expectedIds);
  });
});
