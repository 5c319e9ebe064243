import { type ReactNode, useEffect } from 'react';
import { Provider } from 'react-redux';

import type { PlatformServices } from '../platform/platform-services';
import { ServicesProvider, useServices } from '../platform/ServicesProvider';
import { useAppSelector } from '../redux/hooks';
import {
  selectAppearance,
  selectLanguage,
} from '../redux/slices/settings-slice';
import { startSync } from '../redux/start-sync';
import type { AppStore } from '../redux/store';
import { UiProviders } from './UiProviders';

interface AppProvidersProps {
  services: PlatformServices;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ services, store, children }: AppProvidersProps) {
  useEffect(() => startSync(store), [store]);

  return (
    <ServicesProvider services={services}>
      <Provider store={store}>
        <SettingsProvider>{children}</SettingsProvider>
      </Provider>
    </ServicesProvider>
  );
}

function SettingsProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const language = useAppSelector(state =>
    selectLanguage(state, services.locale),
  );
  const appearance = useAppSelector(selectAppearance);

  useEffect(() => {
    services.appearance.setColorScheme(appearance);
  }, [services, appearance]);

  return (
    <UiProviders language={language} appearance={appearance}>
      {children}
    </UiProviders>
  );
}
