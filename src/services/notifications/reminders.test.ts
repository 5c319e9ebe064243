import {
  buildBooking,
  buildProfile,
  buildSeminar,
  buildUpdatedAt,
} from '../../../test/builders';
import { flushReplies } from '../../../test/flush-replies';
import { buildNotice, replyWithNotices } from '../../../test/notice-builders';
import { startWithNotifications } from '../../../test/start-with-notifications';
import { createI18n } from '../../i18n/i18n';
import { buildReminders } from './reminders';

const startAt = '2099-03-10T08:00:00.000Z';

function buildBookedSeminar(seminarOverrides = {}, overrides = {}) {
  return buildBooking({
    status: 'booked',
    seminar: buildSeminar({
      startAt,
      endAt: '2099-03-12T12:00:00.000Z',
      ...seminarOverrides,
    }),
    ...overrides,
  });
}

function listTriggerTimes(services) {
  return services.notifications.scheduled.map(reminder =>
    reminder.triggerAt.toISOString(),
  );
}

test('an in-person seminar gets one, a day before', async () => {
  const { services } = await startWithNotifications({
    replies: { 'GET /bookings/mine': [buildBookedSeminar()] },
  });

  expect(listTriggerTimes(services)).toEqual(['2099-03-09T08:00:00.000Z']);
});

test('an online seminar gets another, 15 minutes before', async () => {
  const { services } = await startWithNotifications({
    replies: {
      'GET /bookings/mine': [buildBookedSeminar({ format: 'online' })],
    },
  });

  expect(listTriggerTimes(services)).toEqual([
    '2099-03-09T08:00:00.000Z',
    '2099-03-10T07:45:00.000Z',
  ]);
});

test('a reservation gets none', async () => {
  const { services } = await startWithNotifications({
    replies: {
      'GET /bookings/mine': [buildBookedSeminar({}, { status: 'reserved' })],
    },
  });

  expect(services.notifications.scheduled).toEqual([]);
});

test('none is scheduled while they are switched off', async () => {
  const { services } = await startWithNotifications({
    replies: {
      'GET /me': buildProfile({ notifyStart: false }),
      'GET /bookings/mine': [buildBookedSeminar()],
    },
  });

  expect(services.notifications.scheduled).toEqual([]);
});

test.each([
  ['a background fetch', ({ services }) => services.backgroundFetch.runTasks()],
  [
    'its notice',
    ({ server, socket }) => {
      server.reply(replyWithNotices([buildNotice({ kind: 'seminarMoved' })]));
      socket.send('notification:created', { id: 'notice-1' });
    },
  ],
])(
  'a seminar that moves by a week has one at the new time only, after %s',
  async (_name, trigger) => {
    const context = await startWithNotifications({
      replies: { 'GET /bookings/mine': [buildBookedSeminar()] },
    });
    const movedBooking = buildBookedSeminar({
      startAt: '2099-03-17T08:00:00.000Z',
      endAt: '2099-03-19T12:00:00.000Z',
      updatedAt: buildUpdatedAt(2),
    });
    context.server.reply({ 'GET /bookings/mine': [movedBooking] });

    await trigger(context);
    await flushReplies();

    expect(listTriggerTimes(context.services)).toEqual([
      '2099-03-16T08:00:00.000Z',
    ]);
  },
);

test('they stay while the bookings cannot be loaded', async () => {
  const { services } = await startWithNotifications({ isServerDown: true });

  await services.backgroundFetch.runTasks();

  expect(services.notifications.replaceScheduled).not.toHaveBeenCalled();
});

test('each start time has an id of its own', () => {
  const bookings = [startAt, '2099-03-09T08:00:00.000Z'].map(time =>
    buildBookedSeminar({ startAt: time }),
  );

  const [first, second] = buildReminders(bookings, 'en', createI18n('en').t);

  expect(first.id).not.toBe(second.id);
});
