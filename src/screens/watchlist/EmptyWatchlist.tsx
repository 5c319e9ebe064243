import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';

import { SeminarListSkeleton } from '../../components/cards/SeminarListSkeleton';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { QueryPlaceholder } from '../../components/states/QueryPlaceholder';
import { useIsSignedIn } from '../../hooks/useIsSignedIn';
import type { Watchlist } from './useWatchlist';

/** An account's list counts as empty only after the server has said so. */
export function EmptyWatchlist({ watchlist }: { watchlist: Watchlist }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();

  if (isSignedIn && watchlist.syncedAt === null) {
    return (
      <QueryPlaceholder
        query={watchlist}
        skeleton={<SeminarListSkeleton cardCount={3} />}
      />
    );
  }

  return (
    <>
      <OfflineBanner />
      <EmptyState
        icon={Bookmark}
        title={t('watchlist.empty.title')}
        message={t('watchlist.empty.message')}
        action={{
          label: t('seminar.findSeminar'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Search' }),
        }}
      />
    </>
  );
}
