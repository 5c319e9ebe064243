import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import type { ColorName } from '../../themes/colors';
import { radii, sizes, spacing } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { Icon, type IconGlyph } from '../text/Icon';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'outline' | 'muted' | 'danger' | 'link';

interface ButtonColors {
  label: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const variantColors: Record<ButtonVariant, ButtonColors> = {
  primary: { label: 'onPrimary', background: 'primary' },
  outline: { label: 'success', border: 'success' },
  muted: { label: 'text', background: 'surfaceMuted' },
  danger: { label: 'danger', background: 'dangerBackground' },
  link: { label: 'success' },
};

function getButtonColors(
  variant: ButtonVariant,
  isDisabled: boolean,
): ButtonColors {
  if (!isDisabled) {
    return variantColors[variant];
  }
  return variant === 'link'
    ? { label: 'textSecondary' }
    : { label: 'textSecondary', background: 'surfaceMuted' };
}

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Replaces the green of a `link` on a tinted background. */
  linkColor?: ColorName;
  icon?: IconGlyph;
  /** Uses the height of a touch target, for cards and rows. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses, which prevents a double submit. */
  isLoading?: boolean;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  linkColor,
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const {
    label: variantColor,
    background,
    border,
  } = getButtonColors(variant, isDisabled);
  const labelColor = linkColor ?? variantColor;

  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      aria-label={accessibilityLabel}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'link' && styles.link,
        background && { backgroundColor: colors[background] },
        border && [styles.outline, { borderColor: colors[border] }],
        style,
      ]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[labelColor]} />
      )}
      {icon && !isLoading && <Icon glyph={icon} color={labelColor} size={18} />}
      <Text
        variant={isCompact ? 'buttonCompact' : 'button'}
        color={labelColor}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  link: { minWidth: sizes.touchTarget, paddingHorizontal: spacing.sm },
  outline: { borderWidth: 1.5 },
  label: { flexShrink: 1, textAlign: 'center' },
});
