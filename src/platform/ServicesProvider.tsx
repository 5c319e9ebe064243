import { createContext, useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';

import type { PlatformServices } from './platform-services';

const ServicesContext = createContext<PlatformServices | null>(null);

interface ServicesProviderProps {
  services: PlatformServices;
  children: ReactNode;
}

export function ServicesProvider({
  services,
  children,
}: ServicesProviderProps): ReactElement {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): PlatformServices {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices must be called inside a ServicesProvider');
  }
  return services;
}
