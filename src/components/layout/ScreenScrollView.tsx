import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { screenMargin, spacing } from '../../themes/metrics';

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling content, with the screen margin and a gap between the children. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollViewProps) {
  const { bottom } = useSafeAreaInsets();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottom + spacing.xl },
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: screenMargin,
    paddingTop: spacing.xs,
  },
});
