import { StyleSheet, View } from 'react-native';

import { radii } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { type Tone, toneColors } from '../../themes/tones';
import { Icon, type IconGlyph } from '../text/Icon';

interface IconBadgeProps {
  icon: IconGlyph;
  tone?: Tone;
  diameter?: number;
}

/** An icon in a tinted circle. */
export function IconBadge({
  icon,
  tone = 'success',
  diameter = 40,
}: IconBadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];

  return (
    <View
      style={[
        styles.badge,
        {
          width: diameter,
          height: diameter,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon
        glyph={icon}
        color={foreground}
        size={Math.round(diameter * 0.47)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
