// Hermes has no Intl.PluralRules, which i18next needs for counts.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from './language';
import { de } from './locales/de';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Returns an initialised instance, for `I18nextProvider` or for code without a UI. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: {
      en: { translation: en },
      // Fails the type check when an English key has no German text.
      de: { translation: de satisfies typeof en },
    },
    // The texts are never rendered as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
