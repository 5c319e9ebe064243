import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { spacing } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';

interface SkeletonProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses its `SkeletonBlock`s together and tells screen readers that content is loading. */
export function Skeleton({ children, style }: SkeletonProps) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Animated.View style={[styles.blocks, style, pulse]}>
        {children}
      </Animated.View>
    </View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 16,
  radius = 8,
}: SkeletonBlockProps) {
  const { colors } = useTheme();

  return (
    <View
      style={{
        width,
        height,
        borderRadius: radius,
        backgroundColor: colors.border,
      }}
    />
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
});
