import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StatusBar } from 'react-native';

import { useTheme } from '../themes/theme';
import { StackNavigator } from './StackNavigator';
import { useDeepLinks } from './useDeepLinks';
import { useSignInOnSessionEnd } from './useSignInOnSessionEnd';

export function RootNavigator() {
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
  useSignInOnSessionEnd();
  return null;
}
