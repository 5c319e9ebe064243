import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  emptyFilters,
  type SearchFilters,
} from '../../services/search/search-filters';
import { signedOut } from './session-slice';

export const searchSlice = createSlice({
  name: 'search',
  initialState: emptyFilters,
  reducers: {
    filtersChanged(state, { payload }: PayloadAction<Partial<SearchFilters>>) {
      Object.assign(state, payload);
    },
    venueToggled(state, { payload: venueId }: PayloadAction<string>) {
      // Sorted, so that the same selection always has the same cache key.
      state.venueIds = state.venueIds.includes(venueId)
        ? state.venueIds.filter(id => id !== venueId)
        : [...state.venueIds, venueId].sort();
    },
    filtersReset: () => emptyFilters,
    searchRestrictedToVenue: (
      _state,
      { payload: venueId }: PayloadAction<string>,
    ) => ({ ...emptyFilters, venueIds: [venueId] }),
  },
  extraReducers: builder => builder.addCase(signedOut, () => emptyFilters),
  selectors: { selectSearchFilters: state => state },
});

export const {
  filtersChanged,
  venueToggled,
  filtersReset,
  searchRestrictedToVenue,
} = searchSlice.actions;
export const { selectSearchFilters } = searchSlice.selectors;
