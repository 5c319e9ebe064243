import { submitRegistration, verifyEmailAddress } from './support/account';
import { publishDemoMedia, setBookingStatus } from './support/bookings';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getFirstPdfPage,
  getSeminarCard,
  getSystemBanner,
} from './support/locators';
import { SearchDriver } from './support/search';

test('a new user gets from registration to the certificate without a restart', async ({
  page,
  app,
  t,
  sql,
  createSeminar,
}) => {
  test.slow();
  const seminar = await createSeminar({ title: 'Rostering for newcomers' });
  const email = `${seminar.code}@example.org`;
  const card = getSeminarCard(page, seminar);
  await app.launch();

  await test.step('register and confirm the email address', async () => {
    await app.openTab('More');
    await getButton(page, 'Create account').click();
    await submitRegistration(page, t, email);
    await expect(getButton(page, 'Resend')).toBeVisible();
    await verifyEmailAddress(page, email);
    await expect(getButton(page, 'Resend')).toBeHidden();
  });

  await test.step('find the seminar and reserve it', async () => {
    await app.openTab('Search');
    await new SearchDriver(page, t).searchFor('rostering newcomers');
    await card.click();
    await getButton(page, 'Reserve').click();
    await getButton(page, 'Confirm reservation').click();
    await expect(card).toContainText('Reserved');
  });

  await test.step('open the resolution', async () => {
    await card.click();
    await page.getByRole('button', { name: 'prepared resolution' }).click();
    await expect(getFirstPdfPage(page)).toContainText('Ayşe Şahin');
    await expect(getFirstPdfPage(page)).toContainText(seminar.code);
    await getButton(page, 'Back').click();
    await expect(getFirstPdfPage(page)).toBeHidden();
    await getButton(page, 'Back').click();
  });

  await test.step('book, and receive the confirmation', async () => {
    await page.getByRole('button', { name: 'Book now' }).click();
    await expect(card).toContainText('Pending confirmation');
    const [booking] = await sql(
      'SELECT id FROM booking WHERE seminar_id = $1',
      [seminar.id],
    );
    await setBookingStatus(sql, { id: booking.id }, 'booked');
    await expect(getSystemBanner(page, 'Notification')).toContainText(
      'Your booking is confirmed',
    );
    await expect(card).toContainText('Booked');
  });

  await test.step('see the booking complete after the seminar', async () => {
    await sql(
      `UPDATE seminar
       SET start_at = start_at - interval '70 days', end_at = end_at - interval '70 days'
       WHERE id = $1`,
      [seminar.id],
    );
    await page.getByRole('radio', { name: 'Completed · 1' }).click();
    await expect(card).toContainText('Completed');
  });

  await test.step('open the media and the certificate', async () => {
    await publishDemoMedia(sql, seminar);
    await getSystemBanner(page, 'Notification')
      .getByRole('button', { name: 'Photos and flipcharts are available' })
      .click();
    await expect(getButton(page, 'Photo 3 of 3')).toBeVisible();
    await getButton(page, 'Certificate').click();
    await expect(getFirstPdfPage(page)).toContainText('Ayşe Şahin');
    await expect(getFirstPdfPage(page)).toContainText(seminar.title);
  });
});
