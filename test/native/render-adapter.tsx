import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../../src/i18n/i18n';
import { ThemeProvider } from '../../src/themes/theme';

const i18n = createI18n('de');

function Providers({ children }: { children: ReactNode }) {
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider appearance="dark">{children}</ThemeProvider>
    </I18nextProvider>
  );
}

/** Renders in German and the dark theme, which both differ from the defaults. */
export function renderAdapter(element: ReactElement, hostInstance?: object) {
  return render(element, {
    wrapper: Providers,
    createNodeMock: () => hostInstance,
  });
}
