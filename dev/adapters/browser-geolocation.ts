import type { Geolocation } from '../../src/platform/geolocation';

const TIMEOUT_MS = 10_000;

export const browserGeolocation: Geolocation = {
  getCurrentPosition: () =>
    new Promise(resolve => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude }),
        () => resolve(null),
        { timeout: TIMEOUT_MS },
      );
    }),
};
