import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildSeminar,
  buildSeminarDetail,
  buildSeminarPage,
  buildUpdatedAt,
} from '../../test/builders';
import { createDeferredReply } from '../../test/fakes/fake-server';
import { flushReplies } from '../../test/flush-replies';
import { pressControl } from '../../test/form-input';
import { renderApp } from '../../test/render-app';
import * as seminarCardModule from '../components/cards/SeminarCard';

const seminars = [1, 2, 3].map(number =>
  buildSeminar({ id: `seminar-${number}`, title: `Course ${number}` }),
);
const firstPage = buildSeminarPage(seminars);
const nearlyFull = {
  ...seminars[0],
  freePlaces: 2,
  updatedAt: buildUpdatedAt(2),
};

function renderSearch(replies = {}) {
  return renderApp({ replies: { 'GET /seminars': firstPage, ...replies } });
}

async function sendEvent(socket, event, payload) {
  act(() => socket.send(event, payload));
  await flushReplies();
}

afterEach(() => jest.restoreAllMocks());

test('after a restart, the first list is there before the server has answered', async () => {
  const { store, services } = await renderSearch();
  await store.flush();
  screen.unmount();

  await renderApp({
    services,
    replies: { 'GET /seminars': createDeferredReply().promise },
  });

  expect(screen.getByText('Course 3')).toBeOnTheScreen();
});

test('one live event renders one row of the results', async () => {
  const renderCard = jest.spyOn(seminarCardModule, 'SeminarCard');
  const { socket } = await renderSearch();
  renderCard.mockClear();

  await sendEvent(socket, 'seminar:updated', nearlyFull);

  expect(screen.getByText('Only 2 places left')).toBeOnTheScreen();
  expect(renderCard.mock.calls.map(([props]) => props.seminar.id)).toEqual([
    'seminar-1',
  ]);
});

test('a card on screen is live beyond the 200th result', async () => {
  const manySeminars = Array.from({ length: 300 }, (_, index) =>
    buildSeminar({ id: `seminar-${index}`, title: `Course ${index}` }),
  );
  const { socket } = await renderSearch({
    'GET /seminars': buildSeminarPage(manySeminars),
  });
  await act(socket.accept);

  fireEvent.scroll(screen.getByText('Course 0'), {
    nativeEvent: { contentOffset: { x: 0, y: 25_000 } },
  });
  await screen.findByText('Course 250');
  await flushReplies();

  expect(socket.getSubscribedSeminarIds()).toContain('seminar-250');
});

test('a late page of results does not undo a live event', async () => {
  const { server, socket } = await renderSearch();
  const reply = createDeferredReply();
  server.reply({ 'GET /seminars': reply.promise });
  await sendEvent(socket, 'resync');
  await sendEvent(socket, 'seminar:updated', nearlyFull);

  reply.resolve(firstPage);
  await flushReplies();

  expect(screen.getByText('Only 2 places left')).toBeOnTheScreen();
});

test('a late event does not undo a newer one', async () => {
  const { socket } = await renderSearch();
  await sendEvent(socket, 'seminar:updated', {
    ...nearlyFull,
    freePlaces: 1,
    updatedAt: buildUpdatedAt(3),
  });

  await sendEvent(socket, 'seminar:updated', nearlyFull);

  expect(screen.getByText('Only 1 place left')).toBeOnTheScreen();
});

test("a card shows what the seminar's page has learnt since", async () => {
  await renderSearch({
    'GET /seminars/seminar-1': buildSeminarDetail(nearlyFull),
  });
  await pressControl(/^Course 1/);

  await pressControl('Back');

  expect(screen.getByText('Only 2 places left')).toBeOnTheScreen();
});

test.each([
  ['an edit', { updatedAt: buildUpdatedAt(2) }, 1],
  ['a booking by someone else', nearlyFull, 0],
])(
  'after %s, an open seminar is fetched again only if necessary',
  async (_name, changes, expectedRequestCount) => {
    const { server, socket } = await renderSearch({
      'GET /seminars/seminar-1': buildSeminarDetail(seminars[0]),
    });
    await pressControl(/^Course 1/);
    server.requests.length = 0;

    await sendEvent(socket, 'seminar:updated', { ...seminars[0], ...changes });

    expect(server.listRequests('GET /seminars/seminar-1')).toHaveLength(
      expectedRequestCount,
    );
  },
);
