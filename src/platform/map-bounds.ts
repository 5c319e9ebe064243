import type { Coordinates } from './geolocation';
import type { MapCircle } from './map';

const KILOMETRES_PER_DEGREE = 111.2;

export interface MapBounds {
  southWest: Coordinates;
  northEast: Coordinates;
}

const GERMANY: MapBounds = {
  southWest: { lat: 47.27, lng: 5.87 },
  northEast: { lat: 55.06, lng: 15.04 },
};

/** The area that a map frames: the circle, or Germany without one. */
export function getMapBounds(circle: MapCircle | null): MapBounds {
  if (circle === null) {
    return GERMANY;
  }
  const { lat, lng } = circle.center;
  const latitudeRadius = circle.radiusKm / KILOMETRES_PER_DEGREE;
  const longitudeRadius = latitudeRadius / Math.cos((lat * Math.PI) / 180);
  return {
    southWest: { lat: lat - latitudeRadius, lng: lng - longitudeRadius },
    northEast: { lat: lat + latitudeRadius, lng: lng + longitudeRadius },
  };
}
