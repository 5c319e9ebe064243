import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, use, useCallback, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { screenMargin, spacing } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme';
import { ActionBarHeightContext } from '../states/Toast';

/** Holds a screen's main action below its scrolling content, clear of the home bar. */
export function ActionBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const reportHeight = use(ActionBarHeightContext);
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      reportHeight(height);
      return () => reportHeight(0);
    }, [height, reportHeight]),
  );

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(bottom, spacing.md) }]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: screenMargin,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.bar,
  },
}));
