import { createQrCodeImage, scanImage } from '../support/scanner';
import { expect, test } from '../support/screenshot-fixtures';

test('camera', async ({ page, app, t, captureScreen }) => {
  await app.launch();
  await page.getByRole('button', { name: t('scanner.title') }).click();
  await expect(page.getByLabel(t('scanner.torchOn'))).toBeVisible();
  await captureScreen('camera');

  await page.getByLabel(t('scanner.torchOn')).click();
  await scanImage(page, await createQrCodeImage('https://example.org'));
  await expect(page.getByText(t('scanner.foreignQrCode'))).toBeVisible();
  await captureScreen('foreign-code');
});

test('denied', async ({ page, app, t, captureScreen }) => {
  await app.setPermission('camera', 'denied');
  await app.launch();
  await page.getByRole('button', { name: t('scanner.title') }).click();
  await expect(page.getByText(t('scanner.denied.title'))).toBeVisible();
  await captureScreen('denied');

  await page
    .getByRole('textbox', { name: t('scanner.codeLabel'), exact: true })
    .fill('XY-999');
  await page.getByRole('button', { name: t('scanner.open') }).click();
  await expect(
    page.getByText(t('errors.codes.seminar_not_found')),
  ).toBeVisible();
  await captureScreen('not-found');
});

test('no camera, offline', async ({ page, context, app, t, captureScreen }) => {
  await page.addInitScript(() =>
    localStorage.setItem('preview.camera', 'missing'),
  );
  await app.launch();
  await page.getByRole('button', { name: t('scanner.title') }).click();
  await expect(page.getByText(t('scanner.unavailable.title'))).toBeVisible();
  await context.setOffline(true);
  await captureScreen('no-camera-offline');
});
