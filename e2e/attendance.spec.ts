import { downloadFile } from './support/downloads';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, getSystemBanner } from './support/locators';

function toCalendarTime(time: Date) {
  return time.toISOString().replace(/[-:]|\.\d+/g, '');
}

test('acceptance check 8: unlocking the profile reveals the unlocked participants only', async ({
  page,
  app,
  sql,
  createAccount,
  createSeminar,
  createBooking,
}) => {
  const seminar = await createSeminar();
  const account = await createAccount();
  const unlockedAccount = await createAccount({
    firstName: 'Ulla',
    role: 'disabilityRep',
    employer: 'Nordhafen AG',
  });
  const lockedAccount = await createAccount({ firstName: 'Lothar' });
  await sql('UPDATE user_account SET profile_unlocked = true WHERE id = $1', [
    unlockedAccount.id,
  ]);
  for (const attendee of [account, unlockedAccount, lockedAccount]) {
    await createBooking({ account: attendee, seminar, status: 'booked' });
  }
  await app.signIn(account);
  await app.openSeminar(seminar.code);
  await expect(getHeading(page, 'Your next steps')).toBeVisible();
  await expect(getHeading(page, 'Participants')).toBeHidden();

  await page.getByRole('button', { name: 'See who else is coming' }).click();
  await page.getByRole('switch', { name: 'Unlock profile' }).click();
  await getButton(page, 'Back').click();

  await expect(getHeading(page, 'Participants')).toBeVisible();
  await expect(page.getByText('Ulla Albrecht')).toBeVisible();
  await expect(
    page.getByText('Disability representative · Nordhafen AG'),
  ).toBeVisible();
  await expect(page.getByText('Lothar')).toBeHidden();
});

test('acceptance check 10: the calendar gets the times, and the maps app the address', async ({
  page,
  app,
  signInWithBooking,
}) => {
  const { seminar } = await signInWithBooking({
    status: 'booked',
    seminar: { city: 'Munich' },
  });
  const address = seminar.hotel.address.replaceAll('\n', ', ');
  await app.openSeminar(seminar.code);

  const file = await downloadFile(getButton(page, 'Add to calendar'));
  await page.getByRole('link', { name: address }).click();

  // iCalendar folds long lines and escapes commas.
  const event = file.text.replace(/\r\n[ \t]|\\/g, '');
  expect(event).toContain(`SUMMARY:${seminar.title}`);
  expect(event).toContain(address);
  expect(event).toContain(`DTSTART:${toCalendarTime(seminar.startAt)}`);
  expect(event).toContain(`DTEND:${toCalendarTime(seminar.endAt)}`);
  expect(event).toContain(seminar.code);
  await expect(getSystemBanner(page, 'Maps').getByRole('link')).toHaveText(
    address,
  );
});

test('a booked online seminar opens its link', async ({
  page,
  app,
  signInWithBooking,
}) => {
  const { seminar } = await signInWithBooking({
    status: 'booked',
    seminar: { format: 'online' },
  });
  await app.openSeminar(seminar.code);

  await getButton(page, 'Join online').click();

  await expect(
    getSystemBanner(page, 'Browser').getByRole('link'),
  ).toHaveAttribute('href', seminar.onlineLink);
});
