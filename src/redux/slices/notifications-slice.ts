import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from './session-slice';

interface NotificationsState {
  /** The server's cursor after the last notice that this phone has received. */
  cursor: number;
  /** The creation time, in milliseconds, of the newest notice that the user has seen. */
  readUntil: number;
  hasRequestedPermission: boolean;
}

const initialState: NotificationsState = {
  cursor: 0,
  readUntil: 0,
  hasRequestedPermission: false,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    cursorAdvanced(state, { payload }: PayloadAction<number>) {
      state.cursor = payload;
    },
    noticesRead(state, { payload }: PayloadAction<number>) {
      state.readUntil = Math.max(state.readUntil, payload);
    },
    permissionRequested(state) {
      state.hasRequestedPermission = true;
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, ({ hasRequestedPermission }) => ({
      ...initialState,
      hasRequestedPermission,
    })),
  selectors: {
    selectNoticeCursor: state => state.cursor,
    selectReadUntil: state => state.readUntil,
    selectHasRequestedPermission: state => state.hasRequestedPermission,
  },
});

export const { cursorAdvanced, noticesRead, permissionRequested } =
  notificationsSlice.actions;
export const {
  selectNoticeCursor,
  selectReadUntil,
  selectHasRequestedPermission,
} = notificationsSlice.selectors;
