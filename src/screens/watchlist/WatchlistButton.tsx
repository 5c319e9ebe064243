import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/buttons/IconButton';
import { useAppSelector } from '../../redux/hooks';
import { selectIsWatched } from '../../redux/slices/watchlist-slice';
import type { SeminarSummary } from '../../services/api/types';
import { useWatchlistActions } from './useWatchlistActions';

interface WatchlistButtonProps {
  seminar: SeminarSummary;
  /** `plain` is for a card, `muted` for a header. */
  variant: 'plain' | 'muted';
}

export function WatchlistButton({ seminar, variant }: WatchlistButtonProps) {
  const { t } = useTranslation();
  const isWatched = useAppSelector(state => selectIsWatched(state, seminar.id));
  const { addSeminar, removeSeminar } = useWatchlistActions(seminar);
  const idleColor = variant === 'plain' ? 'textSecondary' : 'text';

  return (
    <IconButton
      variant={variant}
      icon={Bookmark}
      iconColor={isWatched ? 'success' : idleColor}
      isFilled={isWatched}
      accessibilityLabel={t(
        isWatched ? 'watchlist.removeSeminar' : 'watchlist.addSeminar',
        { title: seminar.title },
      )}
      onPress={isWatched ? removeSeminar : addSeminar}
    />
  );
}
