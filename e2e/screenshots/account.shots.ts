import { createRegistrationSteps, openProfile } from '../support/account';
import { apiUrl } from '../support/environment';
import { getButton, getField } from '../support/locators';
import { expect, test } from '../support/screenshot-fixtures';

test('sign in and reset', async ({ page, app, t, captureScreen }) => {
  await app.launch();
  await app.openTab('More');
  await getButton(page, t('auth.signIn')).click();
  await captureScreen('sign-in');

  await getField(page, t('auth.email')).fill('nobody@example.org');
  await getField(page, t('auth.password')).fill('wrong-password');
  await getButton(page, t('auth.signIn')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('sign-in-refused');

  await getButton(page, t('auth.forgotPassword')).click();
  await captureScreen('reset');

  await getButton(page, t('auth.reset.send')).click();
  await expect(page.getByText(t('auth.reset.sentTitle'))).toBeVisible();
  await captureScreen('reset-sent');
});

test('register', async ({ page, app, t, language, captureScreen }) => {
  const steps = createRegistrationSteps(page, t);
  await app.launch();
  await app.openTab('More');
  await getButton(page, t('auth.createAccount')).click();
  await captureScreen('register-1');

  await steps.enterLogin(
    `ayse.sahin.${language}@beispiel-logistik.example.org`,
  );
  await captureScreen('register-2');

  await steps.enterContact();
  await steps.enterWorkplace('123');
  await captureScreen('register-3');

  await steps.enterWorkplace();
  await steps.pressNext();
  await expect(page.getByRole('link').first()).toBeEnabled();
  await captureScreen('register-4');

  await steps.acceptTerms();
  await expect(getButton(page, t('auth.unverified.resend'))).toBeVisible();
  await captureScreen('unverified');
});

test('profile', async ({
  page,
  context,
  app,
  t,
  sql,
  createAccount,
  captureScreen,
}) => {
  const account = await createAccount();
  await app.signIn(account);

  await openProfile(page, t);
  await captureScreen('profile', { height: 2150 });

  await getButton(page, t('profile.password.title')).click();
  await getField(page, t('profile.password.current')).fill('wrong-password');
  await getField(page, t('profile.password.new')).fill('another-horse-7');
  await getButton(page, t('profile.password.save')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('change-password');

  await getButton(page, t('common.back')).click();
  await getButton(page, t('profile.deletion.title')).click();
  await captureScreen('delete-account');

  await getButton(page, t('common.back')).click();
  await context.setOffline(true);
  await getField(page, t('auth.firstName')).fill('Mira');
  await getButton(page, t('common.save')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await page
    .getByText(t('errors.offline'), { exact: true })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen('profile-offline');

  await getButton(page, t('common.back')).click();
  await captureScreen('discard');

  await sql('DELETE FROM login_session WHERE user_id = $1', [account.id]);
  await context.setOffline(false);
  await expect(page.getByText(t('auth.expired.title'))).toBeVisible();
  await captureScreen('session-ended');
});

test('profile without data', async ({
  page,
  app,
  t,
  createAccount,
  captureScreen,
}) => {
  let releaseResponse = () => {};
  const isReleased = new Promise<void>(resolve => (releaseResponse = resolve));
  await page.route(`${apiUrl}/me`, async route => {
    await isReleased;
    await route.fulfill({ status: 503, json: { code: 'service_unavailable' } });
  });
  await app.signIn(await createAccount());
  await openProfile(page, t);
  await captureScreen('profile-loading');

  releaseResponse();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreen('profile-error');
});
