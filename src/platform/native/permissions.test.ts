import '../../../test/native/mock-libraries';

import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  request,
  requestNotifications,
} from 'react-native-permissions';

import { nativePermissions } from './permissions';

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('reports the system status %s as %s', async (status, expected) => {
  jest.mocked(check).mockResolvedValueOnce(status);

  expect(await nativePermissions.check('camera')).toBe(expected);
});

test('reports a first refusal on Android, which can be asked again, as denied', async () => {
  jest.mocked(request).mockResolvedValueOnce('denied');

  expect(await nativePermissions.request('camera')).toBe('denied');
});

test.each([
  [
    'camera',
    { ios: 'ios.permission.CAMERA', android: 'android.permission.CAMERA' },
  ],
  [
    'location',
    {
      ios: 'ios.permission.LOCATION_WHEN_IN_USE',
      android: 'android.permission.ACCESS_COARSE_LOCATION',
    },
  ],
])("requests the platform's %s permission", async (name, expected) => {
  await nativePermissions.request(name);

  expect(request).toHaveBeenCalledWith(Platform.select(expected));
});

test('requests alerts and sounds for notifications', async () => {
  await nativePermissions.request('notifications');

  expect(requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});

test('reports notifications that are off in the system settings', async () => {
  jest.mocked(checkNotifications).mockResolvedValueOnce({ status: 'blocked' });

  expect(await nativePermissions.check('notifications')).toBe('denied');
});
