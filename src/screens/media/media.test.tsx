import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildTime } from '../../../test/builders';
import { flushReplies } from '../../../test/flush-replies';
import { pressControl } from '../../../test/form-input';
import { renderSeminar } from '../../../test/render-seminar';
import { DownloadError } from '../../platform/files';

const mediaRoute = 'GET /seminars/seminar-1/media';

function buildMediaList(signature) {
  return [
    ['photo', 'Group photo'],
    ['photo', 'Workshop'],
    ['flipchart', 'Results'],
  ].map(([kind, title], index) => ({
    id: `media-${index}`,
    kind,
    title,
    url: `https://gremio.test/media/${index}?signature=${signature}`,
    thumbUrl: null,
    publishedAt: buildTime(-1),
  }));
}

function renderCompletedSeminar(status = 'completed') {
  return renderSeminar({
    seminar: { startAt: buildTime(-5), endAt: buildTime(-3) },
    booking: { status },
    replies: { [mediaRoute]: buildMediaList('old') },
  });
}

async function openPhoto(name) {
  await pressControl(name);
  fireEvent(screen.getByTestId('photo-area'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
}

test('only a completed booking has a Media section', async () => {
  const { server } = await renderCompletedSeminar('booked');

  expect(screen.queryByText('Media')).not.toBeOnTheScreen();
  expect(server.listRequests(mediaRoute)).toHaveLength(0);
});

describe('photo viewer', () => {
  test('opens at the chosen photo', async () => {
    await renderCompletedSeminar();

    await openPhoto('Photo 2 of 2');

    expect(screen.getByLabelText('Workshop')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
  });

  test('Retry loads a failed photo from a renewed URL', async () => {
    const { server } = await renderCompletedSeminar();
    await openPhoto('Photo 1 of 2');
    fireEvent(screen.getByLabelText('Group photo'), 'error');
    server.reply({ [mediaRoute]: buildMediaList('new') });

    await pressControl('Retry');

    expect(await screen.findByLabelText('Group photo')).toHaveProp('source', {
      uri: 'https://gremio.test/media/0?signature=new',
    });
  });
});

describe('flipchart', () => {
  test('downloads from a renewed URL', async () => {
    const { server, services } = await renderCompletedSeminar();
    server.reply({ [mediaRoute]: buildMediaList('new') });

    await pressControl(/Results/);

    expect(await screen.findByTestId('pdf-viewer')).toBeOnTheScreen();
    expect(services.files.download.mock.lastCall[0].url).toContain(
      'signature=new',
    );
  });

  test('opens offline once it was downloaded', async () => {
    const { server, navigation } = await renderCompletedSeminar();
    await pressControl(/Results/);
    act(() => navigation.goBack());
    server.setDown(true);

    await pressControl(/available offline/);

    expect(await screen.findByTestId('pdf-viewer')).toBeOnTheScreen();
  });

  test('Retry replaces a stored copy that cannot be displayed', async () => {
    const { services } = await renderCompletedSeminar();
    await pressControl(/Results/);
    fireEvent(await screen.findByTestId('pdf-viewer'), 'error', 'unreadable');

    await pressControl('Retry');

    expect(await screen.findByTestId('pdf-viewer')).toBeOnTheScreen();
    expect(services.files.download).toHaveBeenCalledTimes(2);
  });

  test('says so when it was withdrawn', async () => {
    const { server } = await renderCompletedSeminar();
    server.reply({ [mediaRoute]: [] });

    await pressControl(/Results/);

    expect(
      await screen.findByText('This file is no longer available.'),
    ).toBeOnTheScreen();
  });
});

describe('document', () => {
  test('downloads with the access token, under a German file name', async () => {
    const { services } = await renderCompletedSeminar();

    await pressControl('Certificate');

    expect(services.files.download).toHaveBeenCalledWith(
      expect.objectContaining({
        url: 'https://gremio.test/bookings/booking-1/documents/certificate',
        headers: { Authorization: expect.stringMatching(/^Bearer /) },
        fileName: 'Teilnahmebescheinigung BR-1042.pdf',
      }),
    );
  });

  test('loads by itself when the connection returns', async () => {
    const { services } = await renderCompletedSeminar();
    act(() => services.connectivity.setConnected(false));
    services.files.download.mockRejectedValueOnce(new DownloadError(null));
    await pressControl('Certificate');

    act(() => services.connectivity.setConnected(true));

    expect(await screen.findByTestId('pdf-viewer')).toBeOnTheScreen();
  });

  test('can be shared after another app has shown it', async () => {
    const { services } = await renderCompletedSeminar();
    await pressControl('Certificate');
    fireEvent(screen.getByTestId('pdf-viewer'), 'openedExternally');

    await pressControl('Share or print');

    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({
        fileName: 'Teilnahmebescheinigung BR-1042.pdf',
      }),
      'application/pdf',
    );
  });

  test.each([
    [null, /may be out of date/],
    [404, /no longer available/],
  ])(
    'a repeated download that fails with status %s shows %s',
    async (status, expectedText) => {
      const { services, navigation } = await renderCompletedSeminar();
      await pressControl('Certificate');
      act(() => navigation.goBack());
      await flushReplies();
      services.files.download.mockRejectedValue(new DownloadError(status));

      await pressControl('Certificate');

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );
});
