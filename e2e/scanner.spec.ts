import { apiUrl } from './support/environment';
import { expect, test } from './support/fixtures';
import {
  createQrCodeImage,
  denyCamera,
  openScanner,
  scanImage,
} from './support/scanner';

test('acceptance check 2: scanning the QR code of BR-1042 opens that seminar', async ({
  page,
  app,
  sql,
}) => {
  const [{ title }] = await sql(
    "SELECT title FROM seminar WHERE code = 'BR-1042'",
  );
  await app.launch();
  await openScanner(page);

  await scanImage(page, await createQrCodeImage('BR-1042'));

  await expect(page.getByRole('heading', { name: 'BR-1042' })).toBeVisible();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
});

test('acceptance check 3: without camera permission, an explanation and the code field are shown', async ({
  page,
  app,
}) => {
  await denyCamera(page);
  await app.launch();

  await openScanner(page);

  await expect(page.getByText('Camera access is off')).toBeVisible();
  await expect(page.getByLabel('QR code image')).toHaveCount(0);
  await page.getByRole('textbox', { name: 'Seminar code' }).fill(' br – 1042');
  await page.getByRole('button', { name: 'Open seminar' }).click();
  await expect(page.getByRole('heading', { name: 'BR-1042' })).toBeVisible();
});

test('a shared link opens its seminar on a cold start, with the tabs behind it', async ({
  page,
}) => {
  await page.goto(`/?link=${encodeURIComponent(`${apiUrl}/s/BR-1042`)}`);

  await expect(page.getByRole('heading', { name: 'BR-1042' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(
    page.getByRole('heading', { name: 'Find a seminar' }),
  ).toBeVisible();
});

test('an app link opens its seminar while the app is running', async ({
  page,
  app,
}) => {
  await app.launch();
  await app.openTab('Watchlist');

  await page.evaluate(() =>
    dispatchEvent(
      new CustomEvent('preview:link', { detail: 'gremio://seminars/BR-1042' }),
    ),
  );

  await expect(page.getByRole('heading', { name: 'BR-1042' })).toBeVisible();
});
