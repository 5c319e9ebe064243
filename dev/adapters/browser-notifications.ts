import type {
  LocalNotification,
  NotificationPress,
  Notifications,
} from '../../src/platform/notifications';
import { createBufferedEmitter } from '../../src/platform/subscription';
import { getPermissionStatus } from './browser-permissions';
import { createElement, showSystemBanner } from './system-ui';

const SCHEDULE_KEY = 'preview.scheduledNotifications';
const POLL_INTERVAL_MS = 1000;

type StoredNotification = LocalNotification & { triggerAt: string };

function readSchedule(): StoredNotification[] {
  return JSON.parse(localStorage.getItem(SCHEDULE_KEY) ?? '[]');
}

function isDue({ triggerAt }: { triggerAt: string | Date }): boolean {
  return new Date(triggerAt).getTime() <= Date.now();
}

function writeSchedule(entries: { triggerAt: string | Date }[]): void {
  const pendingEntries = entries.filter(entry => !isDue(entry));
  localStorage.setItem(SCHEDULE_KEY, JSON.stringify(pendingEntries));
}

export function createBrowserNotifications(): Notifications {
  const presses = createBufferedEmitter<NotificationPress>();

  function showNotification(notification: LocalNotification): void {
    if (getPermissionStatus('notifications') === 'denied') {
      return;
    }
    const { id, seminarId, title, body } = notification;
    showSystemBanner({
      source: 'Notification',
      content: createElement(
        'button',
        { onclick: () => presses.emit({ id, seminarId }) },
        createElement('strong', {}, title),
        body,
      ),
    });
  }

  // Polling, because setTimeout overflows beyond 24 days.
  setInterval(() => {
    const schedule = readSchedule();
    if (schedule.some(isDue)) {
      schedule.filter(isDue).forEach(showNotification);
      writeSchedule(schedule);
    }
  }, POLL_INTERVAL_MS);

  return {
    // A browser has neither channels nor inexact alarms.
    configureChannels: async () => {},
    canScheduleExactly: async () => true,
    openExactAlarmSettings: async () => {},
    show: async notification => showNotification(notification),
    replaceScheduled: async entries => writeSchedule(entries),
    clear: async () => writeSchedule([]),
    onPress: presses.subscribe,
  };
}
