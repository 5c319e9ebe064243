import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { screenMargin, sizes, spacing } from '../../themes/metrics';
import { Text } from '../text/Text';

interface TabHeaderProps {
  title: string;
  action?: ReactNode;
}

/** The large title of a tab's screen. */
export function TabHeader({ title, action }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="largeTitle"
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.control + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: screenMargin,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
