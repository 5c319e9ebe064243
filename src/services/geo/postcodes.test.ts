import { calculateDistanceKm } from './distance';
import { findPostcodeLocation } from './postcodes';

test('50667 is within a kilometre of Cologne Cathedral', () => {
  const location = findPostcodeLocation('50667');

  expect(location).toMatchObject({ placeName: 'Köln', isApproximate: false });
  expect(
    calculateDistanceKm(location, { lat: 50.9413, lng: 6.9583 }),
  ).toBeLessThan(1);
});

test('a postcode with a leading zero is found', () => {
  expect(findPostcodeLocation('01067')).toMatchObject({
    placeName: 'Dresden',
    isApproximate: false,
  });
});

test.each([
  ['99090', 'Erfurt'],
  ['60312', 'Frankfurt am Main'],
  // Its three-digit area also holds Wesermarsch towns, 80 km away.
  ['26908', 'Walchum'],
])('the missing postcode %s is approximated by %s', (postcode, placeName) => {
  expect(findPostcodeLocation(postcode)).toMatchObject({
    placeName,
    isApproximate: true,
  });
});

test.each(['00000', '11111', '506', '506670', '506ab', ''])(
  '"%s" has no location',
  postcode => {
    expect(findPostcodeLocation(postcode)).toBeNull();
  },
);
