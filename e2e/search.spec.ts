import { expect, test } from './support/fixtures';
import { getHeading } from './support/locators';
import { SearchDriver } from './support/search';

test('acceptance check 1: topic, two cities and three months list only matching seminars, by date', async ({
  page,
  app,
  sql,
  t,
}) => {
  const expectedRows = await sql(
    `SELECT title, city, to_char(start_at AT TIME ZONE 'Europe/Berlin', 'FMDDMon') AS start_date
     FROM seminar
     JOIN topic ON topic.id = topic_id
     JOIN hotel ON hotel.id = hotel_id
     JOIN venue ON venue.id = venue_id
     WHERE topic.name = 'Labour law' AND city IN ('Hamburg', 'Munich')
       AND state <> 'cancelled' AND start_at > now()
       AND (start_at AT TIME ZONE 'Europe/Berlin')::date
         <= (now() AT TIME ZONE 'Europe/Berlin' + interval '3 months')::date
     ORDER BY start_at, seminar.id`,
  );
  const search = new SearchDriver(page, t);
  await page.setViewportSize({ width: 390, height: 3000 });
  await app.launch();

  await search.selectTopic('Labour law');
  await search.selectCities(['Hamburg', 'Munich']);
  await search.selectNextMonths(3);

  await expect(
    page.getByText(`${expectedRows.length} seminars, by date`),
  ).toBeVisible();
  // FlashList reuses its rows, so the order on screen differs from the DOM's.
  const listCardTexts = () =>
    page
      .getByRole('button')
      .filter({ hasText: ' ·' })
      .evaluateAll(cards =>
        cards
          .sort(
            (first, second) =>
              first.getBoundingClientRect().y -
              second.getBoundingClientRect().y,
          )
          .map(card => card.textContent),
      );
  await expect
    .poll(listCardTexts)
    .toEqual(
      expectedRows.map(row =>
        expect.stringContaining(`${row.start_date}${row.title}${row.city} ·`),
      ),
    );
  expect(new Set(expectedRows.map(row => row.city)).size).toBe(2);
});

test('scrolling loads further pages, and pressing the tab returns to the filters', async ({
  page,
  app,
}) => {
  await app.launch();
  await expect(page.getByText(/seminars, by date/)).toBeVisible();
  const heading = getHeading(page, 'Find a seminar');
  const nextPage = page.waitForResponse(/\/seminars\?.*cursor=/);

  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 5000);

  expect((await nextPage).ok()).toBe(true);
  await expect(heading).not.toBeInViewport();
  await app.openTab('Search');
  await expect(heading).toBeInViewport();
});

test('a card shows a seat that is taken elsewhere without a reload', async ({
  page,
  app,
  t,
  createAccount,
  createSeminar,
  createBooking,
}) => {
  const seminar = await createSeminar({ capacity: 2 });
  await app.launch();
  await new SearchDriver(page, t).searchFor(seminar.code);
  await expect(page.getByText('Found by its code')).toBeVisible();
  await expect(page.getByText('Only 2 places left')).toBeVisible();

  await createBooking({ account: await createAccount(), seminar });

  await expect(page.getByText('Only 1 place left')).toBeVisible();
});

test('the search field keeps its focus while the results disappear and return', async ({
  page,
  app,
}) => {
  await app.launch();
  const field = page.getByRole('searchbox');

  await field.pressSequentially('dismissalx');
  await expect(page.getByText('No seminars match')).toBeVisible();
  await page.keyboard.press('Backspace');

  await expect(page.getByText(/^Dismissals and/).first()).toBeVisible();
  await expect(field).toBeFocused();
});
