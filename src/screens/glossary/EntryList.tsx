import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../../components/text/Text';
import type { GlossaryEntry } from '../../services/glossary/entries';
import { screenMargin, spacing } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme';
import { EntryRow } from './EntryRow';

/** An entry, or the heading above a group of entries. */
export type ListItem = GlossaryEntry | string;

interface EntryListProps extends Omit<FlashListProps<ListItem>, 'renderItem'> {
  ref?: Ref<FlashListRef<ListItem>>;
}

export function EntryList(listProps: EntryListProps) {
  const { bottom } = useSafeAreaInsets();

  return (
    <FlashList
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: bottom + spacing.xl }}
      {...listProps}
    />
  );
}

function renderItem({ item }: { item: ListItem }) {
  return typeof item === 'string' ? (
    <Heading title={item} />
  ) : (
    <EntryRow entry={item} />
  );
}

function getItemKey(item: ListItem): string {
  return typeof item === 'string' ? `heading:${item}` : item.key;
}

function getItemType(item: ListItem): string {
  return typeof item;
}

function Heading({ title }: { title: string }) {
  const styles = useStyles();

  return (
    <View style={styles.heading}>
      <Text role="heading" variant="buttonCompact" color="success">
        {title}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  heading: {
    paddingHorizontal: screenMargin,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surfaceMuted,
  },
}));
