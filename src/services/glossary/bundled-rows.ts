// Metro's inline requires evaluate this module, and so the data, when the glossary first opens.
import glossaryData from '../../../data/glossary.json';
import { languages } from '../../i18n/language';
import type { GlossaryRow } from './entries';

export const bundledRows: GlossaryRow[] = glossaryData.flatMap(source =>
  languages.map(language => ({
    id: `${source.key}:${language}`,
    key: source.key,
    language,
    reference: source.reference,
    ...source[language],
  })),
);
