import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorName } from '../../themes/colors';
import { radii, sizes } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme';
import { Icon, type IconGlyph } from '../text/Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconGlyph;
  accessibilityLabel: string;
  onPress: () => void;
  /** `primary` is the raised green button; `floating` lies over a map or a photo. */
  variant?: 'muted' | 'plain' | 'primary' | 'floating';
  iconColor?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'muted',
  iconColor = variant === 'primary' ? 'onPrimary' : 'text',
  isFilled,
  isDisabled = false,
  style,
}: IconButtonProps) {
  const styles = useStyles();

  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={accessibilityLabel}
      style={[styles.button, styles[variant], style]}
    >
      <Icon
        glyph={icon}
        color={isDisabled ? 'controlBorder' : iconColor}
        size={variant === 'primary' ? 24 : sizes.icon}
        isFilled={isFilled}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  plain: { backgroundColor: 'transparent' },
  muted: { backgroundColor: colors.surfaceMuted },
  primary: {
    width: sizes.control,
    height: sizes.control,
    backgroundColor: colors.primary,
    boxShadow: '0 2px 8px rgba(27, 114, 48, 0.3)',
  },
  floating: {
    width: sizes.control,
    height: sizes.control,
    backgroundColor: colors.surface,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.2)',
  },
}));
