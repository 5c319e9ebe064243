import type { PlatformServices } from '../platform/platform-services';
import type { Transport } from './dependencies';
import { type AppStore, createStore } from './store';

interface SharedStore {
  store: Promise<AppStore>;
  holderCount: number;
}

const storesByServices = new WeakMap<PlatformServices, SharedStore>();

/**
 * Returns the process's one store, which closes when its last holder closes it.
 * On Android the UI can start while a headless task runs, and two stores would
 * overwrite each other's tokens and stored state.
 */
export async function acquireStore(
  services: PlatformServices,
  transport?: Transport,
): Promise<AppStore> {
  const shared = storesByServices.get(services) ?? {
    store: createStore(services, transport),
    holderCount: 0,
  };
  storesByServices.set(services, shared);
  shared.holderCount += 1;

  const store = await shared.store.catch(error => {
    storesByServices.delete(services);
    throw error;
  });

  function close() {
    shared.holderCount -= 1;
    if (shared.holderCount > 0) {
      return store.flush();
    }
    storesByServices.delete(services);
    return store.close();
  }

  return { ...store, close };
}
