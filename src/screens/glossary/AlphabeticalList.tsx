import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';

import { PullToRefresh } from '../../components/layout/PullToRefresh';
import {
  getInitial,
  type GlossaryEntry,
  groupByInitial,
} from '../../services/glossary/entries';
import { EntryList, type ListItem } from './EntryList';
import { JumpIndex } from './JumpIndex';

interface AlphabeticalListProps {
  entries: GlossaryEntry[];
  onRefresh: () => PromiseLike<unknown>;
}

const viewabilityConfig = {
  minimumViewTime: 0,
  itemVisiblePercentThreshold: 50,
};

export function AlphabeticalList({
  entries,
  onRefresh,
}: AlphabeticalListProps) {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const sections = useMemo(() => groupByInitial(entries), [entries]);
  const items = useMemo(
    () => sections.flatMap(section => [section.letter, ...section.entries]),
    [sections],
  );
  const [visibleLetters, setVisibleLetters] = useState<string[]>([]);
  const [selectedLetter, setSelectedLetter] = useState<string>();

  function handleViewableItemsChanged(event: {
    viewableItems: ViewToken<ListItem>[];
  }) {
    setVisibleLetters(
      event.viewableItems.map(({ item }) =>
        typeof item === 'string' ? item : getInitial(item),
      ),
    );
  }

  function jumpToLetter(letter: string) {
    setSelectedLetter(letter);
    void listRef.current?.scrollToIndex({ index: items.indexOf(letter) });
  }

  return (
    <>
      <JumpIndex
        letters={sections.map(({ letter }) => letter)}
        // The last sections are too short to reach the top of the list.
        currentLetter={
          visibleLetters.find(letter => letter === selectedLetter) ??
          visibleLetters[0]
        }
        onSelect={jumpToLetter}
      />
      <EntryList
        ref={listRef}
        data={items}
        viewabilityConfig={viewabilityConfig}
        onViewableItemsChanged={handleViewableItemsChanged}
        onScrollBeginDrag={() => setSelectedLetter(undefined)}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      />
    </>
  );
}
