import { addSoftHyphens } from './hyphenation';

test.each([
  ['Schwerbehindertenvertretung', 'Schwer|behinderten|vertretung'],
  ['Betriebsverfassungsrecht II', 'Betriebs|verfassungs|recht II'],
  ['Gleichberechtigungsgesetz', 'Gleichberechtigungs|gesetz'],
  ['Arbeitsrecht', 'Arbeitsrecht'],
])('marks the breaks of %s as %s', (text, expected) => {
  expect(addSoftHyphens(text).replaceAll('\u00ad', '|')).toBe(expected);
});
