import { publishDemoMedia } from './support/bookings';
import { test as base, expect } from './support/fixtures';
import {
  getButton,
  getFirstPdfPage,
  getHeading,
  getSystemBanner,
} from './support/locators';

// Starts signed in, on the page of a seminar that the user has attended.
const test = base.extend<{ seminar: { id: string; code: string } }>({
  seminar: async ({ page, app, signInWithBooking }, provide) => {
    await app.setPermission('notifications', 'granted');
    const { seminar } = await signInWithBooking({
      status: 'completed',
      seminar: { startsInDays: -10 },
    });
    await app.openSeminar(seminar.code);
    await expect(page.getByText('No photos or flipcharts')).toBeVisible();
    await provide(seminar);
  },
});

test('acceptance check 9: published media shows as thumbnails and a PDF, with a notification', async ({
  page,
  sql,
  seminar,
}) => {
  await publishDemoMedia(sql, seminar);

  await expect(getSystemBanner(page, 'Notification')).toContainText(
    'Photos and flipcharts are available',
  );
  const thumbnails = page
    .getByRole('button', { name: /^Photo \d of 3$/ })
    .locator('img');
  await expect
    .poll(() =>
      thumbnails.evaluateAll((images: HTMLImageElement[]) =>
        images.map(image => image.naturalWidth > 0),
      ),
    )
    .toEqual([true, true, true]);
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
  const firstPage = getFirstPdfPage(page);
  await publishDemoMedia(sql, seminar);
  await page.getByRole('button', { name: /PDF$/ }).click();
  await expect(firstPage).toBeVisible();
  await getButton(page, 'Back').click();

  await context.setOffline(true);
  await page.getByRole('button', { name: 'available offline' }).click();

  await expect(firstPage).toBeVisible();
});
