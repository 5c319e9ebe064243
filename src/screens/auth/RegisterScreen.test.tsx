import { screen, waitFor } from '@testing-library/react-native';

import { buildTokens } from '../../../test/builders';
import { failValidation, noResponse } from '../../../test/fakes/fake-server';
import { flushReplies } from '../../../test/flush-replies';
import { fillFields, pressControl } from '../../../test/form-input';
import { renderApp } from '../../../test/render-app';

async function renderRegistration(reply = buildTokens()) {
  const context = await renderApp({
    tab: 'More',
    route: 'SignIn',
    replies: { 'POST /auth/register': reply },
  });
  await pressControl('Create account');
  return context;
}

async function goToWorkplaceStep() {
  fillFields({
    'Email address': 'anna@example.org',
    Password: 'correct-horse-42',
  });
  await pressControl('Next');
  fillFields({ 'First name': 'Anna', 'Last name': 'Berger' });
  await pressControl('Next');
  fillFields({ Employer: 'Beispiel GmbH', 'Company postal code': '01067' });
  await flushReplies();
}

async function goToConsentStep() {
  await goToWorkplaceStep();
  await pressControl('Works council', 'radio');
  await pressControl('Next');
}

async function completeRegistration() {
  await goToConsentStep();
  await pressControl(/I accept/, 'checkbox');
  await pressControl('Create account');
}

test('sends the entries of all four steps', async () => {
  const { server } = await renderRegistration();

  await completeRegistration();

  expect(server.listRequests('POST /auth/register')[0].body).toEqual({
    email: 'anna@example.org',
    password: 'correct-horse-42',
    firstName: 'Anna',
    lastName: 'Berger',
    phone: '',
    employer: 'Beispiel GmbH',
    companyPostcode: '01067',
    role: 'worksCouncil',
    termsAccepted: true,
    language: 'en',
  });
});

test('returns to the screen below Sign In', async () => {
  const { navigation } = await renderRegistration();

  await completeRegistration();

  expect(navigation.getCurrentRoute().name).toBe('More');
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

test('keeps Next disabled until a role is chosen', async () => {
  await renderRegistration();

  await goToWorkplaceStep();

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('creates no account without consent', async () => {
  await renderRegistration();

  await goToConsentStep();

  expect(screen.getByRole('button', { name: 'Create account' })).toBeDisabled();
});

test('shows a 422 at its field and step', async () => {
  await renderRegistration(failValidation('lastName', 'string_too_long'));

  await completeRegistration();

  expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
  expect(screen.getByText('Please check this entry.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Berger');
});

test('can be sent again after a timeout', async () => {
  const { server, navigation } = await renderRegistration(noResponse);
  await completeRegistration();
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  server.reply({ 'POST /auth/register': buildTokens() });

  await pressControl('Create account');

  expect(navigation.getCurrentRoute().name).toBe('More');
});

test('going back shows the previous step with its entries', async () => {
  await renderRegistration();
  await goToWorkplaceStep();

  await pressControl('Back');

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Anna');
});

test('leaves only after the user agrees to discard the entries', async () => {
  const { navigation } = await renderRegistration();
  fillFields({ 'Email address': 'anna@' });

  await pressControl('Back');
  expect(navigation.getCurrentRoute().name).toBe('Register');
  await pressControl('Discard');

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('SignIn'));
});
