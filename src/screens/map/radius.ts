export const radiusOptionsKm = [25, 50, 100, 200];

export const DEFAULT_RADIUS_KM = 100;

/** Rounds to whole kilometres, and never to 0, since both ends are only centroids. */
export function roundDistanceKm(distanceKm: number): number {
  return Math.max(Math.round(distanceKm), 1);
}
