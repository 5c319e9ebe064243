import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createDeferredReply, fail } from '../../../test/fakes/fake-server';
import { createFakeServices } from '../../../test/fakes/fake-services';
import { flushReplies } from '../../../test/flush-replies';
import { pressControl } from '../../../test/form-input';
import { renderApp } from '../../../test/render-app';

const venues = [
  ['Hamburg', 53.5511, 9.9937],
  ['Aachen', 50.7753, 6.0839],
  ['Cologne', 50.9375, 6.9603],
  ['Bonn', 50.7374, 7.0982],
].map(([city, lat, lng]) => ({
  id: `venue-${city}`,
  city,
  postcode: '00000',
  lat,
  lng,
  upcomingSeminarCount: 3,
}));

function renderMap({ reply = venues, ...options } = {}) {
  return renderApp({
    tab: 'Map',
    replies: { 'GET /venues': reply },
    ...options,
  });
}

function enterPostcode(text) {
  fireEvent.changeText(screen.getByLabelText('Postal code'), text);
}

function listCities() {
  return within(screen.getByLabelText('Locations'))
    .getAllByText(/^[A-Z]/)
    .map(text => text.props.children);
}

describe('the radius search', () => {
  test('without a centre, all venues are listed by name', async () => {
    await renderMap();

    expect(listCities()).toEqual(['Aachen', 'Bonn', 'Cologne', 'Hamburg']);
  });

  test.each(['50667', ' 50 667', 'D-50667 Köln'])(
    '"%s" lists the venues around Cologne, nearest first',
    async text => {
      await renderMap();

      enterPostcode(text);

      expect(listCities()).toEqual(['Cologne', 'Bonn', 'Aachen']);
      expect(screen.getByDisplayValue('50667 Köln')).toBeOnTheScreen();
    },
  );

  test('the radius limits the pins and sizes the circle', async () => {
    await renderMap();
    enterPostcode('50667');

    fireEvent.press(screen.getByRole('radio', { name: '50 km' }));

    expect(screen.getByTestId('venue-map').props).toMatchObject({
      pins: [{ id: 'venue-Cologne' }, { id: 'venue-Bonn' }],
      circle: { radiusKm: 50 },
    });
  });

  test('a postcode missing from the data is marked as approximate', async () => {
    await renderMap();

    enterPostcode('99090');

    expect(screen.getByText(/a point near Erfurt/)).toBeOnTheScreen();
  });

  test('an unknown postcode shows an error and drops the old circle', async () => {
    await renderMap();
    enterPostcode('50667');

    enterPostcode('00000');

    expect(
      screen.getByText(/We do not know this postal code/),
    ).toBeOnTheScreen();
    expect(screen.getByTestId('venue-map').props.circle).toBeNull();
  });

  test('submitting fewer than five digits shows an error', async () => {
    await renderMap();
    enterPostcode('506');

    fireEvent(screen.getByLabelText('Postal code'), 'submitEditing');

    expect(
      screen.getByText('A postal code has five digits.'),
    ).toBeOnTheScreen();
  });

  test('an empty radius offers the smallest one that reaches a venue', async () => {
    await renderMap();
    enterPostcode('28195');
    fireEvent.press(screen.getByRole('radio', { name: '25 km' }));
    expect(screen.getByText('No locations within 25 km')).toBeOnTheScreen();

    await pressControl('Search within 100 km');

    expect(listCities()).toEqual(['Hamburg']);
  });

  test('when no radius reaches a venue, all of them are offered', async () => {
    await renderMap();
    enterPostcode('80331');

    await pressControl('Show all locations');

    expect(listCities()).toHaveLength(venues.length);
  });
});

