import { getPreferredLanguage } from './language';
import { de } from './locales/de';
import { en } from './locales/en';

function listPlaceholdersByKey(texts, prefix = '') {
  return Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, [...new Set(value.match(/{{(?!count)\w+/g))].sort()]]
      : listPlaceholdersByKey(value, `${prefix}${name}.`),
  );
}

test('German and English have the same keys and placeholders', () => {
  expect(Object.fromEntries(listPlaceholdersByKey(de))).toEqual(
    Object.fromEntries(listPlaceholdersByKey(en)),
  );
});

test('prefers the first phone language that the app speaks', () => {
  expect(getPreferredLanguage(['tr', 'de', 'en'])).toBe('de');
});

test('falls back to English for other phone languages', () => {
  expect(getPreferredLanguage(['pl'])).toBe('en');
});
