import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../themes/theme';

interface ScreenProps {
  children: ReactNode;
  /** Lets a map or a camera extend under the status bar. */
  isFullBleed?: boolean;
}

/** The root of every screen: background, safe area and keyboard avoidance. */
export function Screen({ children, isFullBleed = false }: ScreenProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();

  return (
    // Android needs `padding` too, because edge-to-edge windows are not resized.
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        !isFullBleed && {
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
