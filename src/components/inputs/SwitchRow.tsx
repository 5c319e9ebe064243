import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { radii } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme';
import { Row } from '../cards/Row';
import { Icon, type IconGlyph } from '../text/Icon';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_DIAMETER = 22;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_DIAMETER - 2 * TRACK_PADDING;

export interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  description?: string;
  icon?: IconGlyph;
  isDisabled?: boolean;
}

/** A row that is a switch as a whole, so its label is part of the touch target. */
export function SwitchRow({
  value,
  onChange,
  icon,
  isDisabled = false,
  ...rowProps
}: SwitchRowProps) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));

  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      leading={icon && <Icon glyph={icon} color="success" />}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.trackOn,
            isDisabled && styles.disabled,
          ]}
        >
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  trackOn: { backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
  thumb: {
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    borderRadius: radii.pill,
    backgroundColor: colors.switchThumb,
  },
}));
