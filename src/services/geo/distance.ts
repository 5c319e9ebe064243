import type { Coordinates } from '../../platform/geolocation';
import type { MapCircle } from '../../platform/map';

const MEAN_EARTH_RADIUS_KM = 6371.0088;

export type WithDistance<Location> = Location & { distanceKm: number };

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance, by the haversine formula. */
export function calculateDistanceKm(
  from: Coordinates,
  to: Coordinates,
): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  // Rounding can push the value above 1 for antipodal points.
  return (
    2 * MEAN_EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)))
  );
}

/** Returns the `locations` inside the circle or on its edge, nearest first. */
export function findWithinRadius<Location extends Coordinates>(
  locations: readonly Location[],
  { center, radiusKm }: MapCircle,
): WithDistance<Location>[] {
  return locations
    .map(location => ({
      ...location,
      distanceKm: calculateDistanceKm(center, location),
    }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm);
}
