import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { type Tone, toneColors } from '../../themes/tones';
import { Icon, type IconGlyph } from '../text/Icon';
import { Text } from '../text/Text';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconGlyph;
}

/** A small, non-interactive label for a status or an attribute. */
export function Chip({ label, tone = 'neutral', icon }: ChipProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];

  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon && <Icon glyph={icon} color={foreground} size={13} />}
      <Text variant="chip" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});
