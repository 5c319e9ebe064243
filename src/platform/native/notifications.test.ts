import '../../../test/native/mock-libraries';

import { Platform } from 'react-native';
import notifee, {
  AndroidNotificationSetting,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';

import { createNotifications } from './notifications';

const notification = {
  id: 'media-1',
  channel: 'media',
  title: 'Photos are ready',
  body: 'Labour law I',
  seminarId: 'seminar-1',
};
const pressedNotification = { id: 'media-1', data: { seminarId: 'seminar-1' } };
const expectedPress = { id: 'media-1', seminarId: 'seminar-1' };

function buildReminder(hoursFromNow) {
  const triggerAt = new Date(Date.now() + hoursFromNow * 3_600_000);
  return { ...notification, id: `in-${hoursFromNow}`, triggerAt };
}

function getScheduledIds() {
  return jest
    .mocked(notifee.createTriggerNotification)
    .mock.calls.map(([{ id }]) => id);
}

function emitEvent(register, type = EventType.PRESS) {
  const [handleEvent] = jest.mocked(register).mock.lastCall;
  return handleEvent({ type, detail: { notification: pressedNotification } });
}

beforeEach(() => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
  jest.mocked(notifee.getTriggerNotificationIds).mockResolvedValue([]);
});

test('creates the four channels under the given names', async () => {
  const names = {
    start: 'Beginn',
    weather: 'Wetter',
    media: 'Fotos',
    booking: 'Buchungen',
  };

  await createNotifications().configureChannels(names);

  const [channels] = jest.mocked(notifee.createChannels).mock.lastCall;
  expect(channels.map(({ id, name }) => [id, name])).toEqual(
    Object.entries(names),
  );
});

test('shows a notification on its channel, with its seminar', async () => {
  await createNotifications().show(notification);

  expect(
    jest.mocked(notifee.displayNotification).mock.lastCall[0],
  ).toMatchObject({
    ...pressedNotification,
    title: 'Photos are ready',
    android: { channelId: 'media', smallIcon: 'ic_notification' },
  });
});

test('keeps markup in a text as text', async () => {
  await createNotifications().show({ ...notification, body: 'Q&A <b>' });

  const [{ body }] = jest.mocked(notifee.displayNotification).mock.lastCall;
  expect(body).toBe(
    Platform.select({ ios: 'Q&A <b>', android: 'Q&amp;A &lt;b>' }),
  );
});

test('keeps a line break', async () => {
  await createNotifications().show({ ...notification, body: 'Title\nHamburg' });

  const [{ body }] = jest.mocked(notifee.displayNotification).mock.lastCall;
  expect(body).toBe(
    Platform.select({ ios: 'Title\nHamburg', android: 'Title<br>Hamburg' }),
  );
});

test('reports that exact alarms are not allowed', async () => {
  jest.mocked(notifee.getNotificationSettings).mockResolvedValueOnce({
    android: { alarm: AndroidNotificationSetting.DISABLED },
  });

  expect(await createNotifications().canScheduleExactly()).toBe(false);
});

describe('scheduling', () => {
  test('triggers at the given time', async () => {
    const reminder = buildReminder(24);

    await createNotifications().replaceScheduled([reminder]);

    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
      expect.anything(),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.triggerAt.getTime(),
      },
    );
  });

  test('skips a past time, on which the library throws', async () => {
    await createNotifications().replaceScheduled([-1, 1].map(buildReminder));

    expect(getScheduledIds()).toEqual(['in-1']);
  });

  test('keeps the earliest 50', async () => {
    const latestFirst = Array.from({ length: 60 }, (_, index) =>
      buildReminder(60 - index),
    );

    await createNotifications().replaceScheduled(latestFirst);

    expect(getScheduledIds()).toHaveLength(50);
    expect(getScheduledIds().at(-1)).toBe('in-50');
  });

  test('cancels the reminders that are not in the new set', async () => {
    jest
      .mocked(notifee.getTriggerNotificationIds)
      .mockResolvedValue(['in-1', 'moved']);

    await createNotifications().replaceScheduled([buildReminder(1)]);

    expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith(['moved']);
  });

  test('keeps a reminder that is due, which an inexact alarm delivers late', async () => {
    const dueReminder = buildReminder(-0.1);
    jest
      .mocked(notifee.getTriggerNotificationIds)
      .mockResolvedValue([dueReminder.id]);

    await createNotifications().replaceScheduled([dueReminder]);

    expect(notifee.cancelTriggerNotifications).not.toHaveBeenCalled();
  });

  test('clears only after a running reschedule has ended', async () => {
    const notifications = createNotifications();

    await Promise.all([
      notifications.replaceScheduled([buildReminder(1)]),
      notifications.clear(),
    ]);

    const [scheduleOrder] = jest.mocked(notifee.createTriggerNotification).mock
      .invocationCallOrder;
    const [clearOrder] = jest.mocked(notifee.cancelAllNotifications).mock
      .invocationCallOrder;
    expect(clearOrder).toBeGreaterThan(scheduleOrder);
  });

  test('continues after a failed operation', async () => {
    const notifications = createNotifications();
    jest
      .mocked(notifee.displayNotification)
      .mockRejectedValueOnce(new Error('failed'));
    await expect(notifications.show(notification)).rejects.toThrow('failed');

    await notifications.replaceScheduled([buildReminder(1)]);

    expect(getScheduledIds()).toEqual(['in-1']);
  });
});

describe('presses', () => {
  const listener = jest.fn();

  test('reports a press in the foreground', async () => {
    createNotifications().onPress(listener);

    await emitEvent(notifee.onForegroundEvent);

    expect(listener.mock.calls).toEqual([[expectedPress]]);
  });

  test('ignores a dismissal', async () => {
    createNotifications().onPress(listener);

    await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports the notification that launched the app', async () => {
    jest
      .mocked(notifee.getInitialNotification)
      .mockResolvedValue({ notification: pressedNotification });

    const press = await new Promise(createNotifications().onPress);

    expect(press).toEqual(expectedPress);
  });

  test('reports a launch press once when it also arrives as an event', async () => {
    const initial = Promise.resolve({ notification: pressedNotification });
    jest.mocked(notifee.getInitialNotification).mockReturnValue(initial);
    const notifications = createNotifications();
    await emitEvent(notifee.onBackgroundEvent);

    notifications.onPress(listener);
    await initial;

    expect(listener.mock.calls).toEqual([[expectedPress]]);
  });

  test('reports a press on a new notification with a reused id', async () => {
    const notifications = createNotifications();
    notifications.onPress(listener);
    await emitEvent(notifee.onForegroundEvent);
    await notifications.show(notification);

    await emitEvent(notifee.onForegroundEvent);

    expect(listener).toHaveBeenCalledTimes(2);
  });
});
