import { isAnyOf } from '@reduxjs/toolkit';

import type { PushGateway } from '../../platform/push-gateway';
import { resyncRequested } from '../../redux/lifecycle-actions';
import { signedIn } from '../../redux/slices/session-slice';
import type { AppDispatch, AppStartListening } from '../../redux/types';
import { notificationCreated } from '../realtime/realtime-actions';
import { fetchNewNotices } from './notification-thunks';

/**
 * The gateway without a push vendor. A socket event only triggers the fetch, so that the
 * server's cursor alone decides what is new, and each notice arrives once and in order.
 */
export function createServerPushGateway(
  dispatch: AppDispatch,
  startListening: AppStartListening,
): PushGateway {
  return {
    register: async () => null,
    onMessage(listener) {
      async function deliverNewNotices() {
        const notices = await dispatch(fetchNewNotices());
        notices.forEach(notice => listener(notice));
      }

      deliverNewNotices();
      return startListening({
        matcher: isAnyOf(signedIn, resyncRequested, notificationCreated),
        effect: deliverNewNotices,
      });
    },
  };
}
