import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, sizes, spacing } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { type Tone, toneColors } from '../../themes/tones';
import { Button, type ButtonProps } from '../buttons/Button';
import { Icon, type IconGlyph } from '../text/Icon';
import { Text } from '../text/Text';

interface BannerProps {
  tone: Tone;
  icon: IconGlyph;
  message: string;
  /** A short addition at the end, such as the time of cached data. */
  detail?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading' | 'isDisabled'>;
  style?: StyleProp<ViewStyle>;
}

/** An inline notice. The `danger` tone reports a failure and is read out at once. */
export function Banner({
  tone,
  icon,
  message,
  detail,
  action,
  style,
}: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  const isFailure = tone === 'danger';
  useAnnouncement(isFailure ? message : undefined);

  return (
    <View
      role={isFailure ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <View style={styles.content}>
        <Icon glyph={icon} color={foreground} size={18} />
        <Text variant="captionStrong" color={foreground} style={styles.message}>
          {message}
        </Text>
        {detail ? (
          <Text variant="caption" color={foreground} style={styles.detail}>
            {detail}
          </Text>
        ) : null}
      </View>
      {action && (
        <Button {...action} variant="link" isCompact style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.card },
  content: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  message: { flex: 1 },
  detail: { maxWidth: '50%', textAlign: 'right' },
  action: {
    alignSelf: 'flex-end',
    marginTop: -spacing.lg,
    marginEnd: spacing.xs,
  },
});
