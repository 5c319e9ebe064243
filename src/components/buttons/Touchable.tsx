import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '../../themes/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A pressable area with the platform's feedback: a ripple on Android, dimming elsewhere. */
export function Touchable({ style, ...pressableProps }: TouchableProps) {
  const { colors } = useTheme();

  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.ripple, foreground: true }}
      {...pressableProps}
      style={({ pressed }) => [
        styles.rippleClip,
        style,
        pressed && Platform.OS !== 'android' && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  rippleClip: { overflow: 'hidden' },
  pressed: { opacity: 0.6 },
});
