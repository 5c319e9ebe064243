import { Text, View } from 'react-native';

import { createThemedStyles } from '../themes/theme';
import { fontFamilies } from '../themes/typography';

export const MAP_PIN_SIZE = 32;

interface MapPinBadgeProps {
  seminarCount: number;
}

export function MapPinBadge({ seminarCount }: MapPinBadgeProps) {
  const styles = useStyles();

  // The size is fixed, since Android draws a marker into a bitmap once. The venue
  // list repeats every count in scalable text.
  return (
    <View style={styles.badge}>
      <Text allowFontScaling={false} style={styles.count}>
        {seminarCount > 99 ? '99+' : seminarCount}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    width: MAP_PIN_SIZE,
    height: MAP_PIN_SIZE,
    borderRadius: MAP_PIN_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: {
    color: colors.onPrimary,
    fontFamily: fontFamilies.bold,
    fontSize: 12,
  },
}));
