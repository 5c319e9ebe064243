import { View, type ViewProps } from 'react-native';

import { radii, spacing } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme';

interface CardProps extends ViewProps {
  /** Adds the standard padding and a gap between the children. */
  isPadded?: boolean;
}

export function Card({ isPadded = false, style, ...viewProps }: CardProps) {
  const styles = useStyles();

  return (
    <View
      {...viewProps}
      style={[styles.card, isPadded && styles.padded, style]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
