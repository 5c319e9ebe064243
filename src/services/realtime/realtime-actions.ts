import { createAction } from '@reduxjs/toolkit';

import type { Booking, SeminarSummary } from '../api/types';

export const bookingUpdated = createAction<Booking>('realtime/bookingUpdated');

export const seminarUpdated = createAction<SeminarSummary>(
  'realtime/seminarUpdated',
);

export const notificationCreated = createAction<{ id: string }>(
  'realtime/notificationCreated',
);

/** The connection broke, and neither side had closed it. */
export const socketDropped = createAction('realtime/socketDropped');
