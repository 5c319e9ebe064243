export const languages = ['de', 'en'] as const;

export type Language = (typeof languages)[number];

function isLanguage(code: string): code is Language {
  return languages.some(language => language === code);
}

/** Returns the first of the phone's `languageCodes` that the app speaks, or English. */
export function getPreferredLanguage(
  languageCodes: readonly string[],
): Language {
  return languageCodes.find(isLanguage) ?? 'en';
}
