import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildSeminar,
  buildSeminarDetail,
  buildSeminarPage,
  buildTime,
} from '../../../test/builders';
import { fail } from '../../../test/fakes/fake-server';
import { flushReplies } from '../../../test/flush-replies';
import { pressControl } from '../../../test/form-input';
import { renderApp } from '../../../test/render-app';
import { MAX_WATCHLIST_SIZE } from '../../services/watchlist/watchlist-rules';

const seminar = buildSeminar();

function buildReplies(seminars) {
  const items = seminars.map(item => ({ seminar: item }));
  return {
    'GET /seminars': buildSeminarPage([seminar]),
    'GET /watchlist': items,
  };
}

function renderWatchlist(seminars, options = {}) {
  return renderApp({
    tab: 'Watchlist',
    isSignedIn: true,
    replies: buildReplies(seminars),
    ...options,
  });
}

test('signed out, a watched seminar is listed and readable after an offline restart', async () => {
  const { store, services } = await renderApp({
    replies: {
      ...buildReplies([]),
      'GET /seminars/seminar-1': buildSeminarDetail(),
    },
  });
  await pressControl('Add to watchlist: Labour law basics');
  await store.flush();
  screen.unmount();
  await renderApp({ tab: 'Watchlist', services, isServerDown: true });

  fireEvent.press(screen.getByText('Labour law basics'));
  await flushReplies();

  expect(screen.getByText(/rights and duties/)).toBeOnTheScreen();
});

test('current seminars come first by date, then past and cancelled ones', async () => {
  await renderWatchlist(
    [
      { title: 'Course past', startAt: buildTime(-9), endAt: buildTime(-8) },
      { title: 'Course later', startAt: buildTime(20) },
      { title: 'Course cancelled', state: 'cancelled' },
      { title: 'Course sooner', startAt: buildTime(10) },
    ].map(fields => buildSeminar({ id: fields.title, ...fields })),
  );

  expect(
    screen.getAllByText(/^Course|^Past or/).map(text => text.props.children),
  ).toEqual([
    'Course sooner',
    'Course later',
    'Past or cancelled',
    'Course cancelled',
    'Course past',
  ]);
});

test('Undo restores a removed seminar', async () => {
  const { server } = await renderWatchlist([seminar]);
  server.setDown(true);
  await pressControl('Remove from watchlist: Labour law basics');
  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();

  await pressControl('Undo');

  expect(screen.getByText('Labour law basics')).toBeOnTheScreen();
});

test("opening the tab shows another phone's addition", async () => {
  const { server, navigation } = await renderWatchlist([]);
  await pressControl('Find a seminar');
  server.reply(buildReplies([buildSeminar({ id: 'other', title: 'Shifts' })]));

  act(() => navigation.navigate('Tabs', { screen: 'Watchlist' }));
  await flushReplies();

  expect(screen.getByText('Shifts')).toBeOnTheScreen();
});

test("an account's list that failed to load is not shown as empty", async () => {
  await renderWatchlist([], { replies: { 'GET /watchlist': fail(500) } });

  expect(screen.getByText('That did not load')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing saved yet')).toBeNull();
});

test('a full watchlist refuses another seminar and names the limit', async () => {
  const seminars = Array.from({ length: MAX_WATCHLIST_SIZE }, (_, index) =>
    buildSeminar({ id: `watched-${index}`, state: 'cancelled' }),
  );
  await renderWatchlist(seminars, { tab: 'Search' });

  await pressControl('Add to watchlist: Labour law basics');

  expect(screen.getByText(/holds 500 seminars at most/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Add to watchlist/)).toBeOnTheScreen();
});
