import { expect, test } from './support/fixtures';

test('acceptance check 4: a postcode and a radius list the venues inside it by distance', async ({
  page,
  app,
}) => {
  await app.setPermission('location', 'denied');
  await app.launch();
  await app.openTab('Map');

  await page.getByRole('searchbox', { name: 'Postal code' }).fill('50667');
  await page.getByRole('radio', { name: '50 km' }).click();

  // GeographicLib gives 0.3, 13.3, 24.6 and 34.5 km. Aachen, at 64.2 km, is outside.
  await expect(
    page.getByRole('group', { name: 'Locations' }).getByRole('button'),
  ).toHaveText([
    /^Cologne.*\D1 km$/,
    /^Bergisch Gladbach.*\D13 km$/,
    /^Bonn.*\D25 km$/,
    /^Düsseldorf.*\D3[45] km$/,
  ]);
  await expect(page.getByTestId('map-pin')).toHaveCount(4);
});

test('a pin opens Search with the seminars that it counts', async ({
  page,
  app,
}) => {
  await app.launch();
  await app.openTab('Map');
  const pin = page.getByRole('button', { name: /^Hamburg, / });
  const seminarCount = await pin.innerText();

  await pin.click();

  await expect(
    page.getByText(`${seminarCount} seminars, by date`),
  ).toBeVisible();
});
