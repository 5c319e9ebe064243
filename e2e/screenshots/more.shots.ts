import { getButton, getField } from '../support/locators';
import { expect, test } from '../support/screenshot-fixtures';

test('signed out', async ({ page, context, app, t, captureScreen }) => {
  await app.launch();
  await app.openTab('More');
  await captureScreen('signed-out');

  await page.getByRole('button', { name: t('settings.appearance') }).click();
  await captureScreen('appearance');

  await getButton(page, t('common.close')).click();
  await getButton(page, t('settings.legal.title')).click();
  await expect(page.getByRole('link').first()).toBeEnabled();
  await captureScreen('legal', { height: 1020 });

  await getButton(page, t('common.back')).click();
  await getButton(page, t('settings.feedback.title')).click();
  await captureScreen('feedback');

  await page.getByRole('radio').nth(3).click();
  await getField(page, t('settings.feedback.text')).fill(
    'The prepared resolution saved our committee an hour.',
  );
  await context.setOffline(true);
  await getButton(page, t('settings.feedback.send')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('feedback-failed');
});

test('signed in', async ({ page, app, t, createAccount, captureScreen }) => {
  await app.signIn(await createAccount());

  await captureScreen('signed-in');

  await getButton(page, t('settings.signOut.action')).click();
  await captureScreen('sign-out');
});
