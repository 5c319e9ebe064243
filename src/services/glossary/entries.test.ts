import { bundledRows } from './bundled-rows';
import { groupByInitial, listEntries } from './entries';
import { findRelatedEntries } from './related-entries';

function buildRow(term, overrides = {}) {
  return {
    id: `id-${term}`,
    key: null,
    language: 'de',
    term,
    definition: 'Eine Erklärung.',
    reference: null,
    ...overrides,
  };
}

describe.each(['de', 'en'])('the bundled glossary in %s', language => {
  const entries = listEntries(bundledRows, language);

  test('has at least 80 terms', () => {
    expect(entries.length).toBeGreaterThanOrEqual(80);
  });

  test.each(['key', 'term'])('has no duplicate %s', field => {
    expect(new Set(entries.map(entry => entry[field])).size).toBe(
      entries.length,
    );
  });

  test('has a definition and a translation for every term', () => {
    expect(
      entries.filter(entry => !entry.definition || !entry.translation),
    ).toEqual([]);
  });
});

test('an English entry names the German term', () => {
  expect(listEntries(bundledRows, 'en')).toContainEqual(
    expect.objectContaining({
      term: 'Co-determination',
      translation: 'Mitbestimmung',
    }),
  );
});

test('rows without a key are identified by id and are not paired', () => {
  const rows = [buildRow('Pause'), buildRow('Shift', { language: 'en' })];

  expect(listEntries(rows, 'de')).toMatchObject([
    { key: 'id-Pause', translation: null },
  ]);
});

test('sections file umlauts under their base letter and digits under #', () => {
  const rows = ['Urlaub', 'Arbeit', 'Überstunden', '4-Tage-Woche', 'Änderung'];

  const sections = groupByInitial(
    listEntries(
      rows.map(term => buildRow(term)),
      'de',
    ),
  );

  expect(sections).toMatchObject([
    { letter: '#', entries: [{ term: '4-Tage-Woche' }] },
    { letter: 'A', entries: [{ term: 'Änderung' }, { term: 'Arbeit' }] },
    { letter: 'U', entries: [{ term: 'Überstunden' }, { term: 'Urlaub' }] },
  ]);
});

test('related entries are the specific terms that a definition mentions', () => {
  const entries = listEntries(bundledRows, 'de');
  const entry = entries.find(({ key }) => key === 'operational-change');

  expect(findRelatedEntries(entry, entries).map(({ term }) => term)).toEqual([
    'Interessenausgleich',
    'Sozialplan',
  ]);
});
