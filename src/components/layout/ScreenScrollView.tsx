import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { screenMargin, spacing } from '../../themes/metrics';
import { FieldScrollView, type FieldScrollViewProps } from './FieldScrollView';

/** A screen's scrolling content, with the screen margin and a gap between the children. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: FieldScrollViewProps) {
  const { bottom } = useSafeAreaInsets();

  return (
    <FieldScrollView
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
