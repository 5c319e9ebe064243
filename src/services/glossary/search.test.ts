import { bundledRows } from './bundled-rows';
import { listEntries } from './entries';
import { createGlossarySearch } from './search';

function searchTerms(language, query) {
  const search = createGlossarySearch(listEntries(bundledRows, language));
  return search(query).map(({ term }) => term);
}

test.each([
  'co-determination',
  'Codetermination',
  'co determination',
  ' CO–DETERMINATION ',
  'co-determinaton',
  'Mitbestimmung',
])('"%s" finds Co-determination first', query => {
  expect(searchTerms('en', query)[0]).toBe('Co-determination');
});

test.each(['Kuendigung', 'KÜNDIGUNG', 'kundigung', 'Ku\u0308ndigung'])(
  '"%s" gives the same results as "Kündigung"',
  query => {
    const expectedTerms = searchTerms('de', 'Kündigung');

    expect(expectedTerms).toContain('Änderungskündigung');
    expect(searchTerms('de', query)).toEqual(expectedTerms);
  },
);

test.each([
  ['ausserordentliche', 'Außerordentliche Kündigung'],
  ['betriebsrat', 'Betriebsrat'],
  ['mit', 'Mitbestimmung'],
  ['Einigunsstele', 'Einigungsstelle'],
  ['SBV', 'Schwerbehindertenvertretung (SBV)'],
  ['Betriebs-Vereinbarung', 'Betriebsvereinbarung'],
])('"%s" ranks %s first', (query, expectedTerm) => {
  expect(searchTerms('de', query)[0]).toBe(expectedTerm);
});

test('a term ranks above the entries that only mention it', () => {
  const [firstTerm, ...otherTerms] = searchTerms('de', 'Sozialplan');

  expect(firstTerm).toBe('Sozialplan');
  expect(otherTerms).toContain('Abfindung');
});

test('a section number finds its entries and not those of longer numbers', () => {
  const terms = searchTerms('de', '§ 9 BetrVG');

  expect(terms).toContain('Betriebsrat');
  expect(terms).not.toContain('Zustimmungsverweigerung');
});

test.each(['xylophone', '?!', '(.*', '日本'])('"%s" finds nothing', query => {
  expect(searchTerms('en', query)).toEqual([]);
});
