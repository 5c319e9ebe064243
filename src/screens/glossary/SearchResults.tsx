import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { EmptyState } from '../../components/states/EmptyState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { GlossaryEntry } from '../../services/glossary/entries';
import { EntryList, type ListItem } from './EntryList';

interface SearchResultsProps {
  results: GlossaryEntry[];
  onReset: () => void;
}

export function SearchResults({ results, onReset }: SearchResultsProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const summary = t('glossary.resultCount', { count: results.length });
  const items = useMemo(() => [summary, ...results], [summary, results]);
  useAnnouncement(summary);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [results]);

  if (results.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon={SearchX}
          title={summary}
          message={t('glossary.empty.message')}
          action={{ label: t('glossary.empty.reset'), onPress: onReset }}
        />
      </ScreenScrollView>
    );
  }
  return (
    <EntryList
      ref={listRef}
      data={items}
      // New results must start at the top, not follow the row that was visible.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
