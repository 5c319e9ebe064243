import { useCallback, useEffect, useState } from 'react';

import { AppProviders } from './src/app/AppProviders';
import { StartupFailure } from './src/app/StartupFailure';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { PlatformServices } from './src/platform/platform-services';
import { type AppStore, createStore } from './src/redux/store';

interface AppProps {
  services: PlatformServices;
}

export default function App({ services }: AppProps) {
  const [store, setStore] = useState<AppStore | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const openStore = useCallback(() => {
    setHasFailed(false);
    createStore(services).then(setStore, () => setHasFailed(true));
  }, [services]);
  useEffect(openStore, [openStore]);

  // Android keeps the process after destroying the activity, and mounts a new App in it.
  useEffect(
    () => () => {
      store?.close();
    },
    [store],
  );

  useEffect(() => {
    if (store || hasFailed) {
      services.splashScreen.hide();
    }
  }, [services, store, hasFailed]);

  if (hasFailed) {
    return <StartupFailure locale={services.locale} onRetry={openStore} />;
  }
  return (
    store && (
      <AppProviders services={services} store={store}>
        <RootNavigator />
      </AppProviders>
    )
  );
}
