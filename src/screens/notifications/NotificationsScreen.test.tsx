import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildProfile } from '../../../test/builders';
import { fail } from '../../../test/fakes/fake-server';
import { createFakeServices } from '../../../test/fakes/fake-services';
import { flushReplies } from '../../../test/flush-replies';
import { buildNotice, replyWithNotices } from '../../../test/notice-builders';
import { renderApp } from '../../../test/render-app';

const oneNotice = replyWithNotices([buildNotice()]);

function renderSettings(options = {}) {
  return renderApp({
    route: 'NotificationSettings',
    isSignedIn: true,
    ...options,
  });
}

test('a notice in the list opens its seminar', async () => {
  const { navigation } = await renderApp({
    route: 'Notifications',
    isSignedIn: true,
    replies: oneNotice,
  });

  fireEvent.press(screen.getByText('Your booking is confirmed'));
  await flushReplies();

  expect(navigation.getCurrentRoute()).toMatchObject({
    params: { seminarId: 'seminar-1' },
  });
});

test('a pressed notification opens its seminar', async () => {
  const { navigation, services } = await renderApp({
    tab: 'More',
    isSignedIn: true,
  });

  act(() =>
    services.notifications.press({ id: 'notice-1', seminarId: 'seminar-7' }),
  );
  await flushReplies();

  expect(navigation.getCurrentRoute()).toMatchObject({
    params: { seminarId: 'seminar-7' },
  });
});

test('opening the list clears the unread count', async () => {
  const { navigation } = await renderApp({
    tab: 'More',
    isSignedIn: true,
    replies: oneNotice,
  });

  fireEvent.press(screen.getByText('1 new'));
  await flushReplies();
  act(() => navigation.goBack());

  expect(screen.queryByText('1 new')).toBeNull();
});

test('a switch saves its channel', async () => {
  const { server } = await renderSettings({
    replies: { 'PUT /me': buildProfile({ notifyWeather: false }) },
  });

  fireEvent.press(screen.getByRole('switch', { name: /^Weather/ }));
  await flushReplies();

  expect(server.listRequests('PUT /me')[0].body).toEqual({
    notifyWeather: false,
  });
});

test('a switch returns to the saved value when saving fails', async () => {
  await renderSettings({
    replies: { 'PUT /me': fail(503, 'service_unavailable') },
  });

  fireEvent.press(screen.getByRole('switch', { name: /^Weather/ }));
  await flushReplies();

  expect(screen.getByRole('switch', { name: /^Weather/ })).toBeChecked();
});

test('a refused permission leads to the system settings', async () => {
  const services = createFakeServices();
  services.permissions.statuses.notifications = 'denied';
  await renderSettings({ services });

  fireEvent.press(screen.getByText('Allow notifications'));
  fireEvent.press(await screen.findByText('Open settings'));

  expect(services.permissions.openSettings).toHaveBeenCalled();
});
