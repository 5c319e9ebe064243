import { apiUrl } from '../support/environment';
import { expect, test } from '../support/screenshot-fixtures';

async function openNotifications({ app, page, t }) {
  await app.openTab('More');
  await page.getByRole('button', { name: t('notifications.title') }).click();
}

test('signed out', async ({ app, page, t, captureScreen }) => {
  await app.launch();
  await openNotifications({ app, page, t });
  await expect(
    page.getByText(t('notifications.signedOut.title')),
  ).toBeVisible();
  await captureScreen('signed-out');
});

test('loading and error', async ({
  app,
  page,
  t,
  captureScreen,
  createAccount,
}) => {
  const pendingRoutes = [];
  await page.route(`${apiUrl}/notifications`, route =>
    pendingRoutes.push(route),
  );
  await app.signIn(await createAccount());
  await openNotifications({ app, page, t });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('loading');

  const failure = { status: 429, json: { code: 'rate_limited', message: '' } };
  await page.route(`${apiUrl}/notifications`, route => route.fulfill(failure));
  await Promise.allSettled(pendingRoutes.map(route => route.fulfill(failure)));
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('error');
});

test('list and settings', async ({
  app,
  page,
  t,
  sql,
  captureScreen,
  createAccount,
  createSeminar,
  createBooking,
}) => {
  const account = await createAccount();
  await app.signIn(account);
  await openNotifications({ app, page, t });
  await expect(page.getByText(t('notifications.empty.title'))).toBeVisible();
  await captureScreen('empty');

  const seminar = await createSeminar();
  const booking = await createBooking({ account, seminar });
  await sql("UPDATE booking SET status = 'booked' WHERE id = $1", [booking.id]);
  await sql(
    "UPDATE seminar SET start_at = start_at + '7 days', end_at = end_at + '7 days' WHERE id = $1",
    [seminar.id],
  );
  const cancelledSeminar = await createSeminar({
    title: 'Reading the annual accounts',
  });
  await createBooking({ account, seminar: cancelledSeminar });
  await sql("UPDATE seminar SET state = 'cancelled' WHERE id = $1", [
    cancelledSeminar.id,
  ]);
  await expect(
    page.getByText(t('notifications.titles.bookingCancelled')),
  ).toBeVisible();
  await captureScreen('list');

  await page
    .getByRole('button', { name: t('notifications.settings.title') })
    .click();
  await page
    .getByRole('switch', { name: t('notifications.channels.weather') })
    .click();
  await captureScreen('settings-not-permitted');

  await page
    .getByRole('button', { name: t('notifications.settings.allow') })
    .click();
  await expect(
    page.getByText(t('notifications.settings.notPermitted')),
  ).toBeHidden();
  await captureScreen('settings');

  await page.context().setOffline(true);
  await expect(page.getByText(t('errors.offline')).last()).toBeVisible();
  await captureScreen('settings-offline');
});
