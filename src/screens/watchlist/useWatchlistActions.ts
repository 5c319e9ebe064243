import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/states/Toast';
import { useAppDispatch } from '../../redux/hooks';
import {
  selectWatchedSeminars,
  seminarUnwatched,
  seminarWatched,
} from '../../redux/slices/watchlist-slice';
import type { AppThunk } from '../../redux/types';
import type { SeminarSummary } from '../../services/api/types';
import { MAX_WATCHLIST_SIZE } from '../../services/watchlist/watchlist-rules';

/** Returns false, and changes nothing, when the watchlist is full. */
function watchWithinLimit(seminar: SeminarSummary): AppThunk<boolean> {
  return (dispatch, getState) => {
    if (selectWatchedSeminars(getState()).length >= MAX_WATCHLIST_SIZE) {
      return false;
    }
    dispatch(seminarWatched(seminar));
    return true;
  };
}

/** Adds or removes `seminar` at once, and confirms it in a toast. */
export function useWatchlistActions(seminar: SeminarSummary) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  function addSeminar() {
    const isAdded = dispatch(watchWithinLimit(seminar));
    showToast({
      message: isAdded
        ? t('watchlist.added')
        : t('watchlist.full', { limit: MAX_WATCHLIST_SIZE }),
    });
  }

  function removeSeminar() {
    dispatch(seminarUnwatched(seminar.id));
    showToast({
      message: t('watchlist.removed'),
      action: {
        label: t('watchlist.undo'),
        onPress: () => dispatch(seminarWatched(seminar)),
      },
    });
  }

  return { addSeminar, removeSeminar };
}
