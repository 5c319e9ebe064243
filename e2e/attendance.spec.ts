import { readFile } from 'node:fs/promises';

import { getButton } from './support/account';
import { getHeading } from './support/bookings';
import { expect, test } from './support/fixtures';

function toCalendarTime(time: Date) {
  return time.toISOString().replace(/[-:]|\.\d+/g, '');
}

test('check 8: unlocking the profile reveals the unlocked participants only', async ({
  page,
  app,
  sql,
  createAccount,
  createSeminar,
  createBooking,
}) => {
  const seminar = await createSeminar();
  const account = await createAccount();
  const unlockedAccount = await createAccount({ firstName: 'Ulla' });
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
  await expect(page.getByText('Lothar')).toBeHidden();
});

test('check 10: the calendar gets the times, and the maps app the address', async ({
  page,
  app,
  createAccount,
  createSeminar,
  createBooking,
}) => {
  const account = await createAccount();
  const seminar = await createSeminar({ city: 'Munich' });
  await createBooking({ account, seminar, status: 'booked' });
  const address = seminar.hotel.address.replaceAll('\n', ', ');
  await app.signIn(account);
  await app.openSeminar(seminar.code);

  const download = page.waitForEvent('download');
  await getButton(page, 'Add to calendar').click();
  const event = await readFile(await (await download).path(), 'utf8');
  await page.getByRole('link', { name: address }).click();

  expect(event).toContain(`DTSTART:${toCalendarTime(seminar.startAt)}`);
  expect(event).toContain(`DTEND:${toCalendarTime(seminar.endAt)}`);
  expect(event).toContain(seminar.code);
  await expect(
    page.getByRole('status', { name: 'Maps' }).getByRole('link'),
  ).toHaveText(address);
});

test('a booked online seminar opens its link', async ({
  page,
  app,
  createAccount,
  createSeminar,
  createBooking,
}) => {
  const account = await createAccount();
  const seminar = await createSeminar({ format: 'online' });
  await createBooking({ account, seminar, status: 'booked' });
  await app.signIn(account);
  await app.openSeminar(seminar.code);

  await getButton(page, 'Join online').click();

  await expect(
    page.getByRole('status', { name: 'Browser' }).getByRole('link'),
  ).toHaveAttribute('href', seminar.onlineLink);
});
