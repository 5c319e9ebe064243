import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import {
  PERSIST,
  type Persistor,
  persistReducer,
  persistStore,
  FLUSH,
  REHYDRATE,
} from 'redux-persist';

import type { PlatformServices } from '../platform/platform-services';
import { api } from '../services/api/api';
import {
  createDependencies,
  type Dependencies,
  type Transport,
} from './dependencies';
import { registerAccountListeners } from './listeners/account-listeners';
import { registerBookingListeners } from './listeners/booking-listeners';
import { registerCacheListeners } from './listeners/cache-listeners';
import { registerCatalogueListeners } from './listeners/catalogue-listeners';
import { registerConnectivityListeners } from './listeners/connectivity-listeners';
import { registerNotificationListeners } from './listeners/notification-listeners';
import { registerPrefetchListeners } from './listeners/prefetch-listeners';
import { registerWatchlistListeners } from './listeners/watchlist-listeners';
import { CACHE_KEY, restoreCache, saveCache } from './persistence/stored-cache';
import { createUserDataConfig } from './persistence/user-data';
import { rootReducer } from './root-reducer';
import {
  selectHasSessionEnded,
  selectUserId,
  signedIn,
  signedOut,
} from './slices/session-slice';
import type { AppDispatch, AppThunk, RootState } from './types';

const listenerRegistrations = [
  registerAccountListeners,
  registerBookingListeners,
  registerCacheListeners,
  registerCatalogueListeners,
  registerConnectivityListeners,
  registerNotificationListeners,
  registerPrefetchListeners,
  registerWatchlistListeners,
];

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
  /** Writes pending changes to the storage. */
  flush(): Promise<void>;
  /** Flushes, and stops all listeners and timers. */
  close(): Promise<void>;
}

/** The keychain decides who is signed in. A restored backup, for one, brings the state without the tokens. */
function reconcileSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenStore }) => {
    // The keychain may have refused to delete the tokens when the session ended.
    if (tokenStore.getUserId() && selectHasSessionEnded(getState())) {
      await tokenStore.clearTokens();
    }
    const storedUserId = selectUserId(getState());
    const userId = tokenStore.getUserId();
    if (storedUserId && storedUserId !== userId) {
      dispatch(signedOut({ hasExpired: !userId }));
    }
    if (userId && userId !== storedUserId) {
      dispatch(signedIn({ userId }));
    }
  };
}

/**
 * Builds the store and restores what the phone has stored, without waiting for
 * the network. Rejects, and overwrites nothing, while the storage is unreadable.
 */
export async function createStore(
  services: PlatformServices,
  transport: Transport = {},
): Promise<AppStore> {
  const dependencies = createDependencies(services, transport, action =>
    store.dispatch(action),
  );
  const [serializedCache] = await Promise.all([
    services.storage.getItem(CACHE_KEY),
    dependencies.tokenStore.loadTokens(),
  ]);

  const listeners = createListenerMiddleware<
    RootState,
    AppDispatch,
    Dependencies
  >({ extra: dependencies });
  listenerRegistrations.forEach(register => register(listeners.startListening));

  const store = configureStore({
    reducer: persistReducer(
      createUserDataConfig(services.storage),
      rootReducer,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks would walk the whole cache at every action in development.
        immutableCheck: false,
        serializableCheck: {
          ignoreState: true,
          ignoredActions: [FLUSH, PERSIST, REHYDRATE],
        },
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
    // The default holds each response back until the next animation frame.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  const dispatch: AppDispatch = store.dispatch;

  const persistor = await new Promise<Persistor>(resolve => {
    const restoringPersistor = persistStore(store, null, () =>
      resolve(restoringPersistor),
    );
  });
  if (serializedCache) {
    await dispatch(restoreCache(serializedCache));
  }
  await dispatch(reconcileSession());

  async function flush() {
    await Promise.all([persistor.flush(), dispatch(saveCache())]);
  }

  async function close() {
    listeners.clearListeners();
    await flush();
    dispatch(api.util.resetApiState());
  }

  return { ...store, dispatch, flush, close };
}
