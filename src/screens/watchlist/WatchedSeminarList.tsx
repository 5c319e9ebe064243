import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PullToRefresh } from '../../components/layout/PullToRefresh';
import { Banner } from '../../components/states/Banner';
import { Text } from '../../components/text/Text';
import { useIsSignedIn } from '../../hooks/useIsSignedIn';
import type { SeminarSummary } from '../../services/api/types';
import { screenMargin, spacing } from '../../themes/metrics';
import { SwipeableSeminarRow } from './SwipeableSeminarRow';
import type { Watchlist } from './useWatchlist';
import { WatchlistNotices } from './WatchlistNotices';

/** A string is the heading of the seminars that follow it. */
type ListItem = SeminarSummary | string;

function prependHeading(heading: string, seminars: SeminarSummary[]) {
  return seminars.length > 0 ? [heading, ...seminars] : [];
}

function renderItem({ item }: { item: ListItem }) {
  return typeof item === 'string' ? (
    <Text
      role="heading"
      variant="caption"
      color="textSecondary"
      style={styles.heading}
    >
      {item}
    </Text>
  ) : (
    // FlashList reuses the cell, which must not stay swiped open for the next seminar.
    <SwipeableSeminarRow key={item.id} seminar={item} />
  );
}

export function WatchedSeminarList({ watchlist }: { watchlist: Watchlist }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);
  const { current, inactive } = watchlist;

  return (
    <FlashList
      ref={listRef}
      data={[
        ...prependHeading(
          t('search.count', { count: current.length }),
          current,
        ),
        ...prependHeading(t('watchlist.inactive'), inactive),
      ]}
      keyExtractor={item => (typeof item === 'string' ? item : item.id)}
      getItemType={item => typeof item}
      renderItem={renderItem}
      ListHeaderComponent={<WatchlistNotices watchlist={watchlist} />}
      ListFooterComponent={
        isSignedIn ? null : (
          <Banner
            tone="neutral"
            icon={Smartphone}
            message={t('watchlist.signInHint')}
            action={{
              label: t('auth.signIn'),
              onPress: () => navigation.navigate('SignIn'),
            }}
            isInset
          />
        )
      }
      refreshControl={<PullToRefresh onRefresh={watchlist.refetch} />}
      // The default would leave a seminar that is added at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: screenMargin,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
