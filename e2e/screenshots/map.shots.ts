import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { expect, test } from '../support/screenshot-fixtures';

async function enterPostcode(page: Page, t: TFunction, postcode: string) {
  const field = page.getByRole('searchbox', { name: t('map.postcode') });
  await field.focus();
  await field.fill(postcode);
}

function setPreviewSetting(page: Page, key: string, value: string) {
  return page.evaluate(entry => localStorage.setItem(...entry), [
    key,
    value,
  ] as const);
}

test('radius search', async ({ page, app, t, captureScreen }) => {
  await app.launch();
  await app.openTab('Map');
  await expect(page.getByText(t('map.noCenter'))).toBeVisible();
  await captureScreen('no-center');

  await enterPostcode(page, t, '50667');
  await expect(page.getByTestId('map-pin')).toHaveCount(6);
  await captureScreen('results');

  await enterPostcode(page, t, '60312');
  await expect(
    page.getByText(t('map.approximate', { placeName: 'Frankfurt am Main' })),
  ).toBeVisible();
  await captureScreen('approximate');

  await enterPostcode(page, t, '34117');
  await expect(
    page.getByText(t('map.emptyRadius.title', { radiusKm: 100 })),
  ).toBeVisible();
  await captureScreen('empty-radius');

  await enterPostcode(page, t, '00000');
  await expect(page.getByText(t('map.problems.unknownPostcode'))).toBeVisible();
  await captureScreen('unknown-postcode');
});

test('position', async ({ page, context, app, t, captureScreen }) => {
  await app.launch();
  await app.openTab('Map');
  const locateButton = page.getByLabel(t('map.usePosition'));

  // The browser has no position until the context grants one.
  await locateButton.click();
  await expect(
    page.getByText(t('map.problems.positionUnavailable')),
  ).toBeVisible();
  await captureScreen('position-unavailable');

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 51.45, longitude: 7.01 });
  await locateButton.click();
  await expect(page.getByText(t('map.noCenter'))).toBeHidden();
  await captureScreen('position');

  await setPreviewSetting(page, 'preview.permission.location', 'denied');
  await locateButton.click();
  await expect(
    page.getByText(t('map.problems.permissionDenied')),
  ).toBeVisible();
  await captureScreen('permission-denied');
});

test('failed tiles', async ({ page, context, app, t, captureScreen }) => {
  await app.launch();
  await setPreviewSetting(page, 'preview.mapTiles', 'failing');
  await app.openTab('Map');
  await enterPostcode(page, t, '50667');
  await expect(page.getByText(t('map.tilesFailed'))).toBeVisible();
  await captureScreen('tiles-failed');

  await context.setOffline(true);
  await expect(page.getByText(t('map.tilesFailed'))).toBeHidden();
  await captureScreen('offline');
});

test('no map keys', async ({ page, app, t, captureScreen }) => {
  await page.addInitScript(() =>
    localStorage.setItem('preview.map', 'unavailable'),
  );
  await app.launch();
  await app.openTab('Map');
  await expect(page.getByText(t('map.unavailable'))).toBeVisible();
  await captureScreen('unavailable');
});

test('loading', async ({ page, app, captureScreen }) => {
  await page.route('**/venues', () => {});
  await app.launch();
  await app.openTab('Map');
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await captureScreen('loading');
});

test('error', async ({ page, app, t, captureScreen }) => {
  await page.route('**/venues', route => route.abort());
  await app.launch();
  await app.openTab('Map');
  await expect(page.getByText(t('common.loadFailed')).last()).toBeVisible();
  await captureScreen('error');
});
