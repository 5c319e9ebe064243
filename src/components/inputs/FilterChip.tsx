import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';

import { radii, sizes, spacing } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

interface FilterChipProps {
  label: string;
  /** Names the filter and its value, since `label` shows only one of them. */
  accessibilityLabel: string;
  isActive: boolean;
  onPress: () => void;
}

/** A button that shows a filter's value and opens its sheet. */
export function FilterChip({
  label,
  accessibilityLabel,
  isActive,
  onPress,
}: FilterChipProps) {
  const styles = useStyles();
  const color = isActive ? 'success' : 'text';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isActive && styles.activeChip]}>
        <Text
          variant="captionStrong"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        <Icon glyph={ChevronDown} color={color} size={sizes.smallIcon} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: spacing.md,
    paddingEnd: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  activeChip: { backgroundColor: colors.successBackground },
  label: { flexShrink: 1 },
}));
