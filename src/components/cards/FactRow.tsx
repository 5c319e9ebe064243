import { StyleSheet, View } from 'react-native';

import { spacing } from '../../themes/metrics';
import type { Tone } from '../../themes/tones';
import type { IconGlyph } from '../text/Icon';
import { RowTexts } from '../text/RowTexts';
import { IconBadge } from './IconBadge';

interface FactRowProps {
  icon: IconGlyph;
  label: string;
  description?: string;
  tone?: Tone;
}

export function FactRow({ icon, label, description, tone }: FactRowProps) {
  return (
    <View accessible style={styles.row}>
      <IconBadge icon={icon} tone={tone} />
      <RowTexts label={label} description={description} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
