import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { type Ref, useMemo, useState } from 'react';
import { StatusBar } from 'react-native';

import { useTheme } from '../themes/theme';
import type { StackParamList } from './routes';
import { StackNavigator } from './StackNavigator';
import { useDeepLinks } from './useDeepLinks';
import { useNotificationPress } from './useNotificationPress';
import { useSignInOnSessionEnd } from './useSignInOnSessionEnd';

interface RootNavigatorProps {
  ref?: Ref<NavigationContainerRef<StackParamList>>;
  initialState?: InitialState;
}

export function RootNavigator(containerProps: RootNavigatorProps) {
  const { colors, isDark } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background },
    };
  }, [colors, isDark]);

  return (
    <NavigationContainer
      {...containerProps}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <StackNavigator />
      {isReady && <ExternalNavigation />}
    </NavigationContainer>
  );
}

/** Navigates in response to events that come from outside the screens. */
function ExternalNavigation() {
  useDeepLinks();
  useNotificationPress();
  useSignInOnSessionEnd();
  return null;
}
