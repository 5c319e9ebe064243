import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildSeminar, buildSeminarPage } from '../../../../test/builders';
import { fail } from '../../../../test/fakes/fake-server';
import { flushReplies } from '../../../../test/flush-replies';
import { pressControl } from '../../../../test/form-input';
import { renderApp } from '../../../../test/render-app';
import { searchRestrictedToVenue } from '../../../redux/slices/search-slice';
import { resolveDateRange } from '../../../services/search/date-range';

const topics = [{ id: 'topic-1', name: 'Labour law' }];
const venues = [
  ['berlin-1', 'Berlin', '10115'],
  ['berlin-2', 'Berlin', '14193'],
  ['hamburg', 'Hamburg', '22297'],
  ['munich', 'München', '80331'],
].map(([id, city, postcode]) => ({
  id,
  city,
  postcode,
  upcomingSeminarCount: 7,
}));

async function renderFilters(replies = {}) {
  const context = await renderApp({
    replies: {
      'GET /topics': topics,
      'GET /venues': venues,
      'GET /seminars': buildSeminarPage([buildSeminar()]),
      ...replies,
    },
  });
  return {
    ...context,
    getLastSearch: () =>
      context.server.listRequests('GET /seminars').at(-1).params,
  };
}

test('choosing a topic searches for it and names it on the chip', async () => {
  const { getLastSearch } = await renderFilters();

  await pressControl('Topic: All topics');
  await pressControl('Labour law', 'radio');

  expect(getLastSearch().topic).toBe('topic-1');
  expect(
    screen.getByLabelText('Topic: Labour law', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('topics that failed to load can be loaded from the sheet', async () => {
  const { server } = await renderFilters({ 'GET /topics': fail(500) });
  await pressControl('Topic: All topics');
  server.reply({ 'GET /topics': topics });

  await pressControl('Retry');

  expect(screen.getByRole('radio', { name: 'Labour law' })).toBeOnTheScreen();
});

describe('locations', () => {
  test('several can be selected, and the sheet counts the results', async () => {
    const { getLastSearch } = await renderFilters();
    await pressControl('Location: All locations');

    await pressControl(/München/, 'checkbox');
    await pressControl(/Hamburg/, 'checkbox');

    expect(getLastSearch().venues).toEqual(['hamburg', 'munich']);
    expect(screen.getByText('Show 1 seminar')).toBeOnTheScreen();
  });

  test.each(['münchen', 'MÜNCHEN', 'Muenchen', 'munchen', '803'])(
    '%j finds München alone',
    async text => {
      await renderFilters();
      await pressControl('Location: All locations');

      fireEvent.changeText(screen.getByLabelText('City or postal code'), text);

      expect(screen.getByRole('checkbox')).toHaveTextContent(/München/);
    },
  );

  test('two venues in one city differ by their postcodes', async () => {
    await renderFilters();

    await pressControl('Location: All locations');

    expect(screen.getByText('Berlin (10115)')).toBeOnTheScreen();
    expect(screen.getByText('Berlin (14193)')).toBeOnTheScreen();
  });

  test('a venue from the map replaces all other filters', async () => {
    const { store, getLastSearch } = await renderFilters();
    await pressControl('Online', 'radio');

    await act(async () => store.dispatch(searchRestrictedToVenue('hamburg')));
    await flushReplies();

    expect(getLastSearch()).toMatchObject({
      venues: ['hamburg'],
      format: null,
    });
    expect(screen.getByLabelText('Location: Hamburg')).toBeOnTheScreen();
  });
});

describe('dates', () => {
  test('a preset is sent as dates', async () => {
    const { getLastSearch } = await renderFilters();
    await pressControl('Dates: Any time');

    await pressControl('Next 3 months', 'radio');

    expect(getLastSearch()).toMatchObject(resolveDateRange({ monthCount: 3 }));
  });

  test('the end cannot be picked before the start', async () => {
    await renderFilters();
    await pressControl('Dates: Any time');
    await pressControl('From: Any date');
    fireEvent(screen.getByTestId('date-picker'), 'change', '2099-03-01');

    await pressControl('Until: Any date');

    expect(screen.getByTestId('date-picker').props).toMatchObject({
      value: '2099-03-01',
      minimumDate: '2099-03-01',
    });
  });

  test('a picked date is sent, and the other end stays open', async () => {
    const { getLastSearch } = await renderFilters();
    await pressControl('Dates: Any time');
    await pressControl('Until: Any date');

    fireEvent(screen.getByTestId('date-picker'), 'change', '2099-03-31');
    await flushReplies();

    expect(getLastSearch()).toMatchObject({ from: null, to: '2099-03-31' });
  });
});
