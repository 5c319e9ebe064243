import {
  buildBooking,
  buildProfile,
  buildTokens,
} from '../../../test/builders';
import { credentials } from '../../../test/create-session';
import { startTestStore } from '../../../test/create-test-store';
import { createFakePushGateway } from '../../../test/fakes/fake-push-gateway';
import {
  createDeferredReply,
  createFakeServer,
} from '../../../test/fakes/fake-server';
import { flushReplies } from '../../../test/flush-replies';
import { buildNotice, replyWithNotices } from '../../../test/notice-builders';
import { startWithNotifications } from '../../../test/start-with-notifications';
import { resyncRequested } from '../../redux/lifecycle-actions';
import { bookingsApi } from '../api/bookings-api';
import { signIn, signOut } from '../auth/session-thunks';
import { runBackgroundSync } from './background-sync';

function listShownTitles(services) {
  return services.notifications.displayed.map(
    notification => notification.title,
  );
}

describe('server notices', () => {
  test('a socket event shows the new notice', async () => {
    const { services, server, socket } = await startWithNotifications();
    const notice = buildNotice({ kind: 'media', channel: 'media' });
    server.reply(replyWithNotices([notice]));

    socket.send('notification:created', notice);
    await flushReplies();

    expect(listShownTitles(services)).toEqual([
      'Photos and flipcharts are available',
    ]);
  });

  test('concurrent catch-ups show a notice once', async () => {
    const { services, server, store } = await startWithNotifications();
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
    const { services } = await startWithNotifications({
      pushGateway,
      replies: { 'GET /me': buildProfile({ notifyMedia: false }) },
    });

    pushGateway.emit(buildNotice(overrides), buildNotice({ id: 'notice-2' }));
    await flushReplies();

    expect(services.notifications.displayed.map(({ id }) => id)).toEqual([
      'notice-2',
    ]);
  });

  test("the next account's notices are fetched from their beginning", async () => {
    const { store, server } = await startWithNotifications({
      replies: replyWithNotices([buildNotice()]),
    });
    await store.dispatch(signOut());
    server.reply({ 'POST /auth/login': buildTokens({ userId: 'user-2' }) });

    await store.dispatch(signIn(credentials));
    await flushReplies();

    expect(server.listRequests('GET /notifications').at(-1).params).toEqual({
      after: 0,
    });
  });

  test('a notice that arrives after signing out is not shown', async () => {
    const reply = createDeferredReply();
    const { store, services } = await startWithNotifications({
      replies: { 'GET /notifications': reply.promise },
    });
    await store.dispatch(signOut());

    reply.resolve({ items: [buildNotice()], cursor: 1 });
    await flushReplies();

    expect(services.notifications.displayed).toEqual([]);
  });

  test("the gateway's token is sent to the account", async () => {
    const { server } = await startWithNotifications({
      pushGateway: createFakePushGateway('device-token'),
      replies: { 'PUT /me': buildProfile() },
    });

    expect(server.listRequests('PUT /me')[0].body).toEqual({
      pushToken: 'device-token',
    });
  });

  test('the headless task shows what arrived while the app was closed', async () => {
    const { services, store } = await startWithNotifications();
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

  test('is needed to show a notice', async () => {
    const { services } = await startTestStore({
      isSignedIn: true,
      replies: replyWithNotices([buildNotice()]),
    });

    expect(services.notifications.displayed).toEqual([]);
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
