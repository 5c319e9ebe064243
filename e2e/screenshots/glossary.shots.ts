import { openGlossary } from '../support/glossary';
import { expect, test } from '../support/screenshot-fixtures';

test('glossary', async ({ page, context, app, t, captureScreen }) => {
  await app.launch();
  const searchField = await openGlossary(page, app, t);
  const getHeading = (name: string) =>
    page.getByRole('heading', { name, exact: true });
  await expect(getHeading('A')).toBeVisible();
  await captureScreen('list');

  await page.getByLabel(t('glossary.jumpTo', { letter: 'S' })).click();
  await expect(getHeading('S')).toBeInViewport();
  await captureScreen('jumped');

  await context.setOffline(true);
  await expect(page.getByText(t('errors.offline')).last()).toBeVisible();
  await captureScreen('offline');
  await context.setOffline(false);

  await searchField.fill('xylophone');
  await expect(page.getByText(t('glossary.empty.message'))).toBeVisible();
  await captureScreen('no-match');

  await searchField.fill('Mitbestimmung');
  const getRow = (name: RegExp) => page.getByRole('button', { name }).first();
  await expect(getRow(/Mitbestimmung/)).toBeVisible();
  await captureScreen('results');

  await getRow(/Mitbestimmung/).click();
  await expect(page.getByText(t('glossary.related'))).toBeVisible();
  await captureScreen('term');

  await page.getByRole('button', { name: t('common.back') }).click();
  await searchField.fill('Gesamtschwerbehindertenvertretung');
  await getRow(/Gesamtschwer/).click();
  await expect(page.getByText('§ 180 SGB IX').last()).toBeVisible();
  await captureScreen('term-long-name');
});
