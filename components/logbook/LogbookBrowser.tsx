import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useSearchText } from '@/hooks/logbook/useSearchText';
import type { LogbookStatistics } from '@/services/logbook/contactStatistics';
import type { Grouping } from '@/services/logbook/listContacts';
import { spacing } from '@/theme/tokens';

import { ContactList } from './ContactList';
import { LogbookSummary } from './LogbookSummary';
import { SearchSummary } from './SearchSummary';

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
  const [searchText, setSearchText] = useSearchText();
  const searchQuery = searchText.trim();

  const header = (
    <View style={styles.listHeader}>
      {searchQuery ? (
        <SearchSummary searchQuery={searchQuery} />
      ) : (
        <LogbookSummary statistics={statistics} />
      )}
      <SegmentedControl
        label="Grouping"
        options={GROUPING_OPTIONS}
        value={grouping}
        onChange={setGrouping}
      />
    </View>
  );

  return (
    <>
      <SearchField
        label="Search contacts"
        placeholder="Call, name, band or date"
        value={searchText}
        onChangeText={setSearchText}
      />
      <ContactList
        filter={{ grouping, searchQuery }}
        header={header}
        emptyState={
          <EmptyState
            icon="search-outline"
            title="No matching contacts"
            message="Try part of a call sign, a country, a band like 20m or a month like Dec 2026."
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md },
});
