import type {
  LocalNotification,
  NotificationChannel,
  NotificationPress,
  ScheduledNotification,
} from '../../src/platform/notifications';
import { createBufferedEmitter } from '../../src/platform/subscription';

export function createFakeNotifications() {
  const presses = createBufferedEmitter<NotificationPress>();
  const displayed: LocalNotification[] = [];
  const scheduled: ScheduledNotification[] = [];
  return {
    displayed,
    scheduled,
    press: presses.emit,
    onPress: presses.subscribe,
    configureChannels: jest.fn(
      async (_names: Record<NotificationChannel, string>) => {},
    ),
    show: jest.fn(async (notification: LocalNotification) => {
      displayed.push(notification);
    }),
    replaceScheduled: jest.fn(async (entries: ScheduledNotification[]) => {
      scheduled.splice(0, scheduled.length, ...entries);
    }),
    clear: jest.fn(async () => {
      displayed.length = 0;
      scheduled.length = 0;
    }),
    canScheduleExactly: jest.fn(async () => true),
    openExactAlarmSettings: jest.fn(async () => {}),
  };
}
