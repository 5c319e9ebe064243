import { expect, test } from './support/fixtures';
import { getButton, getHeading, getSystemBanner } from './support/locators';

test('the free places follow other bookings live', async ({
  page,
  app,
  createAccount,
  createSeminar,
  createBooking,
}) => {
  const seminar = await createSeminar({ capacity: 1 });
  await app.openSeminar(seminar.code);
  await expect(page.getByText('1 of 1 places free')).toBeVisible();

  await createBooking({ account: await createAccount(), seminar });

  await expect(getButton(page, 'Join the waitlist')).toBeVisible();
});

test('a past seminar leads on to its next date', async ({
  page,
  app,
  createSeminar,
}) => {
  const title = 'A course with two dates';
  const pastSeminar = await createSeminar({ title, startsInDays: -30 });
  const nextSeminar = await createSeminar({ title });
  await app.openSeminar(pastSeminar.code);

  await page.getByRole('button', { name: 'Next date' }).click();

  await expect(getHeading(page, nextSeminar.code)).toBeVisible();
  await expect(getButton(page, 'Reserve')).toBeEnabled();
});

test('sharing sends the title, the times, the location and the link', async ({
  page,
  app,
  createSeminar,
}) => {
  const seminar = await createSeminar();
  await app.openSeminar(seminar.code);

  await getButton(page, 'Share').click();
  await getButton(page, 'Send to colleagues').click();

  // Read once, because the banner disappears after a few seconds.
  const text = await getSystemBanner(page, 'Share sheet').innerText();
  expect(text).toContain(seminar.title);
  expect(text).toContain('Starts 09:00, ends 16:00');
  expect(text).toContain('Cologne');
  expect(text).toContain(`/s/${seminar.code}`);
});
