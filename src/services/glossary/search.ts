import Fuse, { type IFuseOptions } from 'fuse.js';

import type { GlossaryEntry } from './entries';
import { foldText } from './text-folding';

interface SearchRecord {
  entry: GlossaryEntry;
  term: string;
  translation: string;
  fullText: string;
}

const fuseOptions: IFuseOptions<SearchRecord> = {
  keys: [{ name: 'term', weight: 3 }, 'translation'],
  // Allows one typing error from five letters, and two from ten.
  threshold: 0.22,
  // A match anywhere in a long compound counts, but one at the start ranks higher.
  distance: 2000,
};

/** Drops the spaces too, since people split and join compounds freely. */
function foldName(name: string): string {
  return foldText(name).replace(/ /g, '');
}

/** Matches a number only as a whole, so that "§ 9" does not find § 99. */
function containsWord(fullText: string, word: string): boolean {
  return fullText.includes(/^\d+$/.test(word) ? ` ${word} ` : word);
}

/**
 * Indexes `entries` and returns a search function. Its results start with fuzzy matches of the
 * term in either language, followed by entries whose text contains every word of the query.
 * Fuzzy matching of the definitions would be slow, and would match nearly every entry.
 */
export function createGlossarySearch(
  entries: readonly GlossaryEntry[],
): (query: string) => GlossaryEntry[] {
  const records = entries.map(entry => ({
    entry,
    term: foldName(entry.term),
    translation: foldName(entry.translation ?? ''),
    fullText: ` ${foldText(
      [entry.term, entry.definition, entry.reference].join(' '),
    )} `,
  }));
  const fuse = new Fuse(records, fuseOptions);

  return query => {
    const foldedQuery = foldText(query);
    if (foldedQuery === '') {
      return [];
    }
    const words = foldedQuery.split(' ');
    const termMatches = fuse.search(words.join('')).map(({ item }) => item);
    const textMatches = records.filter(({ fullText }) =>
      words.every(word => containsWord(fullText, word)),
    );
    return [...new Set([...termMatches, ...textMatches])].map(
      ({ entry }) => entry,
    );
  };
}
