import { readFile } from 'node:fs/promises';
import path from 'node:path';

import demoAccounts from '../dev/demo-accounts.json';
import { test } from './support/empty-server';
import { expect } from './support/fixtures';
import { getButton, getHeading, getSeminarCard } from './support/locators';
import { openScanner, scanImage } from './support/scanner';

const SEMINAR = {
  code: 'BR-3501',
  title: 'Betriebsverfassungsrecht I: Einführung und Überblick',
};

test('from an empty database: import, scan the printed code, book, and confirm by command', async ({
  page,
  app,
  request,
  emptyServer: { url, runCommand },
}, testInfo) => {
  test.slow();
  const samplePath = path.resolve('docs/examples/seminars.csv');
  const qrDirectory = testInfo.outputPath('qr-codes');
  expect(await runCommand('seminars', 'import', samplePath)).toContain(
    '7 new, 0 changed, 0 unchanged',
  );
  await runCommand('seminars', 'generate-qr-codes', '--output', qrDirectory);

  const account = { ...demoAccounts[0], termsAccepted: true };
  await expect(
    await request.post(`${url}/auth/register`, { data: account }),
  ).toBeOK();
  await app.signIn(account);
  await app.openTab('Search');
  await openScanner(page);
  await scanImage(page, await readFile(`${qrDirectory}/${SEMINAR.code}.png`));
  await expect(getHeading(page, SEMINAR.code)).toBeVisible();
  await getButton(page, 'Book').click();
  await getButton(page, 'Confirm booking').click();
  const card = getSeminarCard(page, SEMINAR);
  await expect(card).toContainText('Pending confirmation');

  const list = await runCommand(
    'bookings',
    'list',
    '--status=pendingConfirmation',
  );
  const [bookingId] = list.split('\n')[1].split(' ');
  await runCommand('bookings', 'confirm', bookingId);

  await expect(card).toContainText('Booked');
});
