import {
  buildBooking,
  buildProfile,
  buildSeminar,
  buildUpdatedAt,
} from '../../../test/builders';
import { startTestStore } from '../../../test/create-test-store';
import { createFakePushGateway } from '../../../test/fakes/fake-push-gateway';
import { createFakeServer } from '../../../test/fakes/fake-server';
import { createFakeServices } from '../../../test/fakes/fake-services';
import { flushReplies } from '../../../test/flush-replies';
import { buildNotice, replyWithNotices } from '../../../test/notice-builders';
import { createI18n } from '../../i18n/i18n';
import { resyncRequested } from '../../redux/lifecycle-actions';
import { bookingsApi } from '../api/bookings-api';
import { runBackgroundSync } from './background-sync';
import { buildReminders } from './reminders';

const startAt = '2099-03-10T08:00:00.000Z';

function startWithPermission(options = {}) {
  const services = createFakeServices();
  services.permissions.statuses.notifications = 'granted';
  return startTestStore({ isSignedIn: true, services, ...options });
}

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

function listShownTitles(services) {
  return services.notifications.displayed.map(
    notification => notification.title,
  );
}

describe('start reminders', () => {
  test('an in-person seminar gets one, a day before', async () => {
    const { services } = await startWithPermission({
      replies: { 'GET /bookings/mine': [buildBookedSeminar()] },
    });

    expect(listTriggerTimes(services)).toEqual(['2099-03-09T08:00:00.000Z']);
  });

  test('an online seminar gets another, 15 minutes before', async () => {
    const { services } = await startWithPermission({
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
    const { services } = await startWithPermission({
      replies: {
        'GET /bookings/mine': [buildBookedSeminar({}, { status: 'reserved' })],
      },
    });

    expect(services.notifications.scheduled).toEqual([]);
  });

  test('none is scheduled while they are switched off', async () => {
    const { services } = await startWithPermission({
      replies: {
        'GET /me': buildProfile({ notifyStart: false }),
        'GET /bookings/mine': [buildBookedSeminar()],
      },
    });

    expect(services.notifications.scheduled).toEqual([]);
  });

  test.each([
    [
      'a background fetch',
      ({ services }) => services.backgroundFetch.runTasks(),
    ],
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
      const context = await startWithPermission({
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

  test('each start time has an id of its own', () => {
    const bookings = [startAt, '2099-03-09T08:00:00.000Z'].map(time =>
      buildBookedSeminar({ startAt: time }),
    );

    const [first, second] = buildReminders(bookings, 'en', createI18n('en').t);

    expect(first.id).not.toBe(second.id);
  });
});

describe('server notices', () => {
  test('a socket event shows the new notice', async () => {
    const { services, server, socket } = await startWithPermission();
    const notice = buildNotice({ kind: 'media', channel: 'media' });
    server.reply(replyWithNotices([notice]));

    socket.send('notification:created', notice);
    await flushReplies();

    expect(listShownTitles(services)).toEqual([
      'Photos and flipcharts are available',
    ]);
  });

  test('concurrent catch-ups show a notice once', async () => {
    const { services, server, store } = await startWithPermission();
    const showSpy = jest.spyOn(services.notifications, 'show');
    server.reply(replyWithNotices([buildNotice()]));

    store.dispatch(resyncRequested());
    store.dispatch(resyncRequested());
    await flushReplies();

    expect(showSpy).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['older than a day', { createdAt: '2020-01-01T00:00:00Z' }],
    [
      'that the phone schedules itself',
      { kind: 'startsTomorrow', channel: 'start' },
    ],
    ['of a channel that is switched off', { kind: 'media', channel: 'media' }],
  ])('a notice %s is not shown', async (_description, overrides) => {
    const pushGateway = createFakePushGateway(null);
    const { services } = await startWithPermission({
      pushGateway,
      replies: { 'GET /me': buildProfile({ notifyMedia: false }) },
    });

    pushGateway.emit(buildNotice(overrides), buildNotice({ id: 'notice-2' }));
    await flushReplies();

    expect(services.notifications.displayed.map(({ id }) => id)).toEqual([
      'notice-2',
    ]);
  });

  test("the gateway's token is sent to the account", async () => {
    const { server } = await startWithPermission({
      pushGateway: createFakePushGateway('device-token'),
      replies: { 'PUT /me': buildProfile() },
    });

    expect(server.listRequests('PUT /me')[0].body).toEqual({
      pushToken: 'device-token',
    });
  });

  test('the headless task shows what arrived while the app was closed', async () => {
    const { services, store } = await startWithPermission();
    await store.close();
    const server = createFakeServer();
    server.reply({
      'GET /me': buildProfile(),
      'GET /bookings/mine': [],
      ...replyWithNotices([buildNotice()]),
    });

    await runBackgroundSync(services, { httpAdapter: server.adapter });

    expect(listShownTitles(services)).toEqual(['Your booking is confirmed']);
  });
});

describe('the permission', () => {
  test('is not requested at launch', async () => {
    const { services } = await startTestStore({ isSignedIn: true });

    expect(services.permissions.statuses.notifications).toBe('undetermined');
  });

  test('is requested after the first booking', async () => {
    const { services, store } = await startTestStore({
      isSignedIn: true,
      replies: { 'POST /bookings': buildBooking() },
    });

    await store.dispatch(bookingsApi.endpoints.createBooking.initiate({}));

    expect(services.permissions.statuses.notifications).toBe('granted');
  });
});
