import { api } from '../../services/api/api';
import { isOfflineError, toApiError } from '../../services/api/api-error';
import { socketDropped } from '../../services/realtime/realtime-actions';
import { resyncRequested } from '../lifecycle-actions';
import {
  reachabilityObserved,
  selectHasNetwork,
  selectIsServerReachable,
} from '../slices/connectivity-slice';
import type { AppStartListening, AppThunk } from '../types';

const FIRST_PROBE_DELAY_MS = 1000;
const MAX_PROBE_DELAY_MS = 10_000;

function probeServer(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient }) => {
    const error = await httpClient.head('/health').then(() => null, toApiError);
    dispatch(reachabilityObserved(!isOfflineError(error)));
  };
}

export function registerConnectivityListeners(
  startListening: AppStartListening,
): void {
  // Notices a dead server before the user's next request does.
  startListening({
    actionCreator: socketDropped,
    effect: (_action, { dispatch }) => dispatch(probeServer()),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      !selectIsServerReachable(state) && selectIsServerReachable(previousState),
    async effect(
      _action,
      { cancelActiveListeners, delay, dispatch, getState },
    ) {
      cancelActiveListeners();
      let delayMs = FIRST_PROBE_DELAY_MS;
      do {
        await delay(delayMs);
        await dispatch(probeServer());
        delayMs = Math.min(2 * delayMs, MAX_PROBE_DELAY_MS);
      } while (!selectIsServerReachable(getState()));
      dispatch(resyncRequested());
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectHasNetwork(state) && !selectHasNetwork(previousState),
    effect(_action, { dispatch }) {
      dispatch(resyncRequested());
    },
  });

  startListening({
    actionCreator: resyncRequested,
    effect(_action, { dispatch, extra }) {
      // A running request may predate a missed event. Only an invalidation repeats it.
      dispatch(api.util.invalidateTags(['Bookings']));
      // RTK Query refetches every subscribed query that is not running.
      dispatch(api.internalActions.onOnline());
      extra.realtime.reconnectIfDropped();
    },
  });
}
