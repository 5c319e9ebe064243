import type { Language } from '../../i18n/language';
import type { Schemas } from '../api/types';
import { foldText } from '../../utils/text-folding';

/** The fields that the bundled terms share with the rows of `GET /glossary`. */
export type GlossaryRow = Omit<Schemas['GlossaryTermPublic'], 'updatedAt'>;

/** A term as shown in one language. */
export interface GlossaryEntry {
  key: string;
  term: string;
  definition: string;
  reference: string | null;
  /** The term's name in the other language. */
  translation: string | null;
}

/** Returns the entries for `language` in alphabetical order. */
export function listEntries(
  rows: readonly GlossaryRow[],
  language: Language,
): GlossaryEntry[] {
  const translationsByKey = new Map(
    rows
      .filter(row => row.language !== language && row.key !== null)
      .map(row => [row.key, row.term]),
  );
  const { compare } = new Intl.Collator(language);

  return rows
    .filter(row => row.language === language)
    .map(({ id, key, term, definition, reference }) => ({
      // The back office may insert a row without a key.
      key: key ?? id,
      term,
      definition,
      reference,
      translation: translationsByKey.get(key) ?? null,
    }))
    .sort((first, second) => compare(first.term, second.term));
}

export interface GlossarySection {
  letter: string;
  entries: GlossaryEntry[];
}

/** Returns the letter that `entry` is filed under: U for Ü, and "#" for a digit. */
export function getInitial(entry: GlossaryEntry): string {
  return /^[a-z]/.exec(foldText(entry.term))?.[0].toUpperCase() ?? '#';
}

/** Keeps the order of `entries`. */
export function groupByInitial(
  entries: readonly GlossaryEntry[],
): GlossarySection[] {
  const sectionsByLetter = new Map<string, GlossarySection>();
  for (const entry of entries) {
    const letter = getInitial(entry);
    const section = sectionsByLetter.get(letter) ?? { letter, entries: [] };
    section.entries.push(entry);
    sectionsByLetter.set(letter, section);
  }
  return [...sectionsByLetter.values()];
}
