import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import type { ColorName } from '../../themes/colors';
import { useTheme } from '../../themes/theme';
import { type TextVariant, typography } from '../../themes/typography';
import { addSoftHyphens } from '../../utils/hyphenation';
import { MAX_FONT_SCALE, MAX_TITLE_SCALE } from './large-text';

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
      maxFontSizeMultiplier={
        variant === 'title' ? MAX_TITLE_SCALE : MAX_FONT_SCALE
      }
      {...textProps}
      style={[typography[variant], { color: colors[color] }, style]}
    >
      {typeof children === 'string' ? addSoftHyphens(children) : children}
    </NativeText>
  );
}
