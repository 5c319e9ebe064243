import { useEffect, useState } from 'react';

import { AppProviders } from './src/app/AppProviders';
import { StartupFailure } from './src/app/StartupFailure';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { PlatformServices } from './src/platform/platform-services';
import { acquireStore } from './src/redux/shared-store';
import type { AppStore } from './src/redux/store';

interface AppProps {
  services: PlatformServices;
}

export default function App({ services }: AppProps) {
  const [store, setStore] = useState<AppStore | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) {
      const pendingStore = acquireStore(services);
      pendingStore.then(setStore, () => setHasFailed(true));
      return () => {
        // A failure to open is already on the screen.
        pendingStore.then(
          openStore => openStore.close(),
          () => {},
        );
      };
    }
  }, [services, hasFailed]);

  useEffect(() => {
    if (store || hasFailed) {
      services.splashScreen.hide();
    }
  }, [services, store, hasFailed]);

  if (hasFailed) {
    return (
      <StartupFailure
        locale={services.locale}
        onRetry={() => setHasFailed(false)}
      />
    );
  }
  return (
    store && (
      <AppProviders services={services} store={store}>
        <RootNavigator />
      </AppProviders>
    )
  );
}
