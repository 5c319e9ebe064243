import type { Language } from '../i18n/language';

const numberLocales: Record<Language, string> = { en: 'en-GB', de: 'de-DE' };

/** Formats as "€1,690" or "1.690 €", with decimals only where there are cents. */
export function formatPrice(cents: number, language: Language): string {
  const fractionDigits = cents % 100 === 0 ? 0 : 2;
  return new Intl.NumberFormat(numberLocales[language], {
    style: 'currency',
    currency: 'EUR',
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  }).format(cents / 100);
}
