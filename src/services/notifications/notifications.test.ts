import { act } from '@testing-library/react-native';

import {
  buildBooking,
  buildProfile,
  buildSeminar,
  buildUpdatedAt,
} from '../../../test/builders';
import { createFakePushGateway } from '../../../test/fakes/fake-push-gateway';
import { createFakeServer } from '../../../test/fakes/fake-server';
import { createFakeServices } from '../../../test/fakes/fake-services';
import { buildNotice, replyWithNotices } from '../../../test/notice-builders';
import { flushReplies, renderApp } from '../../../test/render-app';
import { resyncRequested } from '../../redux/lifecycle-actions';
import { bookingsApi } from '../api/bookings-api';
import { runBackgroundSync } from './background-sync';

const startAt = '2099-03-10T08:00:00.000Z';

function renderWithPermission(options = {}) {
  const services = createFakeServices();
  services.permissions.statuses.notifications = 'granted';
  return renderApp({ tab: 'More', isSignedIn: true, services, ...options });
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
    const { services } = await renderWithPermission({
      replies: { 'GET /bookings/mine': [buildBookedSeminar()] },
    });

    expect(listTriggerTimes(services)).toEqual(['2099-03-09T08:00:00.000Z']);
  });

  test('an online seminar gets another, 15 minutes before', async () => {
    const { services } = await renderWithPermission({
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
    const { services } = await renderWithPermission({
      replies: {
        'GET /bookings/mine': [buildBookedSeminar({}, { status: 'reserved' })],
      },
    });

    expect(services.notifications.scheduled).toEqual([]);
  });

  test('none is scheduled while they are switched off', async () => {
    const { services } = await renderWithPermission({
      replies: {
        'GET /me': buildProfile({ notifyStart: false }),
        'GET /bookings/mine': [buildBookedSeminar()],
      },
    });

    expect(services.notifications.scheduled).toEqual([]);
  });

  test('a seminar that moves by a week has one at the new time only', async () => {
    const { services, server } = await renderWithPermission({
      replies: { 'GET /bookings/mine': [buildBookedSeminar()] },
    });
    const movedBooking = buildBookedSeminar({
      startAt: '2099-03-17T08:00:00.000Z',
      endAt: '2099-03-19T12:00:00.000Z',
      updatedAt: buildUpdatedAt(2),
    });
    server.reply({ 'GET /bookings/mine': [movedBooking] });

    await act(() => services.backgroundFetch.runTasks());

    expect(listTriggerTimes(services)).toEqual(['2099-03-16T08:00:00.000Z']);
  });
});

describe('server notices', () => {
  test('a socket event shows the new notice', async () => {
    const { services, server, socket } = await renderWithPermission();
    const notice = buildNotice({ kind: 'media', channel: 'media' });
    server.reply(replyWithNotices([notice]));

    act(() => socket.send('notification:created', notice));
    await flushReplies();

    expect(listShownTitles(services)).toEqual([
      'Photos and flipcharts are available',
    ]);
  });

  test('concurrent catch-ups show a notice once', async () => {
    const { services, server, store } = await renderWithPermission();
    const showSpy = jest.spyOn(services.notifications, 'show');
    server.reply(replyWithNotices([buildNotice()]));

    act(() => {
      store.dispatch(resyncRequested());
      store.dispatch(resyncRequested());
    });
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
    const { services } = await renderWithPermission({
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
    const { server } = await renderWithPermission({
      pushGateway: createFakePushGateway('device-token'),
      replies: { 'PUT /me': buildProfile() },
    });

    expect(server.listRequests('PUT /me')[0].body).toEqual({
      pushToken: 'device-token',
    });
  });

  test('the headless task shows what arrived while the app was closed', async () => {
    const { services, store } = await renderWithPermission();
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
    const { services } = await renderApp({ tab: 'More', isSignedIn: true });

    expect(services.permissions.statuses.notifications).toBe('undetermined');
  });

  test('is requested after the first booking', async () => {
    const { services, store } = await renderApp({
      tab: 'More',
      isSignedIn: true,
      replies: { 'POST /bookings': buildBooking() },
    });

    await act(async () =>
      store.dispatch(bookingsApi.endpoints.createBooking.initiate({})),
    );

    expect(services.permissions.statuses.notifications).toBe('granted');
  });
});
