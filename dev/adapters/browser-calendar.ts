import { createEvent } from 'ics';

import type { Calendar } from '../../src/platform/calendar';
import { requestPermission } from './browser-permissions';
import { saveToDownloads } from './system-ui';

export const browserCalendar: Calendar = {
  async addEvent(event) {
    if (requestPermission('calendar') === 'denied') {
      return 'denied';
    }
    const { error, value } = createEvent({
      title: event.title,
      start: event.startAt.getTime(),
      end: event.endAt.getTime(),
      location: event.location,
      description: event.notes,
    });
    if (!value) {
      throw error;
    }
    const file = new Blob([value], { type: 'text/calendar' });
    saveToDownloads(URL.createObjectURL(file), 'seminar.ics');
    return 'saved';
  },
};
