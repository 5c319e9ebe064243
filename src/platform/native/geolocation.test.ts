import '../../../test/native/mock-libraries';

import SystemGeolocation from '@react-native-community/geolocation';

import { createGeolocation } from './geolocation';

const getSystemPosition = jest.mocked(SystemGeolocation.getCurrentPosition);

test('leaves the permission prompt to the app', () => {
  createGeolocation();

  expect(SystemGeolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
    }),
  );
});

test('returns the approximate position, with a short timeout', async () => {
  getSystemPosition.mockImplementationOnce(onSuccess =>
    onSuccess({ coords: { latitude: 50.94, longitude: 6.96 } }),
  );

  const position = await createGeolocation().getCurrentPosition();

  expect(position).toEqual({ lat: 50.94, lng: 6.96 });
  expect(getSystemPosition.mock.lastCall[2]).toMatchObject({
    enableHighAccuracy: false,
    timeout: 10_000,
  });
});

test.each([
  ['PERMISSION_DENIED', 1],
  ['POSITION_UNAVAILABLE', 2],
  ['TIMEOUT', 3],
])('returns null after %s', async (_name, code) => {
  getSystemPosition.mockImplementationOnce((_onSuccess, onError) =>
    onError({ code }),
  );

  expect(await createGeolocation().getCurrentPosition()).toBeNull();
});
