import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  buildSeminar,
  buildSeminarDetail,
  buildSeminarPage,
} from '../../../test/builders';
import { createDeferredReply, fail } from '../../../test/fakes/fake-server';
import { createFakeServices } from '../../../test/fakes/fake-services';
import { flushReplies } from '../../../test/flush-replies';
import { pressControl } from '../../../test/form-input';
import { renderApp } from '../../../test/render-app';

const LOOKUP_ROUTE = 'GET /seminars/by-code/BR-1042';

beforeEach(() => AppState.addEventListener.mockClear());

function renderScanner({ replies = {}, camera = 'undetermined' } = {}) {
  const services = createFakeServices();
  services.permissions.statuses.camera = camera;
  return renderApp({
    route: 'Scanner',
    services,
    replies: { [LOOKUP_ROUTE]: buildSeminarDetail(), ...replies },
  });
}

function getCamera() {
  return screen.getByTestId('scanner', { includeHiddenElements: true });
}

async function scanText(text) {
  fireEvent(getCamera(), 'scan', text);
  await flushReplies();
}

async function submitCode(text) {
  fireEvent.changeText(screen.getByLabelText('Seminar code'), text);
  await pressControl('Open seminar');
}

async function setAppState(status) {
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(status),
    ),
  );
  await flushReplies();
}

describe('scanning', () => {
  test('a code opens its seminar and stops the camera', async () => {
    const { navigation } = await renderScanner();

    await scanText('https://gremio.test/s/BR-1042');

    expect(navigation.getCurrentRoute().params).toEqual({
      seminarId: 'seminar-1',
    });
    expect(getCamera().props.isActive).toBe(false);
  });

  test('a second code is ignored while the first is looked up', async () => {
    const { server } = await renderScanner({
      replies: { [LOOKUP_ROUTE]: createDeferredReply().promise },
    });

    await scanText('BR-1042');
    await scanText('AZ-1801');

    expect(server.listRequests('GET /seminars/by-code/AZ-1801')).toEqual([]);
  });

  test('a lookup that ends after leaving the scanner opens nothing', async () => {
    const reply = createDeferredReply();
    const { navigation } = await renderScanner({
      replies: { [LOOKUP_ROUTE]: reply.promise },
    });
    await scanText('BR-1042');
    act(() => navigation.goBack());

    reply.resolve(buildSeminarDetail());
    await flushReplies();

    expect(navigation.getCurrentRoute().name).toBe('Search');
  });

  test("another site's QR code opens nothing", async () => {
    const { navigation, services } = await renderScanner();

    await scanText('https://other.test/s/BR-1042');

    expect(screen.getByText(/does not belong to a seminar/)).toBeOnTheScreen();
    expect(navigation.getCurrentRoute().name).toBe('Scanner');
    expect(services.externalLinks.openUrl).not.toHaveBeenCalled();
  });

  test('offline, a seminar that was listed before still opens', async () => {
    const { navigation, server } = await renderScanner({
      replies: { 'GET /seminars': buildSeminarPage([buildSeminar()]) },
    });
    server.setDown(true);

    await scanText('BR-1042');

    expect(navigation.getCurrentRoute().name).toBe('SeminarDetail');
  });

  test('offline, an unknown code is not reported as missing', async () => {
    const { server } = await renderScanner();
    server.setDown(true);

    await scanText('BR-1042');

    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  test('it stops in the background', async () => {
    await renderScanner();
    expect(getCamera().props.isActive).toBe(true);

    await setAppState('background');

    expect(getCamera().props.isActive).toBe(false);
  });

  test('the torch button appears for a camera with a torch, and switches it', async () => {
    await renderScanner();
    expect(screen.queryByLabelText('Turn the torch on')).toBeNull();
    fireEvent(getCamera(), 'ready', { hasTorch: true });

    fireEvent.press(screen.getByLabelText('Turn the torch on'));

    expect(getCamera().props.isTorchOn).toBe(true);
  });

  test('without a camera, the code field remains', async () => {
    await renderScanner();

    fireEvent(getCamera(), 'unavailable');

    expect(screen.getByText('No camera available')).toBeOnTheScreen();
    expect(screen.getByLabelText('Seminar code')).toBeOnTheScreen();
  });

  test('a denied permission leads to the settings', async () => {
    const { services } = await renderScanner({ camera: 'denied' });

    fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));

    expect(screen.queryByTestId('scanner')).toBeNull();
    expect(services.permissions.openSettings).toHaveBeenCalled();
  });

  test('it starts after the permission is granted in the settings, without another prompt', async () => {
    const { services } = await renderScanner({ camera: 'denied' });
    await setAppState('background');
    services.permissions.statuses.camera = 'granted';

    await setAppState('active');

    expect(getCamera().props.isActive).toBe(true);
    expect(services.permissions.request).toHaveBeenCalledTimes(1);
  });
});

describe('typing', () => {
  test('a code in lower case with a typographic dash opens its seminar', async () => {
    const { navigation } = await renderScanner({ camera: 'denied' });

    await submitCode(' br – 1042 ');

    expect(navigation.getCurrentRoute().name).toBe('SeminarDetail');
  });

  test('a malformed code shows the pattern', async () => {
    await renderScanner();

    await submitCode('1042');

    expect(screen.getByText(/Enter 2 to 4 letters/)).toBeOnTheScreen();
  });

  test('an unknown code shows "Seminar not found" and keeps the text', async () => {
    await renderScanner({
      replies: { [LOOKUP_ROUTE]: fail(404, 'seminar_not_found') },
    });

    await submitCode('BR-1042');

    expect(screen.getByText('Seminar not found')).toBeOnTheScreen();
    expect(screen.getByLabelText('Seminar code')).toHaveDisplayValue('BR-1042');
  });
});
