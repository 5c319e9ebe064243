import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildSeminar,
  buildSeminarDetail,
  buildSeminarPage,
  buildTime,
  buildUpdatedAt,
} from '../../../test/builders';
import { createDeferredReply, fail } from '../../../test/fakes/fake-server';
import { flushReplies } from '../../../test/flush-replies';
import { pressControl } from '../../../test/form-input';
import { renderApp } from '../../../test/render-app';

const labourLaw = buildSeminar();
const shiftWork = buildSeminar({
  id: 'seminar-2',
  code: 'AZ-1801',
  title: 'Shift work',
});

function renderSearch(replies = {}, options = {}) {
  return renderApp({
    replies: { 'GET /seminars': buildSeminarPage([labourLaw]), ...replies },
    ...options,
  });
}

async function submitText(text) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  await flushReplies();
}

test('a card opens its seminar', async () => {
  const { navigation } = await renderSearch();

  fireEvent.press(screen.getByText('Labour law basics'));
  await flushReplies();

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'SeminarDetail',
    params: { seminarId: 'seminar-1' },
  });
});

test('a card follows the live number of free places', async () => {
  const { socket } = await renderSearch();

  await act(async () =>
    socket.send(
      'seminar:updated',
      buildSeminar({ freePlaces: 1, updatedAt: buildUpdatedAt(2) }),
    ),
  );

  expect(screen.getByText('Only 1 place left')).toBeOnTheScreen();
});

describe('free text', () => {
  test('typing sends one request, after a pause', async () => {
    const { server } = await renderSearch();
    server.reply({ 'GET /seminars': buildSeminarPage([shiftWork]) });

    for (const text of ['s', 'shi', 'shift ']) {
      fireEvent.changeText(screen.getByRole('searchbox'), text);
    }
    await screen.findByText('Shift work');

    expect(
      server.listRequests('GET /seminars').map(request => request.params.q),
    ).toEqual([undefined, 'shift']);
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('shift ');
  });

  test.each(['br 1042', 'gremio://seminars/BR-1042'])(
    '%s finds a past seminar',
    async text => {
      await renderSearch({
        'GET /seminars': buildSeminarPage([]),
        'GET /seminars/by-code/BR-1042': buildSeminarDetail({
          startAt: buildTime(-10),
          endAt: buildTime(-8),
        }),
      });

      await submitText(text);

      expect(screen.getByText('Found by its code, BR-1042')).toBeOnTheScreen();
      expect(screen.getByText('Has taken place')).toBeOnTheScreen();
    },
  );

  test('text that only resembles a code lists its text matches', async () => {
    await renderSearch();

    await submitText('SGB 178');

    expect(screen.getByText('1 seminar')).toBeOnTheScreen();
  });

  test('without a match, the reset button clears the text and lists all seminars', async () => {
    await renderSearch({
      'GET /seminars': ({ params }) =>
        buildSeminarPage(params.q ? [] : [labourLaw]),
    });
    await submitText('astronomy');
    expect(screen.getByText('No seminars match')).toBeOnTheScreen();

    await pressControl('Reset filters');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
    expect(screen.getByText('Labour law basics')).toBeOnTheScreen();
  });
});

describe('changing a filter', () => {
  test('the previous cards stay, without their count, while the new ones load', async () => {
    const { server } = await renderSearch();
    server.reply({ 'GET /seminars': createDeferredReply().promise });

    await pressControl('Online', 'radio');

    expect(screen.getByText('Labour law basics')).toBeOnTheScreen();
    expect(screen.getByText('Searching…')).toBeOnTheScreen();
    expect(screen.queryByText('1 seminar')).toBeNull();
  });

  test('the previous cards disappear when the new search fails', async () => {
    const { server } = await renderSearch();
    server.setDown(true);

    await pressControl('Online', 'radio');

    expect(screen.getByText('You are offline')).toBeOnTheScreen();
    expect(screen.queryByText('Labour law basics')).toBeNull();
  });

  test('a late response for earlier filters is not shown', async () => {
    const { server } = await renderSearch();
    const onlineReply = createDeferredReply();
    server.reply({ 'GET /seminars': onlineReply.promise });
    await pressControl('Online', 'radio');
    server.reply({ 'GET /seminars': buildSeminarPage([labourLaw]) });
    await pressControl('In person', 'radio');

    onlineReply.resolve(buildSeminarPage([shiftWork]));
    await flushReplies();

    expect(screen.queryByText('Shift work')).toBeNull();
  });
});

describe('paging', () => {
  const firstPage = buildSeminarPage([labourLaw], {
    nextCursor: 'page-2',
    totalCount: 2,
  });
  const replyWithSecondPage =
    secondPage =>
    ({ params }) =>
      params.cursor ? secondPage : firstPage;

  test('a seminar that is on two pages is listed once', async () => {
    await renderSearch({
      'GET /seminars': replyWithSecondPage(
        buildSeminarPage([labourLaw, shiftWork], { totalCount: null }),
      ),
    });

    expect(await screen.findByText('Shift work')).toBeOnTheScreen();
    expect(screen.getAllByText('Labour law basics')).toHaveLength(1);
    expect(screen.getByText('2 seminars, by date')).toBeOnTheScreen();
  });

  test('a failed page keeps the cards, and Retry appends it', async () => {
    const { server } = await renderSearch({
      'GET /seminars': replyWithSecondPage(fail(503, 'service_unavailable')),
    });
    await screen.findByText(/The service is busy/);
    server.reply({
      'GET /seminars': replyWithSecondPage(buildSeminarPage([shiftWork])),
    });

    await pressControl('Retry');

    expect(screen.getByText('Labour law basics')).toBeOnTheScreen();
    expect(screen.getByText('Shift work')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('Retry repeats a failed first search', async () => {
    const { server } = await renderSearch({ 'GET /seminars': fail(500) });
    server.reply({ 'GET /seminars': buildSeminarPage([labourLaw]) });

    await pressControl('Retry');

    expect(screen.getByText('Labour law basics')).toBeOnTheScreen();
  });

  test('a refused refresh keeps the cards and says so', async () => {
    const { server, socket } = await renderSearch();
    server.reply({ 'GET /seminars': fail(500) });

    await act(async () => socket.send('resync'));
    await flushReplies();

    expect(screen.getByText(/could not be updated/)).toBeOnTheScreen();
    expect(screen.getByText('Labour law basics')).toBeOnTheScreen();
  });

  test('an offline start shows the last filters with their results', async () => {
    const { store, services } = await renderSearch();
    await submitText('labour');
    await store.flush();
    screen.unmount();

    await renderApp({ services, isServerDown: true });

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('labour');
    expect(screen.getByText('Labour law basics')).toBeOnTheScreen();
    expect(screen.getByText('You are offline')).toBeOnTheScreen();
  });
});
