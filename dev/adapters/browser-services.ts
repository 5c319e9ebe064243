import { version } from '../../app.json';
import type { Appearance } from '../../src/themes/theme';
import type { PlatformServices } from '../../src/platform/platform-services';
import { browserBackgroundFetch } from './browser-background-fetch';
import { browserCalendar } from './browser-calendar';
import { browserConnectivity } from './browser-connectivity';
import { browserFiles } from './browser-files';
import { browserGeolocation } from './browser-geolocation';
import { browserDeepLinks, browserExternalLinks } from './browser-links';
import { createBrowserNotifications } from './browser-notifications';
import { browserPermissions } from './browser-permissions';
import { browserSharing } from './browser-sharing';
import { createBrowserStorage } from './browser-storage';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserPdfViewer } from './BrowserPdfViewer';
import { BrowserScanner } from './BrowserScanner';
import { BrowserVenueMap } from './BrowserVenueMap';

function setColorScheme(appearance: Appearance): void {
  document.documentElement.style.colorScheme =
    appearance === 'system' ? 'light dark' : appearance;
}

export function createBrowserServices(apiBaseUrl: string): PlatformServices {
  return {
    configuration: { apiBaseUrl, appVersion: version },
    storage: createBrowserStorage('storage'),
    secureStorage: createBrowserStorage('keychain'),
    connectivity: browserConnectivity,
    locale: {
      getLanguageCodes: () =>
        navigator.languages.map(tag => new Intl.Locale(tag).language),
    },
    appearance: { setColorScheme },
    splashScreen: { hide: async () => {} },
    permissions: browserPermissions,
    geolocation: browserGeolocation,
    calendar: browserCalendar,
    notifications: createBrowserNotifications(),
    backgroundFetch: browserBackgroundFetch,
    files: browserFiles,
    sharing: browserSharing,
    externalLinks: browserExternalLinks,
    deepLinks: browserDeepLinks,
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
    VenueMap:
      localStorage.getItem('preview.map') === 'unavailable'
        ? null
        : BrowserVenueMap,
    Scanner: BrowserScanner,
    DatePicker: BrowserDatePicker,
    PdfViewer: BrowserPdfViewer,
  };
}
