import { calculateDistanceKm, findWithinRadius } from './distance';

const cologne = { lat: 50.9375, lng: 6.9603 };
const bonn = { lat: 50.7374, lng: 7.0982 };
const duesseldorf = { lat: 51.2277, lng: 6.7735 };
const aachen = { lat: 50.7753, lng: 6.0839 };
const hamburg = { lat: 53.5511, lng: 9.9937 };
const munich = { lat: 48.1351, lng: 11.582 };

describe('calculateDistanceKm', () => {
  // Geodesics on the WGS 84 ellipsoid, from GeographicLib. A sphere is within 0.5 % of them.
  test.each([
    ['Cologne to Bonn', cologne, bonn, 24.29],
    ['Cologne to Aachen', cologne, aachen, 64.29],
    ['Hamburg to Munich', hamburg, munich, 612.76],
  ])('%s matches the geodesic', (_name, from, to, expectedKm) => {
    const relativeError = calculateDistanceKm(from, to) / expectedKm - 1;

    expect(Math.abs(relativeError)).toBeLessThan(0.005);
  });

  test('a point has no distance from itself', () => {
    expect(calculateDistanceKm(cologne, cologne)).toBe(0);
  });

  test('antipodal points are half a circumference apart', () => {
    const antipode = { lat: -cologne.lat, lng: cologne.lng - 180 };

    expect(calculateDistanceKm(cologne, antipode)).toBeCloseTo(20015, 0);
  });
});

describe('findWithinRadius', () => {
  test('returns only the locations inside the circle, nearest first', () => {
    const locations = [aachen, duesseldorf, hamburg, bonn];

    expect(
      findWithinRadius(locations, { center: cologne, radiusKm: 50 }),
    ).toMatchObject([bonn, duesseldorf]);
  });

  test('includes a location on the edge', () => {
    const radiusKm = calculateDistanceKm(cologne, bonn);

    expect(findWithinRadius([bonn], { center: cologne, radiusKm })).toEqual([
      { ...bonn, distanceKm: radiusKm },
    ]);
  });
});
