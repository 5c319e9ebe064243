import { startTestStore, type TestStoreOptions } from './create-test-store';
import { createFakeServices } from './fakes/fake-services';

/** Starts a signed-in store on a phone that permits notifications. */
export function startWithNotifications(options?: TestStoreOptions) {
  const services = createFakeServices();
  services.permissions.statuses.notifications = 'granted';
  return startTestStore({ isSignedIn: true, services, ...options });
}
