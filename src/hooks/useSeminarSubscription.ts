import { useEffect } from 'react';

import { useAppDispatch } from '../redux/hooks';

/** Receives `seminar:updated` for `seminarIds` while mounted. The array need not be memoised. */
export function useSeminarSubscription(seminarIds: readonly string[]): void {
  const dispatch = useAppDispatch();
  const joinedIds = seminarIds.join();

  useEffect(() => {
    if (joinedIds) {
      return dispatch((_dispatch, _getState, { realtime }) =>
        realtime.subscribeToSeminars(joinedIds.split(',')),
      );
    }
  }, [dispatch, joinedIds]);
}
