/**
 * Reduces `text` to lower-case words without accents or hyphens, so that "Kündigung",
 * "Kuendigung" and "Kundigung" are equal, as are "co-determination" and "codetermination".
 */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u00ad\u2010-\u2015'’-]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/([aou])e+/g, '$1')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}
