import { seminarsReceived } from '../../redux/slices/seminar-summaries-slice';
import { selectUserId } from '../../redux/slices/session-slice';
import {
  accountWatchlistReceived,
  changesSent,
  selectPendingSeminarIds,
  selectWatchedSeminarIds,
  seminarsDeleted,
  watchlistSynced,
} from '../../redux/slices/watchlist-slice';
import type { AppDispatch, RootState } from '../../redux/types';
import { api } from '../api/api';
import { isApiError, toApiError } from '../api/api-error';
import { UNTRACKED } from '../api/request-options';
import { watchlistApi } from '../api/watchlist-api';
import { MAX_WATCHLIST_SIZE } from './watchlist-rules';

interface SyncContext {
  dispatch: AppDispatch;
  getState: () => RootState;
  /** Returns the response of `request`, or throws if the account has changed meanwhile. */
  awaitResponse<Data>(request: { unwrap(): Promise<Data> }): Promise<Data>;
}

const { fetchWatchlist, mergeWatchlist, removeWatchItem, lookUpSeminars } =
  watchlistApi.endpoints;

class AccountChangedError extends Error {}

function createSyncContext(
  dispatch: AppDispatch,
  getState: () => RootState,
): SyncContext {
  const userId = selectUserId(getState());
  return {
    dispatch,
    getState,
    async awaitResponse(request) {
      const data = await request.unwrap();
      if (selectUserId(getState()) !== userId) {
        throw new AccountChangedError(
          `userId changed from ${userId} during the request.`,
        );
      }
      return data;
    },
  };
}

async function sendRemovals(context: SyncContext): Promise<void> {
  const { dispatch, getState, awaitResponse } = context;
  for (const seminarId of selectPendingSeminarIds(getState(), 'remove')) {
    await awaitResponse(
      dispatch(removeWatchItem.initiate(seminarId, UNTRACKED)),
    );
    dispatch(changesSent({ change: 'remove', seminarIds: [seminarId] }));
  }
}

/** Adds `seminarIds`, if there are any, and returns the account's whole list. */
async function sendAdditions(context: SyncContext, seminarIds: string[]) {
  const { dispatch, awaitResponse } = context;
  const items = await awaitResponse(
    seminarIds.length > 0
      ? dispatch(mergeWatchlist.initiate(seminarIds, UNTRACKED))
      : dispatch(fetchWatchlist.initiate(undefined, UNTRACKED)),
  );
  const seminars = items.map(item => item.seminar);
  dispatch(changesSent({ change: 'add', seminarIds }));
  dispatch(accountWatchlistReceived(seminars));
  dispatch(seminarsReceived(seminars));
  return seminars;
}

/** The server refuses a merge over the limit as a whole. What does not fit stays pending. */
async function sendAdditionsUpToLimit(context: SyncContext): Promise<void> {
  const storedSeminars = await sendAdditions(context, []);
  const storedIds = new Set(storedSeminars.map(seminar => seminar.id));
  const seminarIds = selectPendingSeminarIds(context.getState(), 'add')
    .filter(seminarId => !storedIds.has(seminarId))
    .slice(0, MAX_WATCHLIST_SIZE - storedIds.size);
  context.dispatch(changesSent({ change: 'add', seminarIds: [...storedIds] }));
  if (seminarIds.length > 0) {
    await sendAdditions(context, seminarIds);
  }
}

async function synchronizeAccount(context: SyncContext): Promise<void> {
  // Removals go first, because they make room for the additions.
  await sendRemovals(context);
  const seminarIds = selectPendingSeminarIds(context.getState(), 'add');
  try {
    await sendAdditions(context, seminarIds.slice(0, MAX_WATCHLIST_SIZE));
  } catch (error) {
    if (!isApiError(error) || error.code !== 'watchlist_full') {
      throw error;
    }
    await sendAdditionsUpToLimit(context);
  }
}

async function refreshLocalSeminars(context: SyncContext): Promise<void> {
  const { dispatch, getState, awaitResponse } = context;
  const seminarIds = selectWatchedSeminarIds(getState());
  if (seminarIds.length > 0) {
    const seminars = await awaitResponse(
      dispatch(lookUpSeminars.initiate(seminarIds, UNTRACKED)),
    );
    const existingIds = new Set(seminars.map(seminar => seminar.id));
    dispatch(seminarsDeleted(seminarIds.filter(id => !existingIds.has(id))));
    dispatch(seminarsReceived(seminars));
  }
}

export const watchlistSyncApi = api.injectEndpoints({
  endpoints: build => ({
    // A query never runs twice at once, so no response can overtake a later change.
    synchronizeWatchlist: build.query<null, void>({
      async queryFn(_argument, { dispatch, getState }) {
        const context = createSyncContext(
          dispatch,
          getState as () => RootState,
        );
        try {
          await (selectUserId(context.getState())
            ? synchronizeAccount(context)
            : refreshLocalSeminars(context));
        } catch (error) {
          // The new account's own synchronization follows, so this is no failure.
          if (error instanceof AccountChangedError) {
            return { data: null };
          }
          return { error: isApiError(error) ? error : toApiError(error) };
        }
        dispatch(watchlistSynced(Date.now()));
        return { data: null };
      },
    }),
  }),
});

export const { useSynchronizeWatchlistQuery } = watchlistSyncApi;
