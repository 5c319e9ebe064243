import { catalogueApi } from '../../services/api/catalogue-api';
import type { SeminarDetail, SeminarSummary } from '../../services/api/types';
import { seminarUpdated } from '../../services/realtime/realtime-actions';
import {
  selectSeminarSummary,
  seminarsReceived,
} from '../slices/seminar-summaries-slice';
import type { AppStartListening } from '../types';

const { searchSeminars, getSeminar, getSeminarByCode } = catalogueApi.endpoints;

function listSummaries(detail: SeminarDetail): SeminarSummary[] {
  /* eslint-disable @typescript-eslint/no-unused-vars -- these fields are named to leave them out */
  const {
    contentText,
    agendaText,
    hotel,
    venue,
    speakers,
    alternativeSeminars,
    ...summary
  } = detail;
  /* eslint-enable @typescript-eslint/no-unused-vars */
  return [...alternativeSeminars, summary];
}

export function registerCatalogueListeners(
  startListening: AppStartListening,
): void {
  startListening({
    matcher: searchSeminars.matchFulfilled,
    effect({ payload }, { dispatch }) {
      dispatch(seminarsReceived(payload.pages.flatMap(page => page.items)));
    },
  });

  startListening({
    matcher: getSeminar.matchFulfilled,
    effect({ payload: detail }, { dispatch }) {
      dispatch(seminarsReceived(listSummaries(detail)));
    },
  });

  startListening({
    matcher: getSeminarByCode.matchFulfilled,
    effect({ payload: detail }, { dispatch }) {
      dispatch(
        catalogueApi.util.upsertQueryEntries([
          { endpointName: 'getSeminar', arg: detail.id, value: detail },
        ]),
      );
      dispatch(seminarsReceived(listSummaries(detail)));
    },
  });

  // The event has no agenda or hotel, so an edit needs a refetch. A change of free
  // seats does not: every viewer of the seminar would refetch at every booking.
  startListening({
    actionCreator: seminarUpdated,
    effect({ payload: seminar }, { dispatch, getOriginalState }) {
      const knownSeminar = selectSeminarSummary(getOriginalState(), seminar.id);
      if (knownSeminar?.freePlaces === seminar.freePlaces) {
        dispatch(
          catalogueApi.util.invalidateTags([
            { type: 'Seminar', id: seminar.id },
          ]),
        );
      }
    },
  });
}
