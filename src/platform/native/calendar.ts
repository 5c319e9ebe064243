import { Platform } from 'react-native';
import { presentEventCreatingDialog } from 'react-native-add-calendar-event';
import {
  type Permission,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';

import type { Calendar } from '../calendar';

function getRequiredPermissions(): Permission[] {
  if (Platform.OS === 'android') {
    // The library reads the calendar to find out whether the event was saved.
    return [
      PERMISSIONS.ANDROID.READ_CALENDAR,
      PERMISSIONS.ANDROID.WRITE_CALENDAR,
    ];
  }
  // From iOS 17 the editor runs outside the app and needs no access.
  return parseInt(String(Platform.Version), 10) >= 17
    ? []
    : [PERMISSIONS.IOS.CALENDARS_WRITE_ONLY];
}

export const nativeCalendar: Calendar = {
  async addEvent(event) {
    const statuses = await requestMultiple(getRequiredPermissions());
    if (Object.values(statuses).some(status => status !== 'granted')) {
      return 'denied';
    }
    const { action } = await presentEventCreatingDialog({
      title: event.title,
      // Android parses only this format: UTC with milliseconds.
      startDate: event.startAt.toISOString(),
      endDate: event.endAt.toISOString(),
      location: event.location,
      notes: event.notes,
    });
    return action === 'SAVED' ? 'saved' : 'cancelled';
  },
};
