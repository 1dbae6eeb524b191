import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { LoadingState } from '@/components/LoadingState';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TextField } from '@/components/TextField';
import { useContactPages } from '@/hooks/logbook/useContactPages';
import type { LogbookStatistics } from '@/services/logbook/contactStatistics';
import type { Grouping } from '@/services/logbook/listContacts';
import { spacing } from '@/theme/tokens';

import { ContactList } from './ContactList';
import { LogbookErrorState } from './LogbookErrorState';
import { LogbookSummary } from './LogbookSummary';

const GROUPING_OPTIONS = [
  { value: 'date', label: 'By date' },
  { value: 'callsign', label: 'By call sign' },
] as const;

/** Search, grouping and the list of a logbook that has contacts. */
export function LogbookBrowser({
  statistics,
}: {
  statistics: LogbookStatistics;
}) {
  const [grouping, setGrouping] = useState<Grouping>('date');
  const [searchText, setSearchText] = useState('');
  const searchQuery = searchText.trim();
  const pages = useContactPages(
    useMemo(() => ({ grouping, searchQuery }), [grouping, searchQuery]),
  );

  return (
    <>
      <View style={styles.searchBar}>
        <TextField
          label="Search contacts"
          isLabelHidden
          icon="search-outline"
          placeholder="Call, country, name or note"
          value={searchText}
          onChangeText={setSearchText}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          containerStyle={styles.searchField}
        />
        {searchText !== '' && (
          <IconButton
            icon="close-circle-outline"
            label="Clear search"
            onPress={() => setSearchText('')}
          />
        )}
      </View>
      {pages.status === 'loading' && <LoadingState />}
      {pages.status === 'error' && <LogbookErrorState onRetry={pages.retry} />}
      {pages.status === 'success' && (
        <ContactList
          pages={pages.data}
          onEndReached={pages.loadNextPage}
          header={
            <View style={styles.listHeader}>
              {searchQuery === '' && <LogbookSummary statistics={statistics} />}
              <SegmentedControl
                label="Grouping"
                options={GROUPING_OPTIONS}
                value={grouping}
                onChange={setGrouping}
              />
            </View>
          }
          emptyState={
            <EmptyState
              icon="search-outline"
              title="No matching contacts"
              message="Try part of a call sign, a country, a band like 20m or a month like 2026-12."
            />
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  searchField: { flex: 1 },
  listHeader: { gap: spacing.md },
});
