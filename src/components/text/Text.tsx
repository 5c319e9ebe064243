import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import type { ColorName } from '../../themes/colors';
import { useTheme } from '../../themes/theme';
import { type TextVariant, typography } from '../../themes/typography';
import { addSoftHyphens } from '../../utils/hyphenation';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'text',
  style,
  children,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();

  return (
    <NativeText
      android_hyphenationFrequency="normal"
      {...textProps}
      style={[typography[variant], { color: colors[color] }, style]}
    >
      {typeof children === 'string' ? addSoftHyphens(children) : children}
    </NativeText>
  );
}
