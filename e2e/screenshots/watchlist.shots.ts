import { randomUUID } from 'node:crypto';

import { apiUrl } from '../support/environment';
import { expect, test } from '../support/screenshot-fixtures';
import { SearchDriver } from '../support/search';

test('signed out', async ({ page, context, app, t, captureScreen }) => {
  const search = new SearchDriver(page, t);
  await app.launch();
  await app.openTab('Watchlist');
  await expect(page.getByText(t('watchlist.empty.title'))).toBeVisible();
  await captureScreen('empty');

  await app.openTab('Search');
  for (const code of ['BR-1042', 'IT-1601', 'BR-1038', 'BR-1051']) {
    await search.watchSeminar(code);
  }
  await app.openTab('Watchlist');

  await captureScreen('list');

  await context.setOffline(true);
  await page
    .getByRole('button', { name: t('watchlist.removeSeminar', { title: '' }) })
    .first()
    .click();
  await captureScreen('offline-undo', { showsToast: true });
});

test('full', async ({
  page,
  request,
  app,
  t,
  createAccount,
  captureScreen,
}) => {
  const { items } = await (await request.get(`${apiUrl}/seminars`)).json();
  const json = Array.from({ length: 500 }, (_, index) => ({
    seminar: { ...items[index % items.length], id: randomUUID() },
  }));
  await page.route('**/watchlist', route => route.fulfill({ json }));
  await app.signIn(await createAccount());
  await app.openTab('Watchlist');
  await expect(
    page.getByText(t('watchlist.full', { limit: 500 })),
  ).toBeVisible();
  await captureScreen('full');
});

test('loading', async ({ page, app, createAccount, captureScreen }) => {
  await page.route('**/watchlist', () => {});
  await app.signIn(await createAccount());
  await app.openTab('Watchlist');
  await captureScreen('loading');
});

test('error', async ({ page, app, t, createAccount, captureScreen }) => {
  await page.route(/\/watchlist(\/merge)?$/, route =>
    route.fulfill({ status: 503, json: { code: 'service_unavailable' } }),
  );
  await app.signIn(await createAccount());
  await app.openTab('Watchlist');
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('error');

  await app.openTab('Search');
  await new SearchDriver(page, t).watchSeminar('BR-1042');
  await app.openTab('Watchlist');
  await expect(page.getByText(t('watchlist.syncFailed'))).toBeVisible();
  await captureScreen('sync-failed');
});
