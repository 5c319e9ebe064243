import { useIsSignedIn } from '../../hooks/useIsSignedIn';
import {
  type Notice,
  useGetNoticesQuery,
} from '../../services/api/notifications-api';

/** `notices` is undefined when signed out, and until the first response. */
export function useNotices() {
  const { currentData, error, isFetching, fulfilledTimeStamp, refetch } =
    useGetNoticesQuery(undefined, { skip: !useIsSignedIn() });
  return {
    notices: currentData?.items,
    error,
    isFetching,
    fulfilledTimeStamp,
    refetch,
  };
}

export function isUnread(notice: Notice, readUntil: number): boolean {
  return Date.parse(notice.createdAt) > readUntil;
}
