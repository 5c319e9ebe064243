import { useTranslation } from 'react-i18next';

import { getPreferredLanguage, type Language } from '../i18n/language';

/** Returns the language that the app currently displays. */
export function useLanguage(): Language {
  const { i18n } = useTranslation();

  return getPreferredLanguage([i18n.language]);
}
