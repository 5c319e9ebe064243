import { useGetProfileQuery } from '../services/api/account-api';
import { useGetMyBookingsQuery } from '../services/api/bookings-api';
import { useIsSignedIn } from './useIsSignedIn';

// The store keeps both queries current, so mounting a screen sends no request. The hooks
// return `currentData`, because `data` would keep the last account's after signing out.
function useAccountQueryOptions() {
  return { skip: !useIsSignedIn(), refetchOnMountOrArgChange: false };
}

/** `profile` is undefined when signed out, and until the first response. */
export function useProfile() {
  const { currentData, error, isFetching, fulfilledTimeStamp, refetch } =
    useGetProfileQuery(undefined, useAccountQueryOptions());
  return {
    profile: currentData,
    error,
    isFetching,
    fulfilledTimeStamp,
    refetch,
  };
}

/** `bookings` is undefined when signed out, and until the first response. */
export function useMyBookings() {
  const { currentData, error, isFetching, fulfilledTimeStamp, refetch } =
    useGetMyBookingsQuery(undefined, useAccountQueryOptions());
  return {
    bookings: currentData,
    error,
    isFetching,
    fulfilledTimeStamp,
    refetch,
  };
}
