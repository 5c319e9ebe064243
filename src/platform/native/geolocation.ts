import SystemGeolocation from '@react-native-community/geolocation';

import type { Geolocation } from '../geolocation';

const TIMEOUT_MS = 10_000;
const MAXIMUM_AGE_MS = 5 * 60_000;

export function createGeolocation(): Geolocation {
  SystemGeolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });

  return {
    getCurrentPosition: () =>
      new Promise(resolve => {
        SystemGeolocation.getCurrentPosition(
          ({ coords }) =>
            resolve({ lat: coords.latitude, lng: coords.longitude }),
          () => resolve(null),
          {
            // High accuracy fails when only the approximate location is allowed.
            enableHighAccuracy: false,
            timeout: TIMEOUT_MS,
            maximumAge: MAXIMUM_AGE_MS,
          },
        );
      }),
  };
}
