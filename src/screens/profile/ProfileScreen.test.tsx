import { act, screen } from '@testing-library/react-native';

import { buildProfile, buildTokens } from '../../../test/builders';
import {
  fail,
  failValidation,
  noResponse,
} from '../../../test/fakes/fake-server';
import { flushReplies } from '../../../test/flush-replies';
import { fillFields, pressControl } from '../../../test/form-input';
import { renderApp } from '../../../test/render-app';
import { TOKENS_KEY } from '../../services/auth/token-store';

function renderProfile(replies = {}) {
  let profile = buildProfile({ phone: '0221 123456' });
  return renderApp({
    tab: 'More',
    route: 'Profile',
    isSignedIn: true,
    replies: {
      'GET /me': () => profile,
      'PUT /me': ({ body }) => (profile = { ...profile, ...body }),
      ...replies,
    },
  });
}

describe('the form', () => {
  test('sends only what changed, a cleared field included', async () => {
    const { server } = await renderProfile();
    fillFields({ 'Phone (optional)': '' });
    await pressControl('Smoking room', 'switch');

    await pressControl('Save');

    expect(server.listRequests('PUT /me').at(-1).body).toEqual({
      phone: '',
      hotelSmoking: true,
    });
  });

  test('returns to More, which shows the change', async () => {
    await renderProfile();
    fillFields({ Employer: 'Nordhafen AG' });

    await pressControl('Save');

    expect(screen.getByText('Works council · Nordhafen AG')).toBeOnTheScreen();
  });

  test('points to an invalid field beside the button', async () => {
    await renderProfile();
    fillFields({ 'Notes for the hotel (optional)': 'x'.repeat(301) });

    await pressControl('Save');

    expect(screen.getByText('Use at most 300 characters.')).toBeOnTheScreen();
    expect(screen.getByText('Please check your entries.')).toBeOnTheScreen();
  });

  test('keeps typed text when the profile is refetched', async () => {
    const { server, socket } = await renderProfile();
    fillFields({ 'First name': 'Mira' });
    server.reply({ 'GET /me': buildProfile({ lastName: 'Albrecht' }) });

    act(() => socket.send('resync'));
    await flushReplies();

    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Mira');
    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Albrecht');
  });

  test('loads on Retry after a failure', async () => {
    const { server } = await renderProfile({
      'GET /me': fail(503, 'service_unavailable'),
    });
    server.reply({ 'GET /me': buildProfile() });

    await pressControl('Retry');

    expect(screen.getByText('Anna Berger')).toBeOnTheScreen();
  });
});

describe('the unlock switch', () => {
  test('saves at once', async () => {
    const { server } = await renderProfile();

    await pressControl('Unlock profile', 'switch');

    expect(server.listRequests('PUT /me').at(-1).body).toEqual({
      profileUnlocked: true,
    });
    expect(
      screen.getByRole('switch', { name: 'Unlock profile' }),
    ).toBeChecked();
  });

  test('stays off when saving fails', async () => {
    await renderProfile({ 'PUT /me': noResponse });

    await pressControl('Unlock profile', 'switch');

    expect(
      screen.getByRole('switch', { name: 'Unlock profile' }),
    ).not.toBeChecked();
  });
});

describe('changing the password', () => {
  async function submitPasswords() {
    await pressControl('Change password');
    fillFields({
      'Current password': 'correct-horse-42',
      'New password': 'another-horse-7',
    });
    await pressControl('Save password');
  }

  test('stores the new tokens', async () => {
    const tokens = buildTokens();
    const { services } = await renderProfile({ 'POST /auth/password': tokens });

    await submitPasswords();

    expect(JSON.parse(services.secureStorage.items.get(TOKENS_KEY))).toEqual(
      tokens,
    );
  });

  test('marks a wrong current password', async () => {
    await renderProfile({
      'POST /auth/password': failValidation(
        'currentPassword',
        'incorrect_password',
      ),
    });

    await submitPasswords();

    expect(screen.getByText('This password is incorrect.')).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  async function submitDeletion() {
    await pressControl('Delete account');
    fillFields({ 'Your password': 'correct-horse-42' });
    await pressControl('Delete account permanently');
  }

  test('ends on More, signed out', async () => {
    const { navigation } = await renderProfile({ 'DELETE /me': null });

    await submitDeletion();

    expect(navigation.getCurrentRoute().name).toBe('More');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('says that a firm booking must be cancelled first', async () => {
    await renderProfile({ 'DELETE /me': fail(409, 'firm_booking_exists') });

    await submitDeletion();

    expect(
      screen.getByText(/Cancel it under My Seminars first/),
    ).toBeOnTheScreen();
  });
});

test('the data export goes to the share sheet as a file', async () => {
  const { services } = await renderProfile({
    'GET /me/export': { bookings: [] },
  });

  await pressControl(/Export my data/);

  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'gremio-my-data.json' }),
    'application/json',
  );
});
