import type { Locator } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getHeading, getSeminarCard } from './support/locators';
import { SearchDriver } from './support/search';

const WATCHED_IDS_QUERY =
  'SELECT seminar_id AS id FROM watch_item WHERE user_id = $1';

async function swipeLeft(card: Locator, distance: number) {
  const { mouse } = card.page();
  await card.hover();
  const { x, y, width, height } = (await card.boundingBox())!;
  const start = { x: x + width - 60, y: y + height / 2 };
  await mouse.move(start.x, start.y);
  await mouse.down();
  await mouse.move(start.x - distance, start.y, { steps: 12 });
  await mouse.up();
}

test('acceptance check 5: signing in merges two local seminars with an account that has one of them', async ({
  page,
  app,
  sql,
  t,
  createAccount,
  createSeminar,
}) => {
  const account = await createAccount();
  const sharedSeminar = await createSeminar({ title: 'Shift planning' });
  const localSeminar = await createSeminar({ title: 'Bonus schemes' });
  await sql('INSERT INTO watch_item (user_id, seminar_id) VALUES ($1, $2)', [
    account.id,
    sharedSeminar.id,
  ]);
  const search = new SearchDriver(page, t);
  await app.launch();
  await search.watchSeminar(sharedSeminar.code);
  await search.watchSeminar(localSeminar.code);
  await app.openTab('Watchlist');

  await page.getByRole('button', { name: 'Sign in' }).click();
  await app.submitSignInForm(account);

  await expect.poll(() => sql(WATCHED_IDS_QUERY, [account.id])).toHaveLength(2);
  await expect(
    page.getByRole('button', { name: 'Remove from watchlist' }),
  ).toHaveCount(2);
  await expect(getSeminarCard(page, sharedSeminar)).toBeVisible();
  await expect(getSeminarCard(page, localSeminar)).toBeVisible();
});

test('a swipe removes a seminar, and Undo restores it', async ({
  page,
  app,
  t,
  createSeminar,
}) => {
  const seminar = await createSeminar({ title: 'Night work' });
  const search = new SearchDriver(page, t);
  await app.launch();
  await search.watchSeminar('BR-1042');
  await search.watchSeminar(seminar.code);
  await app.openTab('Watchlist');
  const card = getSeminarCard(page, seminar);

  await swipeLeft(card, 200);
  await expect(card).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(card).toBeInViewport({ ratio: 1 });
});

test('a short swipe keeps the seminar, and its card still opens', async ({
  page,
  app,
  t,
}) => {
  await app.launch();
  await new SearchDriver(page, t).watchSeminar('BR-1042');
  await app.openTab('Watchlist');
  const card = page.getByRole('button').filter({ hasText: 'Hamburg ·' });

  await swipeLeft(card, 30);

  // The card ignores presses until it has moved back.
  await expect(async () => {
    await card.click();
    await expect(getHeading(page, 'BR-1042')).toBeVisible({
      timeout: 3000,
    });
  }).toPass();
  await expect(
    page.getByRole('button', { name: 'Remove from watchlist' }),
  ).toBeVisible();
});

test('a seminar that is watched offline reaches the account once the connection returns', async ({
  page,
  context,
  app,
  sql,
  createAccount,
}) => {
  const account = await createAccount();
  await app.signIn(account);
  await app.openTab('Search');
  const bookmark = page.getByRole('button', { name: 'Add to watchlist' });
  await expect(bookmark.first()).toBeVisible();
  await context.setOffline(true);
  await bookmark.first().click();
  expect(await sql(WATCHED_IDS_QUERY, [account.id])).toHaveLength(0);

  await context.setOffline(false);

  await expect.poll(() => sql(WATCHED_IDS_QUERY, [account.id])).toHaveLength(1);
});
