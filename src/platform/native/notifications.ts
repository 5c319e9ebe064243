import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  type Notification,
  TriggerType,
} from 'react-native-notify-kit';

import { lightColors } from '../../themes/colors';
import {
  type LocalNotification,
  NOTIFICATION_CHANNELS,
  type Notifications,
  type ScheduledNotification,
} from '../notifications';
import { observeNotificationPresses } from './notification-presses';

// Android allows 50 pending notifications and iOS 64.
const MAX_SCHEDULED_COUNT = 50;

/** On Android the library parses the title and the body as HTML. */
function escapeAndroidHtml(text: string): string {
  return Platform.OS === 'android'
    ? text
        .replaceAll('&', '&amp;')
        .replaceAll('<', '&lt;')
        .replaceAll('\n', '<br>')
    : text;
}

function toSystemNotification(notification: LocalNotification): Notification {
  const body = escapeAndroidHtml(notification.body);
  return {
    id: notification.id,
    title: escapeAndroidHtml(notification.title),
    body,
    data: { seminarId: notification.seminarId },
    android: {
      channelId: notification.channel,
      smallIcon: 'ic_notification',
      color: lightColors.success,
      pressAction: { id: 'default', launchActivity: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
    ios: { sound: 'default', threadId: notification.seminarId },
  };
}

function isUpcoming({ triggerAt }: ScheduledNotification): boolean {
  return triggerAt.getTime() > Date.now();
}

async function replaceTriggers(
  notifications: ScheduledNotification[],
): Promise<void> {
  const earliest = notifications
    .filter(isUpcoming)
    .sort(
      (first, second) => first.triggerAt.getTime() - second.triggerAt.getTime(),
    )
    .slice(0, MAX_SCHEDULED_COUNT);
  // Without the permission for exact alarms, Android delivers these late.
  const overdue = notifications.filter(
    notification => !isUpcoming(notification),
  );
  const keptIds = new Set([...overdue, ...earliest].map(({ id }) => id));
  // Cancelling only the stale ids keeps the others if the app is suspended midway.
  const staleIds = (await notifee.getTriggerNotificationIds()).filter(
    id => !keptIds.has(id),
  );
  if (staleIds.length > 0) {
    await notifee.cancelTriggerNotifications(staleIds);
  }
  for (const notification of earliest) {
    // The time can pass during this loop, and the library throws on a past one.
    if (isUpcoming(notification)) {
      await notifee.createTriggerNotification(
        toSystemNotification(notification),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: notification.triggerAt.getTime(),
        },
      );
    }
  }
}

export function createNotifications(): Notifications {
  const presses = observeNotificationPresses();
  let lastOperation = Promise.resolve();

  // Unordered, a running reschedule could add reminders after sign-out cleared them.
  function enqueue(operation: () => Promise<unknown>): Promise<void> {
    const runOperation = async (): Promise<void> => {
      await operation();
    };
    lastOperation = lastOperation.then(runOperation, runOperation);
    return lastOperation;
  }

  return {
    configureChannels: names =>
      enqueue(() =>
        notifee.createChannels(
          NOTIFICATION_CHANNELS.map(id => ({
            id,
            name: names[id],
            sound: 'default',
            importance:
              id === 'start' || id === 'booking'
                ? AndroidImportance.HIGH
                : AndroidImportance.DEFAULT,
          })),
        ),
      ),
    show(notification) {
      presses.reset(notification.id);
      return enqueue(() =>
        notifee.displayNotification(toSystemNotification(notification)),
      );
    },
    replaceScheduled(notifications) {
      notifications.filter(isUpcoming).forEach(({ id }) => presses.reset(id));
      return enqueue(() => replaceTriggers(notifications));
    },
    clear: () => enqueue(() => notifee.cancelAllNotifications()),
    onPress: presses.subscribe,
    async canScheduleExactly() {
      const { android } = await notifee.getNotificationSettings();
      return android.alarm !== AndroidNotificationSetting.DISABLED;
    },
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  };
}
