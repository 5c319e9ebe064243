import { selectIsSignedIn } from '../../redux/slices/session-slice';
import type { AppThunk } from '../../redux/types';
import { accountApi } from '../api/account-api';
import { bookingsApi } from '../api/bookings-api';
import { FETCH_ONCE } from '../api/request-options';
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
    const [notices] = await Promise.all([
      dispatch(fetchNewNotices()),
      dispatch(accountApi.endpoints.getProfile.initiate(undefined, FETCH_ONCE)),
      dispatch(
        bookingsApi.endpoints.getMyBookings.initiate(undefined, FETCH_ONCE),
      ),
    ]);
    await Promise.all(notices.map(notice => dispatch(showNotice(notice))));
    await dispatch(scheduleReminders());
  };
}
