import BookOpen from 'lucide-react-native/icons/book-open';
import Languages from 'lucide-react-native/icons/languages';
import Scale from 'lucide-react-native/icons/scale';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/cards/Card';
import { FactRow } from '../../components/cards/FactRow';
import { RowGroup } from '../../components/cards/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { Text } from '../../components/text/Text';
import type { StackScreenProps } from '../../navigation/routes';
import type { GlossaryEntry } from '../../services/glossary/entries';
import { findRelatedEntries } from '../../services/glossary/related-entries';
import { EntryRow } from './EntryRow';
import { useGlossary } from './useGlossary';

export function GlossaryTermScreen({
  navigation,
  route,
}: StackScreenProps<'GlossaryTerm'>) {
  const { t } = useTranslation();
  const { entries } = useGlossary();
  const entry = entries.find(({ key }) => key === route.params.termKey);

  return (
    <Screen>
      <StackHeader title={t('glossary.title')} />
      <ScreenScrollView>
        {entry ? (
          <EntryDetails entry={entry} entries={entries} />
        ) : (
          <EmptyState
            icon={BookOpen}
            title={t('glossary.removed.title')}
            message={t('glossary.removed.message')}
            action={{
              label: t('glossary.empty.reset'),
              onPress: () => navigation.popTo('Glossary'),
            }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

interface EntryDetailsProps {
  entry: GlossaryEntry;
  entries: GlossaryEntry[];
}

function EntryDetails({ entry, entries }: EntryDetailsProps) {
  const { t } = useTranslation();
  const { term, definition, translation, reference } = entry;
  const relatedEntries = useMemo(
    () => findRelatedEntries(entry, entries),
    [entry, entries],
  );

  return (
    <>
      <Text role="heading" variant="title">
        {term}
      </Text>
      <Text selectable>{definition}</Text>
      {Boolean(reference || translation) && (
        <Card isPadded>
          {reference ? (
            <FactRow
              icon={Scale}
              label={reference}
              description={t('glossary.reference')}
            />
          ) : null}
          {translation ? (
            <FactRow
              icon={Languages}
              label={translation}
              description={t('glossary.translation')}
            />
          ) : null}
        </Card>
      )}
      {relatedEntries.length > 0 && (
        <Section title={t('glossary.related')}>
          <RowGroup>
            {relatedEntries.map(relatedEntry => (
              <EntryRow key={relatedEntry.key} entry={relatedEntry} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Text variant="caption" color="textSecondary">
        {t('glossary.disclaimer')}
      </Text>
    </>
  );
}
