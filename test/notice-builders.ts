import type { Notice } from '../src/services/api/notifications-api';
import { buildSeminar } from './builders';

export function buildNotice(overrides: Partial<Notice> = {}): Notice {
  return {
    id: 'notice-1',
    kind: 'bookingConfirmed',
    channel: 'booking',
    createdAt: new Date().toISOString(),
    seminar: buildSeminar(),
    cancellationReason: null,
    previousStartAt: null,
    weather: null,
    ...overrides,
  };
}

/** Serves `notices`, given oldest first, with the server's cursor rule. */
export function replyWithNotices(notices: Notice[]) {
  return {
    'GET /notifications': ({ params }: { params?: { after?: number } }) => ({
      items: notices.slice(params?.after).reverse(),
      cursor: notices.length,
    }),
  };
}
