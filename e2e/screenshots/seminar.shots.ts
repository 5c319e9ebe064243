import { LONG_TITLE } from '../support/bookings';
import { getButton, getHeading } from '../support/locators';
import { expect, test } from '../support/screenshot-fixtures';

const FULL_PAGE = { height: 2300 };

test('signed out', async ({
  page,
  context,
  app,
  t,
  createSeminar,
  captureScreen,
}) => {
  async function openSeminar(code: string) {
    await app.openSeminar(code);
    await expect(getHeading(page, t('seminar.speakers'))).toBeVisible();
  }

  await openSeminar('BR-1042');
  await captureScreen('open');

  await getButton(page, t('seminar.share.action')).click();
  await captureScreen('share');
  await getButton(page, t('common.close')).click();

  await page.evaluate(() =>
    localStorage.setItem('preview.permission.calendar', 'denied'),
  );
  await getButton(page, t('seminar.calendar.add')).click();
  await captureScreen('calendar-denied', { showsToast: true });

  const onlineSeminar = await createSeminar({
    title: LONG_TITLE,
    format: 'online',
    capacity: 2,
  });
  for (const [stateName, code] of [
    ['online', onlineSeminar.code],
    ['full', 'AZ-1801'],
    ['cancelled-seminar', 'BR-1051'],
    ['past', 'BR-1038'],
  ]) {
    await openSeminar(code);
    await captureScreen(stateName);
  }

  await openSeminar((await createSeminar({ priceCents: null })).code);
  await context.setOffline(true);
  await expect(page.getByText(t('seminar.weather.unavailable'))).toBeVisible();
  await captureScreen('offline');

  await page
    .getByRole('button', { name: t('watchlist.addSeminar', { title: '' }) })
    .click();
  await captureScreen('offline-toast', { showsToast: true });
});

test('without data', async ({ page, app, t, captureScreen }) => {
  await app.openSeminar('XX-999');
  await expect(getHeading(page, t('seminar.notFound.title'))).toBeVisible();
  await captureScreen('not-found');

  await page.route('**/seminars/by-code/*', () => {});
  await app.openSeminar('BR-1038');
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureScreen('loading');

  await page.route('**/seminars/by-code/*', route => route.abort());
  await app.openSeminar('BR-1038');
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreen('error');
});

test('with a booking', async ({
  page,
  app,
  t,
  sql,
  createAccount,
  createSeminar,
  createBooking,
  captureScreen,
}) => {
  const account = await createAccount();
  const colleague = await createAccount({
    firstName: 'Deniz',
    lastName: 'Şahin-Łukasiewicz',
    role: 'disabilityRep',
  });
  await sql(
    'UPDATE user_account SET profile_unlocked = true WHERE id = ANY($1)',
    [[account.id, colleague.id]],
  );
  await app.signIn(account);

  for (const [stateName, status, seminarFields] of [
    ['reserved', 'reserved', {}],
    ['waitlisted', 'waitlisted', { capacity: 1 }],
    ['pending', 'pendingConfirmation', { title: LONG_TITLE }],
    ['booked-online', 'booked', { format: 'online' }],
    ['cancelled-booking', 'cancelled', {}],
    ['booked', 'booked', { city: 'Munich' }],
  ] as const) {
    const seminar = await createSeminar(seminarFields);
    await createBooking({ account: colleague, seminar, status: 'booked' });
    await createBooking({ account, seminar, status });
    await app.openSeminar(seminar.code);
    await expect(getHeading(page, t('seminar.speakers'))).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await captureScreen(stateName);
  }
  await captureScreen('booked-whole', FULL_PAGE);

  await app.openSeminar('BR-1042');
  await expect(page.getByText(t('seminar.weather.credit'))).toBeVisible();
  await captureScreen('open-whole', FULL_PAGE);
});
