import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../../themes/theme';

interface PullToRefreshProps extends Omit<
  RefreshControlProps,
  'refreshing' | 'onRefresh'
> {
  onRefresh: () => PromiseLike<unknown>;
}

/**
 * A list's `refreshControl`. It spins only for a refresh that the user asked for, so that
 * background refetches do not move the list.
 */
export function PullToRefresh({
  onRefresh,
  ...controlProps
}: PullToRefreshProps) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      {...controlProps}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.success}
      colors={[colors.success]}
      progressBackgroundColor={colors.surface}
    />
  );
}
