import '../../../test/native/mock-libraries';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import Config from 'react-native-config';

import { renderAdapter } from '../../../test/native/render-adapter';
import { hasMapKeys } from './mapbox';
import { NativeVenueMap } from './NativeVenueMap';

const cologne = { lat: 50.94, lng: 6.96 };
const mapView = { fitToCoordinates: jest.fn() };
const props = {
  pins: [
    { id: 'cologne', ...cologne, seminarCount: 24, accessibilityLabel: 'Köln' },
  ],
  circle: { center: cologne, radiusKm: 50 },
  insets: { top: 100, bottom: 24 },
  onPinPress: jest.fn(),
  onTileError: jest.fn(),
};

async function renderMap() {
  renderAdapter(<NativeVenueMap {...props} />, mapView);
  fireEvent(screen.UNSAFE_getByType('MapView'), 'mapReady');
  await act(() => jest.advanceTimersByTimeAsync(10_000));
}

beforeEach(() => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ ok: true });
  Object.assign(Config, {
    MAPBOX_ACCESS_TOKEN: 'pk.test',
    GOOGLE_MAPS_API_KEY: '',
  });
});

test('has no map without a Mapbox token', () => {
  Object.assign(Config, {
    MAPBOX_ACCESS_TOKEN: '',
    GOOGLE_MAPS_API_KEY: 'key',
  });

  expect(hasMapKeys()).toBe(false);
});

test('needs a Google Maps key on Android only', () => {
  expect(hasMapKeys()).toBe(Platform.OS === 'ios');
});

test("replaces the base map with Mapbox tiles in the app's theme", async () => {
  await renderMap();

  expect(screen.UNSAFE_getByType('MapView').props.mapType).toBe(
    Platform.select({ ios: 'standard', android: 'none' }),
  );
  expect(screen.UNSAFE_getByType('UrlTile').props).toMatchObject({
    urlTemplate:
      'https://api.mapbox.com/styles/v1/mapbox/dark-v11/tiles/256/{z}/{x}/{y}@2x?access_token=pk.test',
    tileSize: 256,
    shouldReplaceMapContent: true,
  });
  expect(props.onTileError).not.toHaveBeenCalled();
});

test('draws the circle in metres', async () => {
  await renderMap();

  expect(screen.UNSAFE_getByType('Circle').props).toMatchObject({
    center: { latitude: 50.94, longitude: 6.96 },
    radius: 50_000,
  });
});

test('frames the circle', async () => {
  await renderMap();

  expect(mapView.fitToCoordinates.mock.lastCall[0]).toEqual([
    { latitude: expect.closeTo(50.49), longitude: expect.closeTo(6.246) },
    { latitude: expect.closeTo(51.39), longitude: expect.closeTo(7.674) },
  ]);
});

test("keeps the user's view when an equal circle is passed again", async () => {
  await renderMap();

  screen.rerender(
    <NativeVenueMap
      {...props}
      circle={{ center: { ...cologne }, radiusKm: 50 }}
    />,
  );

  expect(mapView.fitToCoordinates).toHaveBeenCalledTimes(1);
});

test('reports the pressed pin', async () => {
  await renderMap();

  fireEvent.press(screen.getByText('24'));

  expect(props.onPinPress).toHaveBeenCalledWith('cologne');
});

test("links to the map data's copyright notice", async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await renderMap();

  fireEvent.press(screen.getByRole('link', { name: '© OpenStreetMap' }));

  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://www.openstreetmap.org/copyright',
  );
});

test.each([
  ['a refused token', async () => ({ ok: false })],
  ['a network error', () => Promise.reject(new Error('offline'))],
  [
    'a timeout',
    (_url, { signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', reject),
      ),
  ],
])('reports failed tiles after %s', async (_name, fetchTile) => {
  jest.mocked(fetch).mockImplementation(fetchTile);

  await renderMap();

  expect(props.onTileError).toHaveBeenCalledTimes(1);
});
