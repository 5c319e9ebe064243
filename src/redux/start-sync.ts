import { AppState } from 'react-native';

import type { Unsubscribe } from '../platform/subscription';
import { appStarted, resyncRequested } from './lifecycle-actions';
import { networkChanged } from './slices/connectivity-slice';
import type { AppStore } from './store';

/** Keeps `store` current while the UI is mounted: socket, network link and foreground. */
export function startSync(store: AppStore): Unsubscribe {
  return store.dispatch((dispatch, _getState, { services, realtime }) => {
    const unsubscribeFromNetwork = services.connectivity.subscribe(
      isConnected => dispatch(networkChanged(isConnected)),
    );
    const appStateSubscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        dispatch(resyncRequested());
      } else if (status === 'background') {
        store.flush();
      }
    });
    realtime.open();
    dispatch(appStarted());

    return () => {
      realtime.close();
      appStateSubscription.remove();
      unsubscribeFromNetwork();
    };
  });
}
