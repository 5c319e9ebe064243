import type { Page } from '@playwright/test';

import { downloadFile } from './support/downloads';
import { expect, test } from './support/fixtures';
import { getButton, getFirstPdfPage, getHeading } from './support/locators';

const REASON = 'Neu gewählt, bisher ohne Schulung';

async function shareOpenDocument(page: Page) {
  return (await downloadFile(getButton(page, 'Share or print'))).name;
}

test('a works council member completes the resolution, shares it and books', async ({
  page,
  app,
  signInWithBooking,
}) => {
  const { seminar } = await signInWithBooking({
    account: { lastName: 'Şahin-Łukasiewicz' },
  });
  // The meeting must precede the seminar.
  const meetingYear = seminar.startAt.getFullYear() - 1;
  await app.openSeminar(seminar.code);

  await page.getByRole('button', { name: 'Details for the documents' }).click();
  await page.getByRole('button', { name: 'Meeting date' }).click();
  await page.getByLabel('Meeting date').fill(`${meetingYear}-03-02`);
  await page.getByLabel('Why the seminar is necessary').fill(REASON);
  await getButton(page, 'Save').click();
  await page.getByRole('button', { name: 'prepared resolution' }).click();

  await expect(getFirstPdfPage(page)).toContainText('Şahin-Łukasiewicz');
  await expect(getFirstPdfPage(page)).toContainText(`02.03.${meetingYear}`);
  await expect(getFirstPdfPage(page)).toContainText(REASON);
  expect(await shareOpenDocument(page)).toBe(`Beschluss ${seminar.code}.pdf`);

  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: 'Book now' }).click();

  await expect(page.getByText('Firm booking sent')).toBeVisible();
});

test('a disability representative needs only the employer notice', async ({
  page,
  app,
  signInWithBooking,
}) => {
  const { seminar } = await signInWithBooking({
    account: { role: 'disabilityRep' },
  });
  await app.openSeminar(seminar.code);
  await expect(getHeading(page, 'Your next steps')).toBeVisible();
  await expect(page.getByText('Committee resolution')).toBeHidden();

  await page.getByRole('button', { name: 'prepared notice' }).click();

  await expect(getFirstPdfPage(page)).toContainText('SGB IX');
  expect(await shareOpenDocument(page)).toBe(
    `Schreiben an den Arbeitgeber ${seminar.code}.pdf`,
  );
});

test('a ticked step is stored with the account', async ({
  page,
  app,
  sql,
  signInWithBooking,
}) => {
  const { seminar, booking } = await signInWithBooking();
  const step = page.getByRole('checkbox', { name: 'Committee resolution' });
  await app.openSeminar(seminar.code);

  await step.click();

  await expect
    .poll(() =>
      sql('SELECT completed_steps FROM booking WHERE id = $1', [booking.id]),
    )
    .toEqual([{ completed_steps: ['resolution'] }]);
  await expect(step).toBeChecked();
});

test('a completed booking opens its certificate', async ({
  page,
  app,
  signInWithBooking,
}) => {
  const { seminar } = await signInWithBooking({
    status: 'completed',
    seminar: { startsInDays: -10 },
  });
  await app.openTab('MySeminars');

  await getButton(page, 'Certificate').click();

  await expect(getFirstPdfPage(page)).toContainText('Miriam Albrecht');
  await expect(getFirstPdfPage(page)).toContainText(seminar.title);
});
