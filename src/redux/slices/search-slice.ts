import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SearchState {
  venueIds: string[];
}

const initialState: SearchState = { venueIds: [] };

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    /** Clears the other filters, so that the results match the count on the venue's pin. */
    searchRestrictedToVenue: (_state, { payload }: PayloadAction<string>) => ({
      ...initialState,
      venueIds: [payload],
    }),
  },
});

export const { searchRestrictedToVenue } = searchSlice.actions;
