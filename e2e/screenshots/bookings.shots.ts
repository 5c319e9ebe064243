import { LONG_TITLE } from '../support/bookings';
import { getButton, getHeading } from '../support/locators';
import { expect, test } from '../support/screenshot-fixtures';

test('My Seminars without bookings', async ({
  page,
  context,
  app,
  t,
  sql,
  createAccount,
  captureScreen,
}) => {
  await app.launch();
  await app.openTab('MySeminars');
  await captureScreen('signed-out');

  const account = await createAccount();
  await sql('UPDATE user_account SET email_verified_at = NULL WHERE id = $1', [
    account.id,
  ]);
  await page.route('**/bookings/mine', () => {});
  await app.signIn(account);
  await app.launch();
  await app.openTab('MySeminars');
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await captureScreen('loading');

  await page.route('**/bookings/mine', route =>
    route.fulfill({ status: 503, json: { code: 'service_unavailable' } }),
  );
  await app.launch();
  await app.openTab('MySeminars');
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreen('error');

  await page.unrouteAll();
  await getButton(page, t('common.retry')).click();
  await expect(getHeading(page, t('bookings.empty.title'))).toBeVisible();
  await context.setOffline(true);
  await captureScreen('empty-offline-unverified');
});

test('My Seminars', async ({
  page,
  app,
  t,
  createAccount,
  createSeminar,
  createBooking,
  captureScreen,
}) => {
  const account = await createAccount();
  for (const [status, seminarFields] of [
    [
      'reserved',
      {
        title: 'Employment contracts, pay and working time',
        city: 'Hamburg',
        startsInDays: 15,
      },
    ],
    [
      'reserved',
      {
        title: 'Reading the annual accounts',
        format: 'online',
        startsInDays: 37,
      },
    ],
    ['waitlisted', { title: LONG_TITLE, capacity: 1, startsInDays: 43 }],
    [
      'pendingConfirmation',
      {
        title: 'Dismissals and the works council hearing',
        city: 'Munich',
        startsInDays: 30,
      },
    ],
    ['booked', { title: 'Labour law II', city: 'Munich', startsInDays: 57 }],
    ['cancelled', { title: 'Shift planning', startsInDays: 20 }],
    ['completed', { title: 'Works constitution law I', startsInDays: -20 }],
  ] as const) {
    const seminar = await createSeminar(seminarFields);
    if (status === 'waitlisted') {
      await createBooking({ account: await createAccount(), seminar });
    }
    await createBooking({
      account,
      seminar,
      status,
      needsHotel: 'city' in seminarFields,
    });
  }
  await app.signIn(account);
  await app.launch();
  await app.openTab('MySeminars');

  for (const segment of ['reserved', 'completed', 'booked'] as const) {
    await page
      .getByRole('radio', { name: t(`bookings.segments.${segment}`) })
      .click();
    await captureScreen(segment);
  }
  await page
    .getByRole('button', { name: t('bookings.options') })
    .last()
    .click();
  await captureScreen('options');
  await getButton(page, t('bookings.cancel.firm.action')).click();
  await expect(page.getByText(t('bookings.terms.title'))).toBeVisible();
  await captureScreen('cancel');
});

test('sheets', async ({
  page,
  app,
  t,
  createAccount,
  createSeminar,
  createBooking,
  captureScreen,
}) => {
  const account = await createAccount();
  const reservedSeminar = await createSeminar({ startsInDays: 200 });
  const onlineSeminar = await createSeminar({
    startsInDays: 200,
    format: 'online',
  });
  await createBooking({
    account,
    seminar: reservedSeminar,
    needsHotel: true,
    note: 'Step-free room, please',
  });
  await app.signIn(account);

  await app.openSeminar('BR-1042');
  await getButton(page, t('seminar.actions.book')).click();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen('sheet-book');
  await page
    .getByLabel(t('bookings.sheet.note'))
    .fill('Step-free room, please');
  // The height that a keyboard leaves.
  await captureScreen('sheet-keyboard', { height: 380 });
  await getButton(page, t('common.close')).click();
  await captureScreen('sheet-discard');

  await app.openSeminar('AZ-1801');
  await getButton(page, t('seminar.actions.joinWaitlist')).click();
  await captureScreen('sheet-waitlist');

  await app.openSeminar(onlineSeminar.code);
  await page.route('**/bookings', route =>
    route.fulfill({ status: 409, json: { code: 'reservation_limit_reached' } }),
  );
  await getButton(page, t('seminar.actions.reserve')).click();
  await getButton(page, t('bookings.sheet.reserve.submit')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('sheet-online-overlap-failed');

  await app.openSeminar(reservedSeminar.code);
  await page
    .getByRole('button', { name: t('bookings.details.answers.inPerson') })
    .click();
  await captureScreen('sheet-edit');
  await getButton(page, t('common.close')).click();
  await page
    .getByRole('button', { name: t('bookings.documents.details.title') })
    .click();
  await captureScreen('sheet-document-details');
});
