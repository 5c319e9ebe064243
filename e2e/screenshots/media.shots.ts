import { publishDemoMedia } from '../support/bookings';
import { getButton } from '../support/locators';
import { expect, test } from '../support/screenshot-fixtures';

test('media', async ({
  page,
  context,
  app,
  t,
  sql,
  createAccount,
  createSeminar,
  createBooking,
  captureScreen,
}) => {
  const account = await createAccount();
  const seminar = await createSeminar({ startsInDays: -10 });
  await createBooking({ account, seminar, status: 'completed' });
  const firstPdfPage = page.getByRole('img', { name: 'PDF page 1' });
  const firstPhoto = getButton(page, t('media.photo', { number: 1, total: 3 }));
  const goBack = () => getButton(page, t('common.back')).click();
  await app.signIn(account);

  await app.openSeminar(seminar.code);
  await expect(page.getByText(t('media.empty'))).toBeVisible();
  await captureScreen('completed-without-media');

  await publishDemoMedia(sql, seminar);
  await app.openSeminar(seminar.code);
  await expect(firstPhoto).toBeVisible();
  await captureScreen('completed');

  await firstPhoto.click();
  await captureScreen('photo-viewer');
  await goBack();

  await page.getByRole('button', { name: /PDF$/ }).click();
  await expect(firstPdfPage).toBeVisible();
  await captureScreen('pdf-viewer-flipchart');
  await goBack();

  await context.setOffline(true);
  await getButton(page, t('bookings.documents.certificate')).click();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreen('pdf-viewer-offline');

  await context.setOffline(false);
  await expect(firstPdfPage).toBeVisible();
  await captureScreen('pdf-viewer-certificate');
});
