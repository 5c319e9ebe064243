import {
  createRegistrationSteps,
  openMailedLink,
  openProfile,
  submitRegistration,
  verifyEmailAddress,
} from './support/account';
import { AppDriver } from './support/app-driver';
import { downloadFile } from './support/downloads';
import { expect, test } from './support/fixtures';
import { getButton, getField, getHeading } from './support/locators';

test.describe('registration', () => {
  test.beforeEach(async ({ page, app }) => {
    await app.launch();
    await app.openTab('More');
    await getButton(page, 'Create account').click();
  });

  test('acceptance check 12: a three-digit postal code shows a field error and keeps Next disabled', async ({
    page,
    t,
  }) => {
    const steps = createRegistrationSteps(page, t);
    await steps.enterLogin('new-member@example.org');
    await steps.enterContact();

    await steps.enterWorkplace('123');

    await expect(page.getByText('Step 3 of 4')).toBeVisible();
    await expect(
      page.getByText('Enter the 5 digits of the postal code.'),
    ).toBeVisible();
    await expect(getButton(page, 'Next')).toBeDisabled();
  });

  test('a new account is signed in, and loses its banner once the address is confirmed', async ({
    page,
    t,
  }) => {
    await submitRegistration(page, t, ' Ayse.Sahin@Example.org ');
    await expect(getButton(page, 'Resend')).toBeVisible();

    await verifyEmailAddress(page, 'ayse.sahin@example.org');

    await expect(getButton(page, 'Resend')).toBeHidden();
    await expect(
      page.getByText('Works council · Beispiel Logistik GmbH'),
    ).toBeVisible();
  });

  test('a taken address leads back to its field in step 1', async ({
    page,
    t,
    createAccount,
  }) => {
    const account = await createAccount();

    await submitRegistration(page, t, account.email.toUpperCase());

    await expect(page.getByText('Step 1 of 4')).toBeVisible();
    await expect(page.getByText(/already an account/)).toBeVisible();
  });
});

test('a forgotten password is reset by mail, and the new one signs in', async ({
  page,
  app,
  createAccount,
}) => {
  const { email } = await createAccount();
  await app.launch();
  await app.openTab('More');
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Forgot password?').click();
  await getField(page, 'Email address').fill(email);
  await getButton(page, 'Send link').click();

  const resetPage = await openMailedLink(page, email, '/auth/reset/confirm');
  await getField(resetPage, 'New password').fill('another-horse-7');
  await getField(resetPage, 'Repeat new password').fill('another-horse-7');
  await getButton(resetPage, 'Save password').click();
  await expect(getButton(resetPage, 'Save password')).toBeHidden();
  await getButton(page, 'Back to sign in').click();
  await app.submitSignInForm({ email, password: 'another-horse-7' });

  await expect(getButton(page, 'Sign out')).toBeVisible();
});

test('a password change signs the other phone out at once', async ({
  page,
  browser,
  app,
  t,
  createAccount,
}) => {
  const account = await createAccount();
  const otherPhone = await browser.newPage();
  await new AppDriver(otherPhone, t).signIn(account);
  await openProfile(otherPhone, t);
  await app.signIn(account);
  await openProfile(page, t);
  await getButton(page, 'Change password').click();

  await getField(page, 'Current password').fill(account.password);
  await getField(page, 'New password').fill('another-horse-7');
  await getButton(page, 'Save password').click();

  await expect(otherPhone.getByText('Please sign in again')).toBeVisible();
  await page.getByRole('switch', { name: 'Unlock profile' }).click();
  await expect(page.getByText('Your profile is unlocked.')).toBeVisible();
  await otherPhone.close();
});

test('profile changes reach the account', async ({
  page,
  app,
  t,
  sql,
  createAccount,
}) => {
  const account = await createAccount({ phone: '0221 123456' });
  await app.signIn(account);
  await openProfile(page, t);

  await getField(page, 'Phone (optional)').clear();
  await getField(page, 'Employer').fill('Nordhafen AG');
  await page.getByRole('radio', { name: 'Double room' }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('Works council · Nordhafen AG')).toBeVisible();
  expect(
    await sql('SELECT phone, hotel_room FROM user_account WHERE id = $1', [
      account.id,
    ]),
  ).toEqual([{ phone: null, hotel_room: 'double' }]);
});

test('the data export is a file with the account in it', async ({
  page,
  app,
  t,
  createAccount,
}) => {
  const account = await createAccount();
  await app.signIn(account);
  await openProfile(page, t);

  const file = await downloadFile(
    page.getByRole('button', { name: 'Export my data' }),
  );

  expect(file.text).toContain(account.email);
});

test('a deleted account is gone and signed out', async ({
  page,
  app,
  t,
  sql,
  createAccount,
}) => {
  const account = await createAccount();
  await app.signIn(account);
  await openProfile(page, t);
  await getButton(page, 'Delete account').click();

  await getField(page, 'Your password').fill(account.password);
  await getButton(page, 'Delete account permanently').click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(getHeading(page, 'More')).toBeVisible();
  expect(
    await sql('SELECT id FROM user_account WHERE id = $1', [account.id]),
  ).toEqual([]);
});
