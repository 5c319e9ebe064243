import { isAnyOf } from '@reduxjs/toolkit';

import { accountApi } from '../../services/api/account-api';
import { bookingsApi } from '../../services/api/bookings-api';
import { UNTRACKED } from '../../services/api/request-options';
import { appStarted } from '../lifecycle-actions';
import { selectIsSignedIn, signedIn, signedOut } from '../slices/session-slice';
import {
  languageChosen,
  selectLanguage,
  selectLanguageSetting,
} from '../slices/settings-slice';
import type { AppStartListening, AppThunk } from '../types';

const { getProfile, updateProfile } = accountApi.endpoints;

/** The account's language is the language of its mail. */
function sendLanguage(): AppThunk {
  return (dispatch, getState, { services }) => {
    const language = selectLanguage(getState(), services.locale);
    const profile = getProfile.select()(getState()).data;
    if (profile && profile.language !== language) {
      dispatch(updateProfile.initiate({ language }, UNTRACKED));
    }
  };
}

export function registerAccountListeners(
  startListening: AppStartListening,
): void {
  // The subscriptions keep both queries current, whichever screen is open.
  startListening({
    matcher: isAnyOf(appStarted, signedIn),
    async effect(_action, { cancelActiveListeners, dispatch, getState, take }) {
      cancelActiveListeners();
      if (!selectIsSignedIn(getState())) {
        return;
      }
      const options = { forceRefetch: true };
      const subscriptions = [
        dispatch(getProfile.initiate(undefined, options)),
        dispatch(
          bookingsApi.endpoints.getMyBookings.initiate(undefined, options),
        ),
      ];
      try {
        await take(signedOut.match);
      } finally {
        subscriptions.forEach(subscription => subscription.unsubscribe());
      }
    },
  });

  startListening({
    matcher: isAnyOf(signedIn, signedOut),
    effect: (_action, { extra }) => extra.realtime.reauthenticate(),
  });

  startListening({
    actionCreator: signedOut,
    async effect(_action, { extra: { services } }) {
      await Promise.all([
        services.files.clear(),
        services.notifications.clear(),
      ]);
    },
  });

  startListening({
    matcher: updateProfile.matchFulfilled,
    effect({ payload: profile }, { dispatch }) {
      dispatch(
        accountApi.util.updateQueryData('getProfile', undefined, () => profile),
      );
    },
  });

  startListening({
    actionCreator: languageChosen,
    effect: (_action, { dispatch }) => dispatch(sendLanguage()),
  });

  // Delivers a choice that was made offline or before signing in.
  startListening({
    matcher: getProfile.matchFulfilled,
    effect(_action, { dispatch, getState }) {
      if (selectLanguageSetting(getState()) !== 'system') {
        dispatch(sendLanguage());
      }
    },
  });
}
