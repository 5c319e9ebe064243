const SOFT_HYPHEN = '\u00ad';
const LONG_WORD = /[A-Za-zÄÖÜäöüß]{20,}/g;
const COMPOUND_PART =
  /([a-zäöüß]{3})(?=anspruch|ausschuss|bedingung|behindert|gesetz|grundsätze|management|ordnung|pflicht|recht(?!ig)|schutz|verbot|vereinbarung|verfahren|verfassung|versammlung|vertret|verweigerung)/g;

/**
 * Marks where the field's long German compounds may break. iOS does not hyphenate, and
 * would break "Schwerbehindertenvertretung" at any letter.
 */
export function addSoftHyphens(text: string): string {
  return text.replace(LONG_WORD, word =>
    word.replace(COMPOUND_PART, `$1${SOFT_HYPHEN}`),
  );
}
