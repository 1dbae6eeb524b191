import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/Divider';
import { EmptyState } from '@/components/EmptyState';
import { GlossaryRow } from '@/components/glossary/GlossaryRow';
import { Screen } from '@/components/Screen';
import {
  SegmentedControl,
  type SegmentOption,
} from '@/components/SegmentedControl';
import { TextField } from '@/components/TextField';
import { listEntries, searchGlossary } from '@/core/glossary/glossary';
import type { GlossaryCategory } from '@/core/glossary/types';
import { spacing } from '@/theme/tokens';

const CATEGORY_OPTIONS: SegmentOption<GlossaryCategory>[] = [
  { value: 'qCode', label: 'Q-codes' },
  { value: 'abbreviation', label: 'Abbreviations' },
  { value: 'prosign', label: 'Prosigns' },
];

export function GlossaryScreen() {
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<GlossaryCategory>('qCode');
  const query = searchText.trim();
  const entries = query ? searchGlossary(query) : listEntries(category);

  return (
    <Screen title="Glossary">
      <View style={styles.filters}>
        <TextField
          label="Search the glossary"
          isLabelHidden
          icon="search-outline"
          placeholder="Code or word"
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
          value={searchText}
          onChangeText={setSearchText}
        />
        {!query && (
          <SegmentedControl
            label="Category"
            options={CATEGORY_OPTIONS}
            value={category}
            onChange={setCategory}
          />
        )}
      </View>
      {entries.length === 0 ? (
        <EmptyState
          icon="search-outline"
          title="Nothing found"
          message="Try a code such as QTH, or a word such as weather."
        />
      ) : (
        <FlashList
          // A new result starts at its top.
          key={query || category}
          data={entries}
          keyExtractor={(entry) => entry.token}
          renderItem={({ item }) => <GlossaryRow entry={item} />}
          ItemSeparatorComponent={Divider}
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
