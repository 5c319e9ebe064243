import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, screenMargin, sizes, spacing } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { type Tone, toneColors } from '../../themes/tones';
import { Button, type ButtonProps } from '../buttons/Button';
import { Icon, type IconGlyph } from '../text/Icon';
import { Text } from '../text/Text';

export interface BannerProps {
  tone: Tone;
  icon: IconGlyph;
  message: string;
  /** A short addition at the end, such as the time of cached data. */
  detail?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading'>;
  /** Adds the screen margin, for a banner outside padded content. */
  isInset?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An inline notice. The `danger` tone reports a failure and is read out at once. */
export function Banner({
  tone,
  icon,
  message,
  detail,
  action,
  isInset = false,
  style,
}: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  const isFailure = tone === 'danger';
  useAnnouncement(isFailure ? message : undefined);

  return (
    <View
      role={isFailure ? 'alert' : undefined}
      style={[
        styles.banner,
        isInset && styles.inset,
        { backgroundColor: colors[background] },
        style,
      ]}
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
        <Button
          {...action}
          variant="link"
          linkColor={tone === 'neutral' ? undefined : foreground}
          isCompact
          style={styles.action}
        />
      )}
    </View>
  );
}

// The action follows a short message on its line and wraps below a long one. The negative
// margins then let its touch target overlap the padding.
const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingBottom: spacing.md,
    borderRadius: radii.card,
  },
  inset: { marginHorizontal: screenMargin, marginBottom: spacing.md },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    marginBottom: -spacing.md,
  },
  // Not `flexGrow`: Yoga would give `content` the whole line, and always wrap the action.
  message: { flexShrink: 1 },
  detail: { flexShrink: 1, marginStart: 'auto', textAlign: 'right' },
  action: {
    marginStart: 'auto',
    marginEnd: spacing.xs,
    marginBottom: -spacing.md,
  },
});
