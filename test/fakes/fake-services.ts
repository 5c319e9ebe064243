import type {
  CalendarEvent,
  CalendarResult,
} from '../../src/platform/calendar';
import type { StoredFile } from '../../src/platform/files';
import type { Coordinates } from '../../src/platform/geolocation';
import type { VenueMapComponent } from '../../src/platform/map';
import type { PlatformServices } from '../../src/platform/platform-services';
import { createEmitter } from '../../src/platform/subscription';
import {
  FakeDatePicker,
  FakePdfViewer,
  FakeScanner,
  FakeVenueMap,
} from './fake-components';
import { createFakeConnectivity } from './fake-connectivity';
import { createFakeFiles } from './fake-files';
import { createFakeNotifications } from './fake-notifications';
import { createFakePermissions } from './fake-permissions';
import { createFakeStorage } from './fake-storage';

const COLOGNE_CATHEDRAL = { lat: 50.9413, lng: 6.9583 };

function createFakeBackgroundFetch() {
  const tasks = new Set<() => Promise<void>>();
  return {
    subscribe(task: () => Promise<void>) {
      tasks.add(task);
      return () => {
        tasks.delete(task);
      };
    },
    async runTasks() {
      await Promise.all([...tasks].map(task => task()));
    },
  };
}

function createFakeDeepLinks() {
  const links = createEmitter<string>();
  return {
    getInitialUrl: jest.fn(async (): Promise<string | null> => null),
    subscribe: links.subscribe,
    open: links.emit,
  };
}

/** In-memory services whose actions are Jest mocks that succeed by default. */
export function createFakeServices() {
  return {
    configuration: { apiBaseUrl: 'https://gremio.test', appVersion: '1.0.0' },
    storage: createFakeStorage(),
    secureStorage: createFakeStorage(),
    connectivity: createFakeConnectivity(),
    locale: {
      getLanguageCodes: jest.fn(() => ['en']),
    },
    appearance: { setColorScheme: jest.fn() },
    splashScreen: { hide: jest.fn(async () => {}) },
    permissions: createFakePermissions(),
    geolocation: {
      getCurrentPosition: jest.fn(
        async (): Promise<Coordinates | null> => COLOGNE_CATHEDRAL,
      ),
    },
    calendar: {
      addEvent: jest.fn(
        async (_event: CalendarEvent): Promise<CalendarResult> => 'saved',
      ),
    },
    notifications: createFakeNotifications(),
    backgroundFetch: createFakeBackgroundFetch(),
    files: createFakeFiles(),
    sharing: {
      shareText: jest.fn(
        async (_content: { title: string; message: string }) => {},
      ),
      shareFile: jest.fn(async (_file: StoredFile, _mimeType: string) => {}),
    },
    externalLinks: {
      openUrl: jest.fn(async (_url: string) => true),
      dialPhoneNumber: jest.fn(async (_phoneNumber: string) => true),
      navigateToAddress: jest.fn(async (_address: string) => true),
    },
    deepLinks: createFakeDeepLinks(),
    clipboard: { copyText: jest.fn(async (_text: string) => {}) },
    VenueMap: FakeVenueMap as VenueMapComponent | null,
    Scanner: FakeScanner,
    DatePicker: FakeDatePicker,
    PdfViewer: FakePdfViewer,
  } satisfies PlatformServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
