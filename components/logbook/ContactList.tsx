import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  useContactPages,
  type ContactPages,
} from '@/hooks/logbook/useContactPages';
import { useScrollRestoration } from '@/hooks/logbook/useScrollRestoration';
import type {
  ContactFilter,
  ListedContact,
} from '@/services/logbook/listContacts';
import { colors, radii, spacing } from '@/theme/tokens';

import { GroupHeader } from './GroupHeader';
import { HistoryRow } from './HistoryRow';
import { LogbookRow } from './LogbookRow';
import { QueryBoundary } from './QueryBoundary';

interface ContactListProps {
  filter: ContactFilter;
  header: ReactElement;
  emptyState: ReactElement;
}

interface LoadedListProps extends Omit<ContactListProps, 'filter'> {
  pages: ContactPages;
  onEndReached: () => void;
}

/** Holding the visible rows in place would hide a contact just saved above them. */
const NO_POSITION_ANCHOR = { disabled: true };

/** A virtualised list that draws each group of contacts as one card. */
export function ContactList({ filter, ...listProps }: ContactListProps) {
  const { query, loadNextPage } = useContactPages(filter);
  return (
    <QueryBoundary query={query}>
      {(pages) => (
        <LoadedList {...listProps} pages={pages} onEndReached={loadNextPage} />
      )}
    </QueryBoundary>
  );
}

function LoadedList({
  pages: { filter, items },
  onEndReached,
  header,
  emptyState,
}: LoadedListProps) {
  const listRef = useRef<FlashListRef<ListedContact>>(null);
  const savePosition = useScrollRestoration(listRef);
  const Row = filter.callsign === undefined ? LogbookRow : HistoryRow;

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filter.grouping, filter.searchQuery, filter.callsign]);

  function renderItem({ item, index }: { item: ListedContact; index: number }) {
    const isFirst = items[index - 1]?.groupKey !== item.groupKey;
    const isLast = items[index + 1]?.groupKey !== item.groupKey;
    return (
      <View>
        {isFirst && <GroupHeader filter={filter} item={item} />}
        <View
          style={[styles.row, isFirst && styles.first, isLast && styles.last]}
        >
          <Row contact={item.contact} />
        </View>
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.contact.id}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      onScroll={savePosition}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  last: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
});