describe("the phone's position", () => {
  test('replaces the postcode as the centre', async () => {
    await renderMap();
    enterPostcode('20095');

    await pressControl('Search from my position');

    expect(screen.getByDisplayValue('Current position')).toBeOnTheScreen();
    expect(listCities()).toEqual(['Cologne', 'Bonn', 'Aachen']);
  });

  test('a denied permission leads to the system settings', async () => {
    const { services } = await renderMap();
    services.permissions.statuses.location = 'denied';

    await pressControl('Search from my position');
    await pressControl('Open settings');

    expect(services.permissions.openSettings).toHaveBeenCalled();
    expect(services.geolocation.getCurrentPosition).not.toHaveBeenCalled();
  });

  test('is looked up on returning from the settings with the permission', async () => {
    const { services } = await renderMap();
    services.permissions.statuses.location = 'denied';
    await pressControl('Search from my position');
    services.permissions.statuses.location = 'granted';

    await act(() => AppState.addEventListener.mock.lastCall[1]('active'));

    expect(listCities()).toEqual(['Cologne', 'Bonn', 'Aachen']);
  });

  test('a failed lookup is explained and keeps the results', async () => {
    const { services } = await renderMap();
    services.geolocation.getCurrentPosition.mockResolvedValue(null);
    enterPostcode('20095');

    await pressControl('Search from my position');

    expect(screen.getByText(/position could not be found/)).toBeOnTheScreen();
    expect(listCities()).toEqual(['Hamburg']);
  });

  test('a late result does not replace a postcode typed meanwhile', async () => {
    const { services } = await renderMap();
    const position = createDeferredReply();
    services.geolocation.getCurrentPosition.mockReturnValue(position.promise);
    await pressControl('Search from my position');
    enterPostcode('20095');

    await act(async () => position.resolve({ lat: 50.94, lng: 6.96 }));

    expect(listCities()).toEqual(['Hamburg']);
  });
});

test.each([
  ['pin', () => screen.getByLabelText('Bonn, 3 seminars')],
  ['row', () => screen.getByText('Bonn')],
])('a %s opens Search filtered to its venue', async (_name, getTarget) => {
  const { server, navigation } = await renderMap();

  fireEvent.press(getTarget());
  await flushReplies();

  expect(navigation.getCurrentRoute().name).toBe('Search');
  expect(server.listRequests('GET /seminars').at(-1).params.venues).toEqual([
    'venue-Bonn',
  ]);
});

describe('without the map', () => {
  test('failed tiles leave the list, and can be retried', async () => {
    await renderMap();
    fireEvent(screen.getByTestId('venue-map'), 'tileError');
    expect(screen.queryByTestId('venue-map')).not.toBeOnTheScreen();
    expect(listCities()).toHaveLength(venues.length);

    await pressControl('Retry');

    expect(screen.getByTestId('venue-map')).toBeOnTheScreen();
  });

  test('tiles that failed offline return with the connection', async () => {
    const { services } = await renderMap();
    act(() => services.connectivity.setConnected(false));
    fireEvent(screen.getByTestId('venue-map'), 'tileError');

    act(() => services.connectivity.setConnected(true));
    await flushReplies();

    expect(screen.getByTestId('venue-map')).toBeOnTheScreen();
  });

  test('a build without map keys still searches by radius', async () => {
    await renderMap({ services: { ...createFakeServices(), VenueMap: null } });

    enterPostcode('20095');

    expect(screen.getByText(/map is not available/)).toBeOnTheScreen();
    expect(listCities()).toEqual(['Hamburg']);
  });
});

describe('loading the venues', () => {
  test('a skeleton shows until the reply', async () => {
    await renderMap({ reply: createDeferredReply().promise });

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('a failure can be retried', async () => {
    const { server } = await renderMap({ reply: fail(500) });
    server.reply({ 'GET /venues': venues });

    await pressControl('Retry');

    expect(listCities()).toHaveLength(venues.length);
  });

  test('an empty catalogue is explained', async () => {
    await renderMap({ reply: [] });

    expect(screen.getByText('No locations yet')).toBeOnTheScreen();
  });

  test('the search works after an offline restart', async () => {
    const { store, services } = await renderMap();
    await store.flush();
    screen.unmount();
    await renderMap({ services, isServerDown: true });

    enterPostcode('20095');

    expect(screen.getByText('You are offline')).toBeOnTheScreen();
    expect(listCities()).toEqual(['Hamburg']);
  });
});
