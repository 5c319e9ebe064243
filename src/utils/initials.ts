/** Returns the first letters of the first and last name. Titles such as "Dr." are skipped. */
export function getInitials(name: string): string {
  const letters = name
    .split(/\s+/)
    .filter(word => word !== '' && !word.includes('.'))
    .map(word => Array.from(word)[0]);
  return letters
    .filter((_letter, index) => index === 0 || index === letters.length - 1)
    .join('')
    .toUpperCase();
}
