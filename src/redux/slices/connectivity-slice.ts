import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { hasNetwork: true, isServerReachable: true },
  reducers: {
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasNetwork = payload;
    },
    /** The payload says whether the server answered the latest request. */
    reachabilityObserved(state, { payload }: PayloadAction<boolean>) {
      state.isServerReachable = payload;
    },
  },
  selectors: {
    selectHasNetwork: state => state.hasNetwork,
    selectIsServerReachable: state => state.isServerReachable,
    selectIsOffline: state => !state.hasNetwork || !state.isServerReachable,
  },
});

export const { networkChanged, reachabilityObserved } =
  connectivitySlice.actions;
export const { selectHasNetwork, selectIsServerReachable, selectIsOffline } =
  connectivitySlice.selectors;
