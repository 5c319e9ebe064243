export interface CalendarEvent {
  title: string;
  startAt: Date;
  endAt: Date;
  /** One line: the venue's address or the online link. */
  location: string;
  notes: string;
}

export type CalendarResult = 'saved' | 'cancelled' | 'denied';

export interface Calendar {
  /**
   * Opens the system's event editor, where the user chooses the calendar.
   * Requests the calendar permission itself where the system needs one.
   * Rejects when the editor cannot open, as on a phone without a calendar app.
   */
  addEvent(event: CalendarEvent): Promise<CalendarResult>;
}
