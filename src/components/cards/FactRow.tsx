import { StyleSheet, View } from 'react-native';

import { spacing } from '../../themes/metrics';
import type { Tone } from '../../themes/tones';
import type { IconGlyph } from '../text/Icon';
import { Text } from '../text/Text';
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
      <View style={styles.texts}>
        <Text variant="bodyStrong">{label}</Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
