import '../../../test/native/mock-libraries';

import { Platform } from 'react-native';
import { presentEventCreatingDialog } from 'react-native-add-calendar-event';
import { requestMultiple } from 'react-native-permissions';

import {
  describeOnAndroid,
  describeOnIos,
} from '../../../test/native/platform-tests';
import { nativeCalendar } from './calendar';

const event = {
  title: 'Labour law I',
  startAt: new Date('2027-03-22T09:00:00+01:00'),
  endAt: new Date('2027-03-30T09:00:00+02:00'),
  location: 'Hotel am Alsterkanal, Hamburg',
  notes: 'BR-1042',
};

test('opens the editor with UTC times that include milliseconds', async () => {
  const result = await nativeCalendar.addEvent(event);

  expect(result).toBe('saved');
  expect(presentEventCreatingDialog).toHaveBeenCalledWith({
    title: 'Labour law I',
    startDate: '2027-03-22T08:00:00.000Z',
    endDate: '2027-03-30T07:00:00.000Z',
    location: 'Hotel am Alsterkanal, Hamburg',
    notes: 'BR-1042',
  });
});

test('reports a closed editor as cancelled', async () => {
  jest
    .mocked(presentEventCreatingDialog)
    .mockResolvedValueOnce({ action: 'CANCELED' });

  expect(await nativeCalendar.addEvent(event)).toBe('cancelled');
});

test('rejects when the phone has no calendar app', async () => {
  jest
    .mocked(presentEventCreatingDialog)
    .mockRejectedValueOnce(new Error('No Activity found'));

  await expect(nativeCalendar.addEvent(event)).rejects.toThrow('No Activity');
});

test('opens no editor when a permission is refused', async () => {
  jest
    .mocked(requestMultiple)
    .mockResolvedValueOnce({ read: 'granted', write: 'blocked' });

  expect(await nativeCalendar.addEvent(event)).toBe('denied');
  expect(presentEventCreatingDialog).not.toHaveBeenCalled();
});

describeOnAndroid('on Android', () => {
  test('requests read and write access', async () => {
    await nativeCalendar.addEvent(event);

    expect(requestMultiple).toHaveBeenCalledWith([
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
    ]);
  });
});

describeOnIos('on iOS', () => {
  test.each([
    ['16.7', ['ios.permission.CALENDARS_WRITE_ONLY']],
    ['17.0', []],
  ])('version %s requests %j', async (version, expectedPermissions) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValueOnce(version);

    await nativeCalendar.addEvent(event);

    expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
  });
});
