import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  userId: string | null;
  /** The server ended the session, and the user has not been told yet. */
  hasExpired: boolean;
  /** A session has ended on this phone, and none has begun since. */
  hasEnded: boolean;
}

const initialState: SessionState = {
  userId: null,
  hasExpired: false,
  hasEnded: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** A sign-in or a registration; not a start with a stored session. */
    signedIn: (_state, { payload }: PayloadAction<{ userId: string }>) => ({
      userId: payload.userId,
      hasExpired: false,
      hasEnded: false,
    }),
    signedOut: (
      _state,
      { payload }: PayloadAction<{ hasExpired: boolean }>,
    ) => ({
      userId: null,
      hasExpired: payload.hasExpired,
      hasEnded: true,
    }),
    expiryAcknowledged(state) {
      state.hasExpired = false;
    },
  },
  selectors: {
    selectUserId: state => state.userId,
    selectIsSignedIn: state => state.userId !== null,
    selectHasSessionExpired: state => state.hasExpired,
    selectHasSessionEnded: state => state.hasEnded,
  },
});

export const { signedIn, signedOut, expiryAcknowledged } = sessionSlice.actions;
export const {
  selectUserId,
  selectIsSignedIn,
  selectHasSessionExpired,
  selectHasSessionEnded,
} = sessionSlice.selectors;
