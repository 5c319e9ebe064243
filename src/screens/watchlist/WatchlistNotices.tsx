import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/states/Banner';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { RefreshFailureBanner } from '../../components/states/RefreshFailureBanner';
import { MAX_WATCHLIST_SIZE } from '../../services/watchlist/watchlist-rules';
import type { Watchlist } from './useWatchlist';

export function WatchlistNotices({ watchlist }: { watchlist: Watchlist }) {
  const { t } = useTranslation();
  // Positive after merging two lists that together exceed the limit.
  const excessCount = watchlist.seminarCount - MAX_WATCHLIST_SIZE;

  return (
    <>
      <OfflineBanner updatedAt={watchlist.syncedAt ?? undefined} isInset />
      <RefreshFailureBanner
        query={watchlist}
        message={t('watchlist.syncFailed')}

        isInset
      />
      {excessCount >= 0 && (
        <Banner
          tone="info"
          icon={Info}
          message={t(
            excessCount > 0 ? 'watchlist.overLimit' : 'watchlist.full',
            { limit: MAX_WATCHLIST_SIZE, count: excessCount },
          )}
          isInset
        />
      )}
    </>
  );
}
