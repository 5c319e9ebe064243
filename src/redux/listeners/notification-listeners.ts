import { isAnyOf } from '@reduxjs/toolkit';

import type { PushGateway } from '../../platform/push-gateway';
import { accountApi } from '../../services/api/account-api';
import { bookingsApi, selectMyBookings } from '../../services/api/bookings-api';
import { UNTRACKED } from '../../services/api/request-options';
import { syncNotifications } from '../../services/notifications/notification-sync';
import {
  configureChannels,
  requestNotificationPermission,
  scheduleReminders,
  selectAreRemindersEnabled,
  showNotice,
} from '../../services/notifications/notification-thunks';
import { appStarted, resyncRequested } from '../lifecycle-actions';
import { selectHasRequestedPermission } from '../slices/notifications-slice';
import { selectIsSignedIn, signedIn } from '../slices/session-slice';
import { languageChosen } from '../slices/settings-slice';
import type { AppStartListening, AppThunk } from '../types';

// A resync follows each return from the system settings, where the permission may have changed.
const isRescheduleTrigger = isAnyOf(resyncRequested, languageChosen);

function sendPushToken(pushGateway: PushGateway): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const pushToken =
      selectIsSignedIn(getState()) && (await pushGateway.register());
    if (pushToken) {
      dispatch(
        accountApi.endpoints.updateProfile.initiate({ pushToken }, UNTRACKED),
      );
    }
  };
}

export function registerNotificationListeners(
  startListening: AppStartListening,
): void {
  startListening({
    actionCreator: appStarted,
    async effect(
      _action,
      { cancelActiveListeners, condition, dispatch, extra },
    ) {
      cancelActiveListeners();
      const pushGateway = extra.createPushGateway(dispatch, startListening);
      const subscriptions = [
        pushGateway.onMessage(notice => dispatch(showNotice(notice))),
        extra.services.backgroundFetch.subscribe(() =>
          dispatch(syncNotifications()),
        ),
      ];
      try {
        // Closing the store cancels the loop.
        do {
          dispatch(sendPushToken(pushGateway));
        } while (await condition(signedIn.match));
      } finally {
        subscriptions.forEach(unsubscribe => unsubscribe());
      }
    },
  });

  startListening({
    matcher: isAnyOf(appStarted, languageChosen),
    effect: (_action, { dispatch }) => dispatch(configureChannels()),
  });

  startListening({
    predicate: (action, state, previousState) =>
      isRescheduleTrigger(action) ||
      selectMyBookings(state) !== selectMyBookings(previousState) ||
      selectAreRemindersEnabled(state) !==
        selectAreRemindersEnabled(previousState),
    effect: (_action, { dispatch }) => dispatch(scheduleReminders()),
  });

  // After the first booking, the user can see what the permission is for.
  startListening({
    matcher: bookingsApi.endpoints.createBooking.matchFulfilled,
    async effect(_action, { dispatch, getState }) {
      if (!selectHasRequestedPermission(getState())) {
        await dispatch(requestNotificationPermission());
      }
    },
  });
}
