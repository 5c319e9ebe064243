import { selectIsSignedIn } from '../../redux/slices/session-slice';
import type { AppThunk } from '../../redux/types';
import { accountApi } from '../api/account-api';
import { bookingsApi } from '../api/bookings-api';
import {
  fetchNewNotices,
  scheduleReminders,
  showNotice,
} from './notification-thunks';

/** The background fetch's work. The system suspends the app once it resolves. */
export function syncNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) {
      return;
    }
    const options = { forceRefetch: true, subscribe: false };
    const [notices] = await Promise.all([
      dispatch(fetchNewNotices()),
      dispatch(accountApi.endpoints.getProfile.initiate(undefined, options)),
      dispatch(
        bookingsApi.endpoints.getMyBookings.initiate(undefined, options),
      ),
    ]);
    await Promise.all(notices.map(notice => dispatch(showNotice(notice))));
    await dispatch(scheduleReminders());
  };
}
