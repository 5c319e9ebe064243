import { apiUrl } from './support/environment';
import { expect, test } from './support/fixtures';
import { getButton, getField, getHeading } from './support/locators';
import { createQrCodeImage, openScanner, scanImage } from './support/scanner';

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

  await expect(getHeading(page, 'BR-1042')).toBeVisible();
  await expect(getHeading(page, title)).toBeVisible();
});

test('acceptance check 3: without camera permission, an explanation and the code field are shown', async ({
  page,
  app,
}) => {
  await app.setPermission('camera', 'denied');
  await app.launch();

  await openScanner(page);

  await expect(page.getByText('Camera access is off')).toBeVisible();
  await expect(page.getByLabel('QR code image')).toHaveCount(0);
  await expect(getField(page, 'Seminar code')).toBeEditable();
});

test('a typed code with stray spaces and a typographic dash opens its seminar', async ({
  page,
  app,
}) => {
  await app.launch();
  await openScanner(page);

  await getField(page, 'Seminar code').fill(' br – 1042');
  await getButton(page, 'Open seminar').click();

  await expect(getHeading(page, 'BR-1042')).toBeVisible();
});

test('a shared link opens its seminar on a cold start, with the tabs behind it', async ({
  page,
}) => {
  await page.goto(`/?link=${encodeURIComponent(`${apiUrl}/s/BR-1042`)}`);

  await expect(getHeading(page, 'BR-1042')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getHeading(page, 'Find a seminar')).toBeVisible();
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

  await expect(getHeading(page, 'BR-1042')).toBeVisible();
});
