import { type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { ErrorBoundary } from '../components/states/ErrorBoundary';
import { ToastProvider } from '../components/states/Toast';
import { createI18n } from '../i18n/i18n';
import type { Language } from '../i18n/language';
import { type Appearance, ThemeProvider } from '../themes/theme';

interface UiProvidersProps {
  language: Language;
  appearance: Appearance;
  children: ReactNode;
}

/** What the component kit needs. It works without a store. */
export function UiProviders({
  language,
  appearance,
  children,
}: UiProvidersProps) {
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider appearance={appearance}>
            <ToastProvider>
              <ErrorBoundary>{children}</ErrorBoundary>
            </ToastProvider>
          </ThemeProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
