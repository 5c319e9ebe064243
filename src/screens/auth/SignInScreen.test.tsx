import { act, screen } from '@testing-library/react-native';

import { fail } from '../../../test/fakes/fake-server';
import { flushReplies } from '../../../test/flush-replies';
import { fillFields, pressControl } from '../../../test/form-input';
import { renderApp } from '../../../test/render-app';

async function submitCredentials() {
  fillFields({ 'Email address': 'anna@example.org', Password: ' horse 42 ' });
  await pressControl('Sign in');
}

test('returns to the screen that asked for the sign-in', async () => {
  const { navigation } = await renderApp({ route: 'Legal' });
  act(() => navigation.navigate('SignIn'));

  await submitCredentials();

  expect(navigation.getCurrentRoute().name).toBe('Legal');
});

test('sends the password as typed', async () => {
  const { server } = await renderApp({ route: 'SignIn' });

  await submitCredentials();

  expect(server.listRequests('POST /auth/login')[0].body.password).toBe(
    ' horse 42 ',
  );
});

test('marks empty fields and sends nothing', async () => {
  const { server } = await renderApp({ route: 'SignIn' });

  await pressControl('Sign in');

  expect(screen.getAllByText('Please fill in this field.')).toHaveLength(2);
  expect(server.listRequests('POST /auth/login')).toEqual([]);
});

test('says when the credentials are wrong', async () => {
  await renderApp({
    route: 'SignIn',
    replies: { 'POST /auth/login': fail(401, 'invalid_credentials') },
  });

  await submitCredentials();

  expect(
    screen.getByText('The email address or the password is incorrect.'),
  ).toBeOnTheScreen();
});

test('a password reset starts with the typed address', async () => {
  const { server } = await renderApp({
    route: 'SignIn',
    replies: { 'POST /auth/reset': null },
  });
  fillFields({ 'Email address': 'anna@example.org' });

  await pressControl('Forgot password?');
  await pressControl('Send link');

  expect(server.listRequests('POST /auth/reset')[0].body).toEqual({
    email: 'anna@example.org',
  });
  expect(screen.getByText('Check your inbox')).toBeOnTheScreen();
});

test('replaces the profile when the server ends the session', async () => {
  const { server, socket, navigation } = await renderApp({
    route: 'Profile',
    isSignedIn: true,
  });
  fillFields({ 'First name': 'Mira' });
  const refusal = fail(401, 'not_authenticated');
  server.reply({ 'GET /me': refusal, 'POST /auth/refresh': refusal });

  act(() => socket.send('resync'));
  await flushReplies();

  expect(navigation.getRootState().routes.map(route => route.name)).toEqual([
    'Tabs',
    'SignIn',
  ]);
  expect(screen.getByText('Please sign in again')).toBeOnTheScreen();
});
