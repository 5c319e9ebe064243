import '../../../test/native/mock-libraries';

import Config from 'react-native-config';

import { readConfiguration } from './configuration';

afterEach(() => jest.restoreAllMocks());

test('removes a trailing slash from the API address', () => {
  Config.API_BASE_URL = 'https://gremio.test/ ';

  expect(readConfiguration().apiBaseUrl).toBe('https://gremio.test');
});

test.each([undefined, 'gremio.test'])('refuses the API address %s', url => {
  Config.API_BASE_URL = url;

  expect(readConfiguration).toThrow('API_BASE_URL');
});

test('accepts http in a debug build', () => {
  Config.API_BASE_URL = 'http://localhost:8000';

  expect(readConfiguration().apiBaseUrl).toBe('http://localhost:8000');
});

test('refuses http in a release build', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);
  Config.API_BASE_URL = 'http://localhost:8000';

  expect(readConfiguration).toThrow('https');
});
