import { createSlice } from '@reduxjs/toolkit';

export const watchlistSlice = createSlice({
  name: 'watchlist',
  initialState: { seminarIds: [] as string[] },
  reducers: {},
  selectors: { selectWatchedSeminarIds: state => state.seminarIds },
});

export const { selectWatchedSeminarIds } = watchlistSlice.selectors;
