import { apiUrl } from '../support/environment';
import { expect, test } from '../support/screenshot-fixtures';

test('error boundary', async ({ page, app, t, captureScreen }) => {
  await page.route(`${apiUrl}/seminars/{*,by-code/*}`, async route => {
    const seminar = await (await route.fetch()).json();
    await route.fulfill({ json: { ...seminar, speakers: null } });
  });
  // React logs the TypeError that `speakers: null` causes. Any other error still fails the test.
  await page.addInitScript(() => {
    const logError = console.error;
    console.error = (...parameters) => {
      if (!String(parameters[0]).includes("null (reading 'length')")) {
        logError(...parameters);
      }
    };
  });

  await app.openSeminar('BR-1042');

  await expect(page.getByText(t('common.crash.title'))).toBeVisible();
  await captureScreen('error-boundary');
});

test('unreadable storage', async ({ page, t, captureScreen }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.startsWith('keychain.')) {
        throw new Error('The keychain is locked');
      }
      return getItem.call(this, key);
    };
  });

  await page.goto('/');

  await expect(page.getByText(t('errors.storageUnreadable'))).toBeVisible();
  await captureScreen('unreadable-storage');
});
