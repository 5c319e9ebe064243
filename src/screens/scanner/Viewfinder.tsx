import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../themes/theme';

const CORNERS_PATH =
  'M2 24V12A10 10 0 0 1 12 2H24 M76 2H88A10 10 0 0 1 98 12V24 ' +
  'M98 76V88A10 10 0 0 1 88 98H76 M24 98H12A10 10 0 0 1 2 88V76';

/** Four corners that mark where to hold the code. It shrinks with the camera view. */
export function Viewfinder({ hasError }: { hasError: boolean }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        viewBox="0 0 100 100"
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={hasError ? colors.danger : colors.primary}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignSelf: 'stretch', maxHeight: 250 },
});
