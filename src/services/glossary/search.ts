import Fuse from 'fuse.js';

import type { GlossaryEntry } from './entries';
import { foldText } from '../../utils/text-folding';

interface SearchRecord {
  entry: GlossaryEntry;
  term: string;
  translation: string;
  fullText: string;
}

const nameFields = ['term', 'translation'] as const;
const LETTERS_PER_TYPING_ERROR = 5;
// Each permitted error costs Fuse another pass over every name.
const MAX_TYPING_ERROR_COUNT = 2;

/** Drops the spaces too, since people split and join compounds freely. */
function foldName(name: string): string {
  return foldText(name).replace(/ /g, '');
}

/** Ranks a match at the start of a name first, and among those the shortest name. */
function findExactNames(records: SearchRecord[], name: string): SearchRecord[] {
  return nameFields.flatMap(field =>
    records
      .filter(record => record[field].includes(name))
      .sort(
        (first, second) =>
          first[field].indexOf(name) - second[field].indexOf(name) ||
          first[field].length - second[field].length,
      ),
  );
}

function findSimilarNames(
  records: SearchRecord[],
  name: string,
): SearchRecord[] {
  const errorCount = Math.min(
    Math.floor(name.length / LETTERS_PER_TYPING_ERROR),
    MAX_TYPING_ERROR_COUNT,
  );
  const candidates = records.filter(record =>
    nameFields.some(field => record[field].length >= name.length - errorCount),
  );
  const fuse = new Fuse(candidates, {
    keys: [...nameFields],
    threshold: errorCount / name.length,
    ignoreLocation: true,
  });
  return fuse.search(name).map(({ item }) => item);
}

/** Matches a number only as a whole, so that "§ 9" does not find § 99. */
function findInFullText(records: SearchRecord[], text: string): SearchRecord[] {
  const words = text
    .split(' ')
    .map(word => (/^\d+$/.test(word) ? ` ${word} ` : word));
  return records.filter(({ fullText }) =>
    words.every(word => fullText.includes(word)),
  );
}

/**
 * Indexes `entries` and returns a search function. Its results start with the terms that contain
 * the query in either language or, failing that, resemble it. The entries whose text has every
 * word of the query follow. Fuzzy matching of definitions would find nearly every entry.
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

  return query => {
    const name = foldName(query);
    if (name === '') {
      return [];
    }
    const exactMatches = findExactNames(records, name);
    const matches = [
      ...(exactMatches.length > 0
        ? exactMatches
        : findSimilarNames(records, name)),
      ...findInFullText(records, foldText(query)),
    ];
    return [...new Set(matches)].map(({ entry }) => entry);
  };
}
