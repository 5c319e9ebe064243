import { expect, test } from '../support/screenshot-fixtures';
import { SearchDriver } from '../support/search';

const unavailableResponse = {
  status: 503,
  json: { code: 'service_unavailable' },
};
const SEARCH_URL = /\/seminars(\?|$)/;
const ANY_CARD_TEXT = / ·\s\d/;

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

test('previous results', async ({ page, app, t, captureScreen }) => {
  await app.launch();
  await expect(page.getByText(ANY_CARD_TEXT).first()).toBeVisible();
  await page.route(SEARCH_URL, () => {});
  await page.getByRole('radio', { name: t('common.formats.online') }).click();
  await expect(page.getByText(t('search.searching'))).toBeVisible();
  await captureScreen('previous-results');
});

test('empty catalogue', async ({ page, app, t, captureScreen }) => {
  await page.route(SEARCH_URL, route =>
    route.fulfill({ json: { items: [], totalCount: 0, nextCursor: null } }),
  );
  await page.route('**/topics', route => route.fulfill(unavailableResponse));
  await app.launch();
  await expect(
    page.getByText(t('search.emptyCatalogue.message')),
  ).toBeVisible();
  await captureScreen('empty-catalogue');

  await new SearchDriver(page, t).openFilter('topic');
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('topic-sheet-error');
});

test('failures', async ({ page, app, t, captureScreen }) => {
  // One card per page keeps the end of the list in view.
  await page.route(SEARCH_URL, async route => {
    const json = await (await route.fetch()).json();
    await route.fulfill({ json: { ...json, items: json.items.slice(0, 1) } });
  });
  await page.route(/cursor=/, route => route.fulfill(unavailableResponse));
  await app.launch();
  await expect(
    page.getByText(t('errors.codes.service_unavailable')),
  ).toBeVisible();
  await captureScreen('next-page-error');

  await page.route(SEARCH_URL, route => route.fulfill(unavailableResponse));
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
