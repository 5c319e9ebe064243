import type { Language } from '../../i18n/language';
import { foldText } from './text-folding';

/** The fields that the bundled terms share with the rows of `GET /glossary`. */
export interface GlossaryRow {
  id: string;
  key: string | null;
  language: Language;
  term: string;
  definition: string;
  reference: string | null;
}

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

/** Groups sorted `entries` by initial. Ü counts as U, and a digit as "#". */
export function groupByInitial(
  entries: readonly GlossaryEntry[],
): GlossarySection[] {
  const sectionsByLetter = new Map<string, GlossarySection>();
  for (const entry of entries) {
    const letter =
      /^[a-z]/.exec(foldText(entry.term))?.[0].toUpperCase() ?? '#';
    const section = sectionsByLetter.get(letter) ?? { letter, entries: [] };
    section.entries.push(entry);
    sectionsByLetter.set(letter, section);
  }
  return [...sectionsByLetter.values()];
}
