import { fireEvent, screen } from '@testing-library/react-native';

import { createDeferredReply } from '../../../test/fakes/fake-server';
import { flushReplies } from '../../../test/flush-replies';
import { renderApp } from '../../../test/render-app';

function buildTerm(overrides = {}) {
  return {
    id: 'term-1',
    key: null,
    language: 'en',
    term: 'Job sharing',
    definition: 'Two people share one job.',
    reference: null,
    updatedAt: '2027-01-04T09:00:00+01:00',
    ...overrides,
  };
}

function renderGlossary(reply, options = {}) {
  return renderApp({
    route: 'Glossary',
    replies: { 'GET /glossary': reply },
    ...options,
  });
}

function searchFor(query) {
  fireEvent.changeText(screen.getByLabelText('Search the glossary'), query);
}

describe('the source of the terms', () => {
  test('the bundled terms show while the server has not replied', async () => {
    await renderGlossary(createDeferredReply().promise);

    expect(screen.getByText('Additional leave')).toBeOnTheScreen();
  });

  test('the bundled terms stay when the server has none', async () => {
    await renderGlossary([]);

    expect(screen.getByText('Additional leave')).toBeOnTheScreen();
  });

  test("the server's terms replace the bundled ones", async () => {
    await renderGlossary([buildTerm()]);

    expect(screen.getByText('Job sharing')).toBeOnTheScreen();
    expect(screen.queryByText('Additional leave')).not.toBeOnTheScreen();
  });

  test("the server's terms survive an offline restart", async () => {
    const { store, services } = await renderGlossary([buildTerm()]);
    await store.flush();
    screen.unmount();

    await renderGlossary(undefined, { services, isServerDown: true });

    expect(screen.getByText('Job sharing')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test('the jump index offers only the letters that have terms', async () => {
    await renderGlossary([
      buildTerm(),
      buildTerm({ id: 'term-2', term: 'Break' }),
    ]);

    const letters = screen.getAllByRole('button', { name: /^Jump to/ });

    expect(letters).toHaveLength(2);
    expect(letters[0]).toHaveTextContent('B');
    expect(letters[1]).toHaveTextContent('J');
  });

  test('a search shows only its matches', async () => {
    await renderGlossary([]);

    searchFor('quorum');

    expect(screen.getByText('1 term')).toBeOnTheScreen();
    expect(screen.getByText('Beschlussfähigkeit')).toBeOnTheScreen();
    expect(screen.queryByText('Additional leave')).not.toBeOnTheScreen();
  });

  test('a search without matches can be reset', async () => {
    await renderGlossary([]);
    searchFor('xylophone');
    expect(screen.getByText('No terms match')).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Show all terms' }));
    await flushReplies();

    expect(screen.getByText('Additional leave')).toBeOnTheScreen();
  });

  test('a term without a key opens its definition', async () => {
    await renderGlossary([buildTerm()]);

    fireEvent.press(screen.getByText('Job sharing'));

    expect(screen.getByText('Two people share one job.')).toBeOnTheScreen();
  });
});

describe('a term', () => {
  function renderTerm(termKey) {
    return renderGlossary([], { route: 'GlossaryTerm', params: { termKey } });
  }

  test('shows its German name and statutory reference', async () => {
    await renderTerm('co-determination');

    expect(screen.getByText('Mitbestimmung')).toBeOnTheScreen();
    expect(screen.getByText('§ 87 BetrVG')).toBeOnTheScreen();
  });

  test('links to the terms that its definition mentions', async () => {
    await renderTerm('co-determination');

    fireEvent.press(screen.getByText('Conciliation committee'));

    expect(screen.getByText('§§ 76, 76a BetrVG')).toBeOnTheScreen();
  });

  test('says so when the back office has removed it', async () => {
    await renderTerm('removed-term');

    expect(screen.getByText('Term not found')).toBeOnTheScreen();
  });
});
