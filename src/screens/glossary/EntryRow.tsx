import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { MenuRow } from '../../components/cards/MenuRow';
import { useLanguage } from '../../hooks/useLanguage';
import type { StackScreenProps } from '../../navigation/routes';
import type { GlossaryEntry } from '../../services/glossary/entries';

export const EntryRow = memo(function EntryRowContent({
  entry,
}: {
  entry: GlossaryEntry;
}) {
  const navigation =
    useNavigation<StackScreenProps<'Glossary'>['navigation']>();
  const language = useLanguage();
  // English readers meet the German term at work, so it helps them more than the reference.
  const description = language === 'en' ? entry.translation : entry.reference;

  return (
    <MenuRow
      label={entry.term}
      description={description ?? undefined}
      onPress={() => navigation.push('GlossaryTerm', { termKey: entry.key })}
    />
  );
});
