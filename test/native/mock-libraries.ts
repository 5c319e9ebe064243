/**
 * Mocks every library that needs native code, with the library's own mock where
 * it has one. Import this module before the code under test.
 */
import { fakeFileSystem, fileSystemEntries } from './fake-file-system';
import { fakeKeychain, keychainEntries } from './fake-keychain';

const mockFileSystem = fakeFileSystem;
const mockKeychain = fakeKeychain;

jest.mock('@dr.pogodin/react-native-fs', () => mockFileSystem);
jest.mock('react-native-keychain', () => mockKeychain);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
// MMKV switches to its in-memory store under Jest, but imports Nitro regardless.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('@react-native-documents/viewer', () => ({
  viewDocument: jest.fn(async () => null),
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
  isErrorWithCode: (error: Error) => 'code' in error,
}));
jest.mock('react-native-add-calendar-event', () => ({
  presentEventCreatingDialog: jest.fn(async () => ({ action: 'SAVED' })),
}));
jest.mock('react-native-background-fetch', () => ({
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn(async () => 2),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn(async () => {}) }));
jest.mock('react-native-config', () => ({
  API_BASE_URL: 'https://gremio.test',
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
  UrlTile: 'UrlTile',
}));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({})) }));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  getDefaultCameraDevice: jest.fn(async () => ({ hasTorch: true })),
  isScannedCode: (object: object) => 'value' in object,
  useObjectOutput: (options: object) => options,
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => {
  if (require('react-native').Platform.OS === 'ios') {
    throw new Error('The barcode scanner is not linked on iOS');
  }
  return { useBarcodeScannerOutput: (options: object) => options };
});
jest.mock('react-native-webview', () => {
  if (require('react-native').Platform.OS === 'android') {
    throw new Error('The WebView is not linked on Android');
  }
  return { WebView: 'WebView' };
});

beforeEach(() => {
  jest.clearAllMocks();
  fileSystemEntries.clear();
  keychainEntries.clear();
});
