import type { SystemAppearance } from './appearance';
import type { BackgroundFetch } from './background-fetch';
import type { Calendar } from './calendar';
import type { Clipboard } from './clipboard';
import type { Configuration } from './configuration';
import type { Connectivity } from './connectivity';
import type { DatePickerComponent } from './date-picker';
import type { Files } from './files';
import type { Geolocation } from './geolocation';
import type { DeepLinks, ExternalLinks } from './links';
import type { DeviceLocale } from './locale';
import type { VenueMapComponent } from './map';
import type { Notifications } from './notifications';
import type { PdfViewerComponent } from './pdf-viewer';
import type { Permissions } from './permissions';
import type { ScannerComponent } from './scanner';
import type { Sharing } from './sharing';
import type { SplashScreen } from './splash-screen';
import type { KeyValueStorage } from './storage';

/** Everything that the app needs from the device, passed in by the entry point. */
export interface PlatformServices {
  configuration: Configuration;
  /** Encrypted. Each call awaits the key, so start-up needs no separate step. */
  storage: KeyValueStorage;
  /** The keychain, for tokens. */
  secureStorage: KeyValueStorage;
  connectivity: Connectivity;
  locale: DeviceLocale;
  appearance: SystemAppearance;
  splashScreen: SplashScreen;
  permissions: Permissions;
  geolocation: Geolocation;
  calendar: Calendar;
  notifications: Notifications;
  backgroundFetch: BackgroundFetch;
  files: Files;
  sharing: Sharing;
  externalLinks: ExternalLinks;
  deepLinks: DeepLinks;
  clipboard: Clipboard;
  /** Null in a build without map keys; the venue list then stands alone. */
  VenueMap: VenueMapComponent | null;
  Scanner: ScannerComponent;
  DatePicker: DatePickerComponent;
  PdfViewer: PdfViewerComponent;
}
