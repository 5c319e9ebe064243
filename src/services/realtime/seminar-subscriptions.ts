import type { Unsubscribe } from '../../platform/subscription';

/** The server's limit for one socket. */
const MAX_SEMINAR_SUBSCRIPTIONS = 200;

/** Collects the seminar ids of all mounted screens. Calls `onChange` once per batch of changes. */
export function createSeminarSubscriptions(onChange: () => void) {
  let subscriptions: { seminarIds: readonly string[] }[] = [];
  let isChangePending = false;

  async function reportChange() {
    if (!isChangePending) {
      isChangePending = true;
      // React unsubscribes and subscribes again within one task.
      await Promise.resolve();
      isChangePending = false;
      onChange();
    }
  }

  return {
    subscribe(seminarIds: readonly string[]): Unsubscribe {
      const subscription = { seminarIds };
      subscriptions = [subscription, ...subscriptions];
      reportChange();
      return () => {
        subscriptions = subscriptions.filter(other => other !== subscription);
        reportChange();
      };
    },

    /** Beyond the limit, short lists win, so that a long one never displaces an open seminar or a visible row. */
    listSeminarIds(): string[] {
      const seminarIds = subscriptions
        .map(subscription => subscription.seminarIds)
        .sort((first, second) => first.length - second.length)
        .flat();
      return [...new Set(seminarIds)].slice(0, MAX_SEMINAR_SUBSCRIPTIONS);
    },
  };
}
