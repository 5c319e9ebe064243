import type { Page } from '@playwright/test';

import { setBookingStatus } from './support/bookings';
import { apiUrl } from './support/environment';
import { expect, test } from './support/fixtures';
import { getButton, getOfflineNotice } from './support/locators';
import { dropNextResponse, waitForFailedRequest } from './support/network';

const CACHE_KEY = 'storage.cache';

function waitUntilStored(page: Page, text: string) {
  return page.waitForFunction(
    ([key, expectedText]) => localStorage.getItem(key)?.includes(expectedText),
    [CACHE_KEY, text],
  );
}

/** Refuses HTTP and the socket while the preview itself still loads. Returns a function that lets HTTP through again. */
async function stopServer(page: Page) {
  await page.route(`${apiUrl}/**`, route => route.abort('connectionrefused'));
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  return () => page.unroute(`${apiUrl}/**`);
}

test('after a restart without the server, results, bookings and the booked seminar are readable', async ({
  page,
  app,
  signInWithBooking,
}) => {
  const { seminar } = await signInWithBooking({
    seminar: {
      title: 'Reading offline',
      contentText: 'Stored for the train.',
    },
  });
  await waitUntilStored(page, seminar.contentText);

  await stopServer(page);
  await app.launch();

  await expect(getOfflineNotice(page)).toBeVisible();
  await expect(page.getByText(/places (free|left)/).first()).toBeVisible();
  await app.openTab('MySeminars');
  await expect(page.getByText(/^Updated \d\d:\d\d$/).last()).toBeVisible();
  await page.getByRole('button', { name: seminar.title }).click();
  await expect(page.getByText(seminar.contentText)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Book now' })).toBeDisabled();
});

test('a dead server disables Reserve, and its return shows the current state', async ({
  page,
  app,
  sql,
  createSeminar,
}) => {
  const seminar = await createSeminar({ contentText: 'Before the outage.' });
  await app.openSeminar(seminar.code);
  await waitUntilStored(page, seminar.contentText);
  const startServer = await stopServer(page);
  await app.openSeminar(seminar.code);
  await expect(getButton(page, 'Reserve')).toBeDisabled();
  await sql(
    "UPDATE seminar SET content_text = 'After the outage.' WHERE id = $1",
    [seminar.id],
  );

  await startServer();

  await expect(page.getByText('After the outage.')).toBeVisible();
  await expect(getButton(page, 'Reserve')).toBeEnabled();
});

test('a timeout counts as offline', async ({ page, app, createSeminar }) => {
  const seminar = await createSeminar();
  await app.openSeminar(seminar.code);
  await waitUntilStored(page, seminar.id);

  await page.route(`${apiUrl}/**`, () => {});
  await app.openSeminar(seminar.code);

  await expect(getOfflineNotice(page)).toBeVisible({ timeout: 30_000 });
  await expect(getButton(page, 'Reserve')).toBeDisabled();
});

test('a confirmation during airplane mode shows once the network is back', async ({
  page,
  context,
  app,
  sql,
  signInWithBooking,
}) => {
  const { booking } = await signInWithBooking({
    status: 'pendingConfirmation',
  });
  await app.openTab('MySeminars');
  await expect(page.getByText('Pending confirmation')).toBeVisible();
  await context.setOffline(true);
  await expect(getOfflineNotice(page)).toBeVisible();
  await setBookingStatus(sql, booking, 'booked');

  await context.setOffline(false);

  await expect(page.getByText('Booked', { exact: true })).toBeVisible();
  await expect(getOfflineNotice(page)).toBeHidden();
});

test('a corrupt cache is discarded, and the watchlist stays', async ({
  page,
  app,
  t,
  createSeminar,
}) => {
  const seminar = await createSeminar({ title: 'Kept on the watchlist' });
  await app.openSeminar(seminar.code);
  await page
    .getByRole('button', {
      name: t('watchlist.addSeminar', { title: seminar.title }),
    })
    .click();
  await page.waitForFunction(
    id => localStorage.getItem('storage.persist:userData')?.includes(id),
    seminar.id,
  );

  await page.addInitScript(
    key => localStorage.setItem(key, '{"version":1,"queryCa'),
    CACHE_KEY,
  );
  await stopServer(page);
  await app.launch();
  await app.openTab('Watchlist');

  await expect(page.getByText(seminar.title)).toBeVisible();
});

test('a lost response to a token refresh does not sign the user out', async ({
  page,
  app,
  t,
  createAccount,
}) => {
  await app.signIn(await createAccount());
  await dropNextResponse(page, '/auth/refresh');
  const lostRefresh = waitForFailedRequest(page, '/auth/refresh');
  const refreshedProfile = lostRefresh.then(() =>
    page.waitForResponse(`${apiUrl}/me`),
  );

  // Makes the access token look expired.
  await page.clock.setSystemTime(Date.now() + 15 * 60_000);
  await app.launch();

  expect((await refreshedProfile).status()).toBe(200);
  await app.openTab('More');
  await expect(getButton(page, t('settings.signOut.action'))).toBeVisible();
});
