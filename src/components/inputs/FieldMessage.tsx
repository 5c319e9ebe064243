import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { sizes, spacing } from '../../themes/metrics';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

interface FieldMessageProps {
  error?: string;
  hint?: string;
}

/** The line below a form control: its error if it has one, otherwise its hint. */
export function FieldMessage({ error, hint }: FieldMessageProps) {
  useAnnouncement(error);

  if (error) {
    return (
      <View role="alert" style={styles.error}>
        <View style={styles.icon}>
          <Icon glyph={CircleAlert} color="danger" size={sizes.smallIcon} />
        </View>
        <Text variant="caption" color="danger" style={styles.text}>
          {error}
        </Text>
      </View>
    );
  }
  return hint ? (
    <Text variant="caption" color="textSecondary" style={styles.text}>
      {hint}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', flexShrink: 1, gap: spacing.xs },
  icon: { paddingTop: 1 },
  text: { flexShrink: 1 },
});
