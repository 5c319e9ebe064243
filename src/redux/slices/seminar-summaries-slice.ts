import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import { isNewer } from '../../services/api/record-versions';
import type { SeminarSummary } from '../../services/api/types';
import { seminarUpdated } from '../../services/realtime/realtime-actions';

const MAX_SUMMARY_COUNT = 500;

/** By id, least recently received first. */
type SeminarSummaries = Record<string, SeminarSummary>;

function getNewestSeminar(
  state: SeminarSummaries,
  seminar: SeminarSummary,
): SeminarSummary {
  const knownSeminar = state[seminar.id];
  return knownSeminar && isNewer(knownSeminar, seminar)
    ? knownSeminar
    : seminar;
}

function addSummaries(
  state: SeminarSummaries,
  seminars: SeminarSummary[],
): SeminarSummaries {
  const seminarsById = new Map(Object.entries(state));
  for (const seminar of seminars) {
    // Deleting first moves the id to the end.
    seminarsById.delete(seminar.id);
    seminarsById.set(seminar.id, getNewestSeminar(state, seminar));
  }
  return Object.fromEntries([...seminarsById].slice(-MAX_SUMMARY_COUNT));
}

/**
 * The newest known version of each seminar, from any response or event. Cached
 * lists stay as they were received, and each row reads its seminar from here.
 */
export const seminarSummariesSlice = createSlice({
  name: 'seminarSummaries',
  initialState: {} as SeminarSummaries,
  reducers: {
    seminarsReceived: (state, { payload }: PayloadAction<SeminarSummary[]>) =>
      addSummaries(current(state), payload),
  },
  extraReducers: builder =>
    builder.addCase(seminarUpdated, (state, { payload }) =>
      addSummaries(current(state), [payload]),
    ),
  selectors: {
    selectSeminarSummary: (state, seminarId: string) => state[seminarId],
    selectSeminarIdByCode: (state, code: string) =>
      Object.values(state).find(seminar => seminar.code === code)?.id,
    /** Returns `seminar` itself unless a newer version is known. */
    selectNewestSeminar: getNewestSeminar,
  },
});

export const { seminarsReceived } = seminarSummariesSlice.actions;
export const {
  selectSeminarSummary,
  selectSeminarIdByCode,
  selectNewestSeminar,
} = seminarSummariesSlice.selectors;
