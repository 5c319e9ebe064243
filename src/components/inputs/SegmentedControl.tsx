import { View } from 'react-native';

import { radii, sizes, spacing } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';

const SEGMENT_PADDING = 3;

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number | null>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={styles.track}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SEGMENT_PADDING,
    borderRadius: radii.pill,
  },
  // Not `flexGrow`: Yoga would stretch a pill with large text to the screen's height.
  pill: {
    minHeight: sizes.touchTarget - 2 * SEGMENT_PADDING,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  selectedPill: { backgroundColor: colors.primary },
  label: { textAlign: 'center' },
}));
