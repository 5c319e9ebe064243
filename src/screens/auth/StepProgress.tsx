import { View } from 'react-native';

import { radii, screenMargin, spacing } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme';

interface StepProgressProps {
  completedCount: number;
  stepCount: number;
}

/** Decorative: the text below it names the step. */
export function StepProgress({ completedCount, stepCount }: StepProgressProps) {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.track}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < completedCount && styles.completed]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: screenMargin,
    paddingBottom: spacing.md,
  },
  segment: {
    flex: 1,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  completed: { backgroundColor: colors.primary },
}));
