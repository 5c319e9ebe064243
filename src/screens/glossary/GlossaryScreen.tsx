import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SearchField } from '../../components/inputs/SearchField';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { createGlossarySearch } from '../../services/glossary/search';
import { screenMargin, spacing } from '../../themes/metrics';
import { AlphabeticalList } from './AlphabeticalList';
import { SearchResults } from './SearchResults';
import { useGlossary } from './useGlossary';

const MAX_QUERY_LENGTH = 100;

export function GlossaryScreen() {
  const { t } = useTranslation();
  const { entries, updatedAt, refetch } = useGlossary();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query).trim();
  const search = useMemo(() => createGlossarySearch(entries), [entries]);
  const results = useMemo(() => search(deferredQuery), [search, deferredQuery]);

  return (
    <Screen>
      <StackHeader title={t('glossary.title')} />
      <OfflineBanner updatedAt={updatedAt} isInset />
      <SearchField
        placeholder={t('glossary.search')}
        aria-label={t('glossary.searchLabel')}
        value={query}
        onChangeText={setQuery}
        maxLength={MAX_QUERY_LENGTH}
        style={styles.field}
      />
      {/* A lone "§" is the start of a query, not one without results. */}
      {deferredQuery === '' || deferredQuery === '§' ? (
        <AlphabeticalList entries={entries} onRefresh={refetch} />
      ) : (
        <SearchResults results={results} onReset={() => setQuery('')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: {
    marginHorizontal: screenMargin,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
  },
});
