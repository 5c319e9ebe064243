import { saveCache } from '../persistence/stored-cache';
import { signedOut } from '../slices/session-slice';
import type { AppStartListening } from '../types';

const SAVE_INTERVAL_MS = 1000;

export function registerCacheListeners(
  startListening: AppStartListening,
): void {
  let isSavePending = false;

  startListening({
    predicate: (_action, state, previousState) =>
      !isSavePending &&
      (state.api.queries !== previousState.api.queries ||
        state.seminarSummaries !== previousState.seminarSummaries),
    async effect(_action, { delay, dispatch }) {
      isSavePending = true;
      await delay(SAVE_INTERVAL_MS);
      isSavePending = false;
      await dispatch(saveCache());
    },
  });

  startListening({
    actionCreator: signedOut,
    effect: (_action, { dispatch }) => dispatch(saveCache()),
  });
}
