import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../cards/IconBadge';
import type { IconGlyph } from '../text/Icon';
import { Text } from '../text/Text';
import { spacing } from '../../themes/metrics';
import type { Tone } from '../../themes/tones';

interface FormIntroProps {
  icon: IconGlyph;
  tone?: Tone;
  title: string;
  message: string;
}

/** Says what a short form is for. */
export function FormIntro({ icon, tone, title, message }: FormIntroProps) {
  return (
    <View style={styles.intro}>
      <IconBadge icon={icon} tone={tone} diameter={64} />
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  text: { textAlign: 'center' },
});
