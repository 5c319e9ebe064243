import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import { isNewer } from '../../services/api/record-versions';
import type { SeminarSummary } from '../../services/api/types';
import { seminarUpdated } from '../../services/realtime/realtime-actions';
import { seminarsReceived } from './seminar-summaries-slice';
import { signedIn, signedOut } from './session-slice';

type WatchlistChange = 'add' | 'remove';

type ChangesBySeminarId = Record<string, WatchlistChange>;

interface WatchlistState {
  /** The account that the list belongs to, or null while signed out. */
  userId: string | null;
  /** What the user sees, `pendingChanges` included. */
  seminarsById: Record<string, SeminarSummary>;
  /** Not yet stored in an account. While signed out, that is every seminar. */
  pendingChanges: ChangesBySeminarId;
  /** What was pending when a session ended. Sent if the same account signs in next. */
  suspended: { userId: string; changes: ChangesBySeminarId } | null;
  syncedAt: number | null;
}

const initialState: WatchlistState = {
  userId: null,
  seminarsById: {},
  pendingChanges: {},
  suspended: null,
  syncedAt: null,
};

function deleteSeminar(state: WatchlistState, seminarId: string): void {
  delete state.seminarsById[seminarId];
  delete state.pendingChanges[seminarId];
}

function updateSeminar(state: WatchlistState, seminar: SeminarSummary): void {
  const storedSeminar = state.seminarsById[seminar.id];
  if (storedSeminar && isNewer(seminar, storedSeminar)) {
    state.seminarsById[seminar.id] = seminar;
  }
}

export const watchlistSlice = createSlice({
  name: 'watchlist',
  initialState,
  reducers: {
    seminarWatched(state, { payload: seminar }: PayloadAction<SeminarSummary>) {
      state.seminarsById[seminar.id] = seminar;
      state.pendingChanges[seminar.id] = 'add';
    },
    seminarUnwatched(state, { payload: seminarId }: PayloadAction<string>) {
      deleteSeminar(state, seminarId);
      // A removal while signed out must not reach the account that signs in later.
      if (state.userId) {
        state.pendingChanges[seminarId] = 'remove';
      }
    },
    changesSent(
      state,
      {
        payload,
      }: PayloadAction<{ change: WatchlistChange; seminarIds: string[] }>,
    ) {
      for (const seminarId of payload.seminarIds) {
        // The user may have reversed the change during the request.
        if (state.pendingChanges[seminarId] === payload.change) {
          delete state.pendingChanges[seminarId];
        }
      }
    },
    /** Replaces the list with the server's, except where a change is pending. */
    accountWatchlistReceived(
      state,
      { payload: seminars }: PayloadAction<SeminarSummary[]>,
    ) {
      const receivedIds = new Set(seminars.map(seminar => seminar.id));
      for (const seminarId of Object.keys(state.seminarsById)) {
        if (!receivedIds.has(seminarId) && !state.pendingChanges[seminarId]) {
          delete state.seminarsById[seminarId];
        }
      }
      for (const seminar of seminars) {
        if (state.pendingChanges[seminar.id] !== 'remove') {
          state.seminarsById[seminar.id] ??= seminar;
        }
      }
    },
    /** The seminars no longer exist in the catalogue. */
    seminarsDeleted(state, { payload: seminarIds }: PayloadAction<string[]>) {
      seminarIds.forEach(seminarId => deleteSeminar(state, seminarId));
    },
    watchlistSynced(state, { payload: time }: PayloadAction<number>) {
      state.syncedAt = time;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(seminarUpdated, (state, { payload }) =>
        updateSeminar(state, payload),
      )
      .addCase(seminarsReceived, (state, { payload }) =>
        payload.forEach(seminar => updateSeminar(state, seminar)),
      )
      .addCase(signedIn, (state, { payload: { userId } }) => {
        if (state.suspended?.userId === userId) {
          state.pendingChanges = {
            ...state.suspended.changes,
            ...state.pendingChanges,
          };
        }
        state.userId = userId;
        state.suspended = null;
        state.syncedAt = null;
      })
      .addCase(signedOut, ({ userId, pendingChanges: changes }) => {
        if (userId) {
          const hasChanges = Object.keys(changes).length > 0;
          return {
            ...initialState,
            suspended: hasChanges ? { userId, changes } : null,
          };
        }
      }),
  selectors: {
    selectWatchedSeminars: createSelector(
      (state: WatchlistState) => state.seminarsById,
      seminarsById => Object.values(seminarsById),
    ),
    selectWatchedSeminarIds: state => Object.keys(state.seminarsById),
    selectIsWatched: (state, seminarId: string) =>
      seminarId in state.seminarsById,
    selectPendingSeminarIds: (state, change: WatchlistChange) =>
      Object.keys(state.pendingChanges).filter(
        seminarId => state.pendingChanges[seminarId] === change,
      ),
    selectWatchlistSyncedAt: state => state.syncedAt,
  },
});

export const {
  seminarWatched,
  seminarUnwatched,
  changesSent,
  accountWatchlistReceived,
  seminarsDeleted,
  watchlistSynced,
} = watchlistSlice.actions;
export const {
  selectWatchedSeminars,
  selectWatchedSeminarIds,
  selectIsWatched,
  selectPendingSeminarIds,
  selectWatchlistSyncedAt,
} = watchlistSlice.selectors;
