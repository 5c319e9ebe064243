import { submitRegistration } from './support/account';
import { setBookingStatus } from './support/bookings';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, getSeminarCard } from './support/locators';
import { dropNextResponse, waitForFailedRequest } from './support/network';

test('acceptance check 6: reserving adds a reserved row to My Seminars', async ({
  page,
  app,
  sql,
  createAccount,
  createSeminar,
}) => {
  const seminar = await createSeminar();
  await app.signIn(await createAccount());
  await app.openSeminar(seminar.code);

  await getButton(page, 'Reserve').click();
  await page.getByRole('switch', { name: 'I arrive the night before' }).click();
  await page.getByLabel('Note to the provider').fill('Step-free room, please');
  await getButton(page, 'Confirm reservation').click();

  await expect(page.getByRole('radio', { name: 'Reserved · 1' })).toBeChecked();
  await expect(getSeminarCard(page, seminar)).toContainText('Reserved');
  expect(
    await sql(
      'SELECT status, needs_hotel, arrive_prev_day, note FROM booking WHERE seminar_id = $1',
      [seminar.id],
    ),
  ).toEqual([
    {
      status: 'reserved',
      needs_hotel: true,
      arrive_prev_day: true,
      note: 'Step-free room, please',
    },
  ]);
});

test('acceptance check 7: the chip changes to pending on Book now, and to booked by SQL', async ({
  page,
  app,
  sql,
  signInWithBooking,
}) => {
  const { seminar, booking } = await signInWithBooking();
  await app.openTab('MySeminars');

  await page.getByRole('button', { name: 'Book now' }).click();
  await expect(page.getByRole('radio', { name: 'Booked · 1' })).toBeChecked();
  await expect(getSeminarCard(page, seminar)).toContainText(
    'Pending confirmation',
  );
  await setBookingStatus(sql, booking, 'booked');

  await expect(getSeminarCard(page, seminar)).toContainText('Booked');
});

test('Book now brings the booking into view in a long list', async ({
  page,
  app,
  createAccount,
  createSeminar,
  createBooking,
}) => {
  const account = await createAccount();
  for (let startsInDays = 10; startsInDays < 22; startsInDays++) {
    const earlierSeminar = await createSeminar({ startsInDays });
    await createBooking({ account, seminar: earlierSeminar, status: 'booked' });
  }
  const seminar = await createSeminar({ title: 'The last seminar' });
  await createBooking({ account, seminar });
  await app.signIn(account);
  await app.openTab('MySeminars');

  await page.getByRole('button', { name: 'Book now' }).click();

  await expect(
    getSeminarCard(page, seminar).getByText('Pending confirmation'),
  ).toBeInViewport();
});

test('after Book now on the seminar page, My Seminars shows the booking', async ({
  page,
  app,
  signInWithBooking,
}) => {
  const { seminar } = await signInWithBooking();
  await app.openTab('MySeminars');
  await page.getByRole('radio', { name: 'Reserved · 1' }).click();
  await getSeminarCard(page, seminar).click();
  await expect(getHeading(page, 'Your next steps')).toBeVisible();

  await page.getByRole('button', { name: 'Book now' }).click();
  await expect(page.getByText('Firm booking sent')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getSeminarCard(page, seminar)).toContainText(
    'Pending confirmation',
  );
});

test('a double tap on Book does not confirm the sheet that it opens', async ({
  page,
  app,
  sql,
  createAccount,
  createSeminar,
}) => {
  const seminar = await createSeminar();
  await page.clock.install();
  await app.signIn(await createAccount());
  await app.openSeminar(seminar.code);
  await getButton(page, 'Book').hover();
  // A paused clock keeps the interval between the taps independent of the machine.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);

  await page.mouse.down();
  await page.mouse.up();
  await expect(page.getByText('Confirm booking')).toBeAttached();
  await page.clock.runFor(300);
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();

  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Book')).toBeVisible();
  expect(
    await sql('SELECT 1 FROM booking WHERE seminar_id = $1', [seminar.id]),
  ).toEqual([]);
});

test('a signed-out user returns to the Booking Sheet after signing in', async ({
  page,
  app,
  createAccount,
  createSeminar,
}) => {
  const account = await createAccount();
  const seminar = await createSeminar();
  await app.openSeminar(seminar.code);

  await getButton(page, 'Book').click();
  await app.submitSignInForm(account);
  await getButton(page, 'Confirm booking').click();

  await expect(getSeminarCard(page, seminar)).toContainText(
    'Pending confirmation',
  );
});

test('a new user returns to the Booking Sheet after registering', async ({
  page,
  app,
  t,
  createSeminar,
}) => {
  const seminar = await createSeminar();
  await app.openSeminar(seminar.code);

  await getButton(page, 'Reserve').click();
  await getButton(page, 'Create account').click();
  await submitRegistration(page, t, `${seminar.code}@example.org`);
  await getButton(page, 'Confirm reservation').click();

  await expect(getSeminarCard(page, seminar)).toContainText('Reserved');
});

test('a waiting user gets the seat that another user frees', async ({
  page,
  app,
  sql,
  createAccount,
  createSeminar,
  createBooking,
}) => {
  const seminar = await createSeminar({ capacity: 1 });
  const otherBooking = await createBooking({
    account: await createAccount(),
    seminar,
  });
  await app.signIn(await createAccount());
  await app.openSeminar(seminar.code);
  await getButton(page, 'Join the waitlist').click();
  await getButton(page, 'Confirm waitlist entry').click();
  await expect(getSeminarCard(page, seminar)).toContainText('Waitlist · no. 1');

  await setBookingStatus(sql, otherBooking, 'cancelled');

  await expect(getSeminarCard(page, seminar)).toContainText('Reserved');
});

test('a second attempt after a lost response opens the existing booking', async ({
  page,
  app,
  sql,
  createAccount,
  createSeminar,
}) => {
  const seminar = await createSeminar();
  await app.signIn(await createAccount());
  await app.openSeminar(seminar.code);
  await dropNextResponse(page, '/bookings');
  await getButton(page, 'Reserve').click();
  const lostResponse = waitForFailedRequest(page, '/bookings');
  await getButton(page, 'Confirm reservation').click();
  await lostResponse;

  await getButton(page, 'Confirm reservation').click();

  await expect(page.getByText('You have already signed up')).toBeVisible();
  await expect(getHeading(page, 'Your next steps')).toBeVisible();
  expect(
    await sql('SELECT 1 FROM booking WHERE seminar_id = $1', [seminar.id]),
  ).toHaveLength(1);
});

test('a cancelled firm booking stays listed with its reason', async ({
  page,
  app,
  signInWithBooking,
}) => {
  const { seminar } = await signInWithBooking({ status: 'booked' });
  await app.openTab('MySeminars');

  await page.getByRole('button', { name: 'More options' }).click();
  await getButton(page, 'Cancel booking').click();
  await expect(page.getByText('Cancellation terms')).toBeVisible();
  await getButton(page, 'Cancel booking').click();

  await expect(getSeminarCard(page, seminar)).toContainText('Cancelled');
  await expect(page.getByText('You cancelled this booking.')).toBeVisible();
});
