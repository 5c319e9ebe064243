import { StyleSheet, View } from 'react-native';

import { spacing } from '../../themes/metrics';
import type { Tone } from '../../themes/tones';
import { Button, type ButtonProps } from '../buttons/Button';
import { IconBadge } from '../cards/IconBadge';
import type { IconGlyph } from '../text/Icon';
import { Text } from '../text/Text';

type EmptyStateAction = Pick<
  ButtonProps,
  'label' | 'onPress' | 'isLoading' | 'variant'
>;

export interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  message: string;
  tone?: Tone;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
  /** Uses a smaller icon and title, for a part of a screen. */
  isCompact?: boolean;
}

/** Explains why there is no content and what to do next. Place it in a scroll view. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
  isCompact = false,
}: EmptyStateProps) {
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <IconBadge icon={icon} tone={tone} diameter={isCompact ? 56 : 104} />
      <View style={styles.texts}>
        <Text
          role="heading"
          variant={isCompact ? 'section' : 'title'}
          style={styles.text}
        >
          {title}
        </Text>
        <Text color="textSecondary" style={styles.text}>
          {message}
        </Text>
      </View>
      {action && (
        <View style={styles.actions}>
          <Button {...action} isCompact={isCompact} />
          {secondaryAction && (
            <Button {...secondaryAction} variant="link" isCompact />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  compact: { gap: spacing.md, paddingVertical: spacing.lg },
  texts: { width: '100%', maxWidth: 320, gap: spacing.sm },
  text: { textAlign: 'center' },
  actions: { minWidth: 160, maxWidth: '100%', gap: spacing.sm },
});
