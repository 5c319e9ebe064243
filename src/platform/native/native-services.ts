import Clipboard from '@react-native-clipboard/clipboard';
import BootSplash from 'react-native-bootsplash';
import { getLocales } from 'react-native-localize';

import type { PlatformServices } from '../platform-services';
import { nativeAppearance } from './appearance';
import { createBackgroundFetch } from './background-fetch';
import { nativeCalendar } from './calendar';
import { readConfiguration } from './configuration';
import { createConnectivity } from './connectivity';
import { createEncryptedStorage } from './encrypted-storage';
import { nativeFiles } from './files';
import { createGeolocation } from './geolocation';
import { createDeepLinks, nativeExternalLinks } from './links';
import { hasMapKeys } from './mapbox';
import { NativeDatePicker } from './NativeDatePicker';
import { NativePdfViewer } from './NativePdfViewer';
import { NativeScanner } from './NativeScanner';
import { NativeVenueMap } from './NativeVenueMap';
import { createNotifications } from './notifications';
import { nativePermissions } from './permissions';
import { createSecureStorage } from './secure-storage';
import { nativeSharing } from './sharing';

/**
 * Call once, outside React: it registers handlers that also run without a UI.
 * `headlessTask` is the background fetch of such a launch.
 */
export function createNativeServices(
  headlessTask: (services: PlatformServices) => Promise<void>,
): PlatformServices {
  const secureStorage = createSecureStorage();
  const services: PlatformServices = {
    configuration: readConfiguration(),
    storage: createEncryptedStorage(secureStorage),
    secureStorage,
    connectivity: createConnectivity(),
    locale: {
      getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
    },
    appearance: nativeAppearance,
    splashScreen: { hide: () => BootSplash.hide({ fade: true }) },
    permissions: nativePermissions,
    geolocation: createGeolocation(),
    calendar: nativeCalendar,
    notifications: createNotifications(),
    backgroundFetch: createBackgroundFetch(() => headlessTask(services)),
    files: nativeFiles,
    sharing: nativeSharing,
    externalLinks: nativeExternalLinks,
    deepLinks: createDeepLinks(),
    clipboard: { copyText: async text => Clipboard.setString(text) },
    VenueMap: hasMapKeys() ? NativeVenueMap : null,
    Scanner: NativeScanner,
    DatePicker: NativeDatePicker,
    PdfViewer: NativePdfViewer,
  };
  return services;
}
