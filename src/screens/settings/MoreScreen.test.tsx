import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildProfile } from '../../../test/builders';
import { flushReplies } from '../../../test/flush-replies';
import { pressControl } from '../../../test/form-input';
import { renderApp } from '../../../test/render-app';

const germanProfile = buildProfile({ language: 'de' });

async function chooseGerman() {
  await pressControl(/Language/);
  await pressControl('Deutsch', 'radio');
}

test('shows the chosen language at once', async () => {
  await renderApp({ tab: 'More' });

  await chooseGerman();

  expect(screen.getByText('Darstellung')).toBeOnTheScreen();
});

test('sends a language chosen offline to the account once back online', async () => {
  const { server, socket } = await renderApp({ tab: 'More', isSignedIn: true });
  server.setDown(true);
  await chooseGerman();
  server.setDown(false);
  server.requests.length = 0;
  server.reply({
    'PUT /me': () => {
      server.reply({ 'GET /me': germanProfile });
      return germanProfile;
    },
  });

  act(() => socket.send('resync'));
  await flushReplies();

  expect(server.listRequests('PUT /me')).toMatchObject([
    { body: { language: 'de' } },
  ]);
});

test("the phone's language alone does not change the account's", async () => {
  const { server } = await renderApp({
    tab: 'More',
    isSignedIn: true,
    replies: { 'GET /me': germanProfile },
  });

  expect(server.listRequests('PUT /me')).toEqual([]);
});

test('shows the chosen appearance', async () => {
  await renderApp({ tab: 'More' });

  await pressControl(/Appearance/);
  await pressControl('Dark', 'radio');

  expect(screen.getByRole('heading', { name: 'More' })).toHaveStyle({
    color: '#FFFFFF',
  });
});

test('an unverified account can have the mail sent again', async () => {
  await renderApp({
    tab: 'More',
    isSignedIn: true,
    replies: {
      'GET /me': buildProfile({ emailVerified: false }),
      'POST /auth/resend-verification': null,
    },
  });

  await pressControl('Resend');

  expect(screen.getByText('A new link is on its way.')).toBeOnTheScreen();
});

test("signing out removes the account's data from the screen", async () => {
  await renderApp({
    tab: 'More',
    isSignedIn: true,
    replies: { 'GET /me': buildProfile({ emailVerified: false }) },
  });

  await pressControl('Sign out');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await flushReplies();

  expect(screen.getByText('Your account')).toBeOnTheScreen();
  expect(screen.queryByText(/anna@example.org|Beispiel Logistik/)).toBeNull();
});

test("Legal opens the provider's privacy notice", async () => {
  const { services } = await renderApp({ tab: 'More' });
  await pressControl('Legal and licences');

  await pressControl('Privacy notice', 'link');

  expect(services.externalLinks.openUrl).toHaveBeenCalledWith(
    'https://akademie.example/privacy',
  );
});
