import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useSeminarSubscription } from '../../hooks/useSeminarSubscription';
import { useAppSelector } from '../../redux/hooks';
import {
  selectWatchedSeminars,
  selectWatchlistSyncedAt,
} from '../../redux/slices/watchlist-slice';
import { partitionWatchlist } from '../../services/watchlist/watchlist-rules';
import { useSynchronizeWatchlistQuery } from '../../services/watchlist/watchlist-sync';

export type Watchlist = ReturnType<typeof useWatchlist>;

export function useWatchlist() {
  const seminars = useAppSelector(selectWatchedSeminars);
  const syncedAt = useAppSelector(selectWatchlistSyncedAt);
  const { error, isFetching, refetch } = useSynchronizeWatchlistQuery();
  const { current, inactive } = partitionWatchlist(seminars);

  useSeminarSubscription(current.map(seminar => seminar.id));
  // No event reports a change that was made on another phone.
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  return {
    current,
    inactive,
    seminarCount: seminars.length,
    syncedAt,
    error,
    isFetching,
    refetch,
  };
}
