import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { radii } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme';
import { Row } from '../cards/Row';
import { Icon, type IconGlyph } from '../text/Icon';

const trackWidth = 48;
const trackPadding = 3;
const thumbDiameter = 22;
const thumbTravel = trackWidth - thumbDiameter - 2 * trackPadding;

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
      { translateX: withTiming(value ? thumbTravel : 0, { duration: 150 }) },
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
    width: trackWidth,
    padding: trackPadding,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  trackOn: { backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
  thumb: {
    width: thumbDiameter,
    height: thumbDiameter,
    borderRadius: radii.pill,
    backgroundColor: colors.switchThumb,
  },
}));
