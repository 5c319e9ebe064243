import notifee, {
  type Event,
  EventType,
  type Notification,
} from 'react-native-notify-kit';

import type { NotificationPress, Notifications } from '../notifications';
import { createBufferedEmitter } from '../subscription';

interface NotificationPresses {
  subscribe: Notifications['onPress'];
  /** Allows another press after the id has been reused for a new notification. */
  reset(id: string): void;
}

/** Call at start-up: the background handler must exist before any UI does. */
export function observeNotificationPresses(): NotificationPresses {
  const presses = createBufferedEmitter<NotificationPress>();
  // The press that launches the app is both an event and the initial notification.
  const reportedIds = new Set<string>();

  function reportPress({ id, data }: Notification = {}): void {
    const seminarId = data?.seminarId;
    if (id && typeof seminarId === 'string' && !reportedIds.has(id)) {
      reportedIds.add(id);
      presses.emit({ id, seminarId });
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    subscribe(listener) {
      void notifee
        .getInitialNotification()
        .then(initial => reportPress(initial?.notification));
      return presses.subscribe(listener);
    },
    reset(id) {
      reportedIds.delete(id);
    },
  };
}
