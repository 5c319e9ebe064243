import { getButton } from './support/account';
import { getHeading, publishDemoMedia } from './support/bookings';
import { test as base, expect } from './support/fixtures';

// Starts signed in, on the page of a seminar that the user has attended.
const test = base.extend<{ seminar: { id: string; code: string } }>({
  seminar: async (
    { page, app, createAccount, createSeminar, createBooking },
    provide,
  ) => {
    const account = await createAccount();
    const seminar = await createSeminar({ startsInDays: -10 });
    await createBooking({ account, seminar, status: 'completed' });
    await page.addInitScript(() =>
      localStorage.setItem('preview.permission.notifications', 'granted'),
    );
    await app.signIn(account);
    await app.openSeminar(seminar.code);
    await expect(page.getByText('No photos or flipcharts')).toBeVisible();
    await provide(seminar);
  },
});

test('check 9: published media shows as thumbnails and a PDF, with a notification', async ({
  page,
  sql,
  seminar,
}) => {
  await publishDemoMedia(sql, seminar);

  await expect(
    page.getByRole('status', { name: 'Notification', exact: true }),
  ).toContainText('Photos and flipcharts are available');
  await expect(
    page.getByRole('button', { name: /^Photo \d of 3$/ }).locator('img'),
  ).toHaveCount(3);
  await expect(page.getByRole('button', { name: /PDF$/ })).toHaveCount(1);
});

test('the photo viewer opens at the chosen photo and pages on', async ({
  page,
  sql,
  seminar,
}) => {
  await publishDemoMedia(sql, seminar);

  await getButton(page, 'Photo 2 of 3').click();
  await expect(getHeading(page, 'Photo 2 of 3')).toBeVisible();
  await getButton(page, 'Next photo').click();

  await expect(getHeading(page, 'Photo 3 of 3')).toBeVisible();
  await expect(getButton(page, 'Next photo')).toBeDisabled();
});

test('a double tap enlarges the photo', async ({ page, sql, seminar }) => {
  await publishDemoMedia(sql, seminar);
  await getButton(page, 'Photo 1 of 3').click();
  const photoArea = page.getByTestId('photo-area');
  const photo = photoArea.locator('img').first();
  const { width } = await photoArea.boundingBox();
  await expect(photo).toBeAttached();

  await photoArea.dblclick();

  await expect(getButton(page, 'Zoom out')).toBeVisible();
  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBeGreaterThan(2 * width);
});

test('a flipchart that was opened once opens offline', async ({
  page,
  context,
  sql,
  seminar,
}) => {
  const firstPage = page.getByRole('img', { name: 'PDF page 1' });
  await publishDemoMedia(sql, seminar);
  await page.getByRole('button', { name: /PDF$/ }).click();
  await expect(firstPage).toBeVisible();
  await getButton(page, 'Back').click();

  await context.setOffline(true);
  await page.getByRole('button', { name: 'available offline' }).click();

  await expect(firstPage).toBeVisible();
});
