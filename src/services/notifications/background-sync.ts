import type { PlatformServices } from '../../platform/platform-services';
import type { Transport } from '../../redux/dependencies';
import { acquireStore } from '../../redux/shared-store';
import { syncNotifications } from './notification-sync';

/** Android's headless task, which runs after the app was terminated and so has no store. */
export async function runBackgroundSync(
  services: PlatformServices,
  transport?: Transport,
): Promise<void> {
  const store = await acquireStore(services, transport);
  try {
    await store.dispatch(syncNotifications());
  } finally {
    await store.close();
  }
}
