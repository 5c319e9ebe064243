import { expect, test } from './support/fixtures';
import { openGlossary } from './support/glossary';
import { getButton, getHeading, getOfflineNotice } from './support/locators';

test('acceptance check 11: offline, the glossary is searchable on its first opening and Reserve is disabled', async ({
  page,
  context,
  app,
  t,
  createSeminar,
}) => {
  const seminar = await createSeminar();
  await app.openSeminar(seminar.code);
  const reserveButton = getButton(page, 'Reserve');
  await expect(reserveButton).toBeEnabled();

  await context.setOffline(true);
  await expect(reserveButton).toBeDisabled();
  await expect(getOfflineNotice(page)).toBeVisible();

  await getButton(page, 'Back').click();
  const searchField = await openGlossary(page, app, t);
  await searchField.fill('co-determination');
  await page.getByRole('button', { name: /^Co-determination/ }).click();
  await expect(page.getByText(/strongest form of participation/)).toBeVisible();
});

test('a term that the back office adds reaches the app and stays offline', async ({
  page,
  context,
  app,
  t,
  sql,
}) => {
  await sql(
    "INSERT INTO glossary_term (term, definition, language) VALUES ('Job sharing', 'Two people share one job.', 'en')",
  );
  await app.launch();
  const searchField = await openGlossary(page, app, t);
  await searchField.fill('job sharing');
  const row = page.getByRole('button', { name: 'Job sharing' });
  await expect(row).toBeVisible();

  await context.setOffline(true);
  await row.click();

  await expect(page.getByText('Two people share one job.')).toBeVisible();
});

test('the jump index scrolls to its letter', async ({ page, app, t }) => {
  await app.launch();
  await openGlossary(page, app, t);

  await page.getByRole('button', { name: 'Jump to S' }).click();

  await expect(getHeading(page, 'S')).toBeInViewport();
});
