import { useTranslation } from 'react-i18next';

import { PullToRefresh } from '../../components/layout/PullToRefresh';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { TabHeader } from '../../components/layout/TabHeader';
import { EmptyWatchlist } from './EmptyWatchlist';
import { useWatchlist } from './useWatchlist';
import { WatchedSeminarList } from './WatchedSeminarList';

export function WatchlistScreen() {
  const { t } = useTranslation();
  const watchlist = useWatchlist();

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Watchlist')} />
      {watchlist.seminarCount > 0 ? (
        <WatchedSeminarList watchlist={watchlist} />
      ) : (
        <ScreenScrollView
          refreshControl={<PullToRefresh onRefresh={watchlist.refetch} />}
        >
          <EmptyWatchlist watchlist={watchlist} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
