import { type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { radii, sizes, spacing } from '../../themes/metrics';
import { createThemedStyles, useTheme } from '../../themes/theme';
import { typography } from '../../themes/typography';
import { Icon, type IconGlyph } from '../text/Icon';
import { MAX_FONT_SCALE } from '../text/large-text';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconGlyph;
  hasError?: boolean;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The filled text input that `TextField` and `SearchField` share. */
export function InputBox({
  icon,
  hasError = false,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        styles.box,
        style,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
    >
      {icon && <Icon glyph={icon} color="textSecondary" />}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        cursorColor={colors.success}
        selectionColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
}

const BORDER_WIDTH = 2;

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg - BORDER_WIDTH,
    columnGap: spacing.md,
    borderRadius: radii.card,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceMuted,
  },
  focused: { borderColor: colors.success },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2 * BORDER_WIDTH,
    paddingVertical: spacing.md,
    paddingStart: 0,
    paddingEnd: spacing.sm,
    // No lineHeight: it shifts the text of a single-line input down on iOS.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 92,
    maxHeight: 200,
    paddingEnd: spacing.lg - BORDER_WIDTH,
    textAlignVertical: 'top',
  },
}));
