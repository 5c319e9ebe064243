import { expect, test } from '../support/screenshot-fixtures';
import { SearchDriver } from '../support/search';

const SEARCH_URL = /\/seminars(\?|$)/;
const ANY_CARD_TEXT = / · \d/;

test('results and filters', async ({ page, app, t, captureScreen }) => {
  const search = new SearchDriver(page, t);
  await app.launch();
  await expect(page.getByText(ANY_CARD_TEXT).first()).toBeVisible();
  await captureScreen('all');

  await search.selectTopic('Labour law');
  await search.selectCities(['Hamburg', 'Munich']);
  await search.selectNextMonths(3);
  await captureScreen('filtered');

  await search.openFilter('topic');
  await captureScreen('topic-sheet');
  await search.closeFilter();

  await search.openFilter('locations');
  await captureScreen('locations-sheet');
  await page.getByLabel(t('search.locations.placeholder')).fill('Atlantis');
  await captureScreen('locations-sheet-no-match');
  await search.closeFilter();

  await search.openFilter('dates');
  await captureScreen('dates-sheet');
  await page.getByRole('button', { name: `${t('search.dates.to')}: ` }).click();
  await captureScreen('dates-sheet-picker');
  await search.closeFilter();

  await search.searchFor('Raumfahrt');
  await expect(page.getByText(t('search.noMatch.title'))).toBeVisible();
  await captureScreen('no-match');

  await search.searchFor('br 1038');
  await expect(page.getByText(t('common.availability.past'))).toBeVisible();
  await captureScreen('past-code');
});

test('loading', async ({ page, app, captureScreen }) => {
  await page.route(SEARCH_URL, () => {});
  await app.launch();
  await captureScreen('loading');
});

test('failures', async ({ page, app, t, captureScreen }) => {
  const failure = { status: 503, json: { code: 'service_unavailable' } };
  // One card per page keeps the end of the list in view.
  await page.route(SEARCH_URL, async route => {
    const json = await (await route.fetch()).json();
    await route.fulfill({ json: { ...json, items: json.items.slice(0, 1) } });
  });
  await page.route(/cursor=/, route => route.fulfill(failure));
  await app.launch();
  await expect(
    page.getByText(t('errors.codes.service_unavailable')),
  ).toBeVisible();
  await captureScreen('next-page-error');

  await page.route(SEARCH_URL, route => route.fulfill(failure));
  await page.getByRole('radio', { name: t('common.formats.online') }).click();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('error');
});

test('offline', async ({ page, context, app, t, captureScreen }) => {
  await app.launch();
  await expect(page.getByText(ANY_CARD_TEXT).first()).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText(t('errors.offline'))).toBeVisible();
  await captureScreen('offline');

  await page.getByRole('radio', { name: t('common.formats.online') }).click();
  await expect(page.getByText(t('search.offlineMessage'))).toBeVisible();
  await captureScreen('offline-new-search');
});
