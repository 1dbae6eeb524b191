import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { SearchField } from '@/components/SearchField';
import { useStores } from '@/hooks/useStores';
import {
  createSessionListQuery,
  createStorageUsageQuery,
} from '@/store/recordings/recordingQueries';
import { spacing } from '@/theme/tokens';

import { describeStorageUsage } from './sessionLabels';
import { SessionRow } from './SessionRow';

export function SessionList() {
  const stores = useStores();
  const [searchText, setSearchText] = useState('');
  const sessions = useQuery(createSessionListQuery(stores, searchText));
  const usage = useQuery(createStorageUsageQuery(stores));

  if (sessions.isPending || usage.isPending) {
    return <LoadingState />;
  }
  if (sessions.isError) {
    return (
      <ErrorState
        title="Recordings could not be loaded"
        onRetry={sessions.refetch}
      />
    );
  }
  if (usage.data?.sessionCount === 0) {
    return (
      <EmptyState
        icon="recording-outline"
        title="No recordings yet"
        message="Tap Start on Decode, or open an audio or video file. Each session is kept here to replay and autocorrect."
      />
    );
  }
  return (
    <>
      <SearchField
        label="Search recordings"
        placeholder="Call sign, text or name"
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlashList
        data={sessions.data}
        keyExtractor={(session) => session.id}
        renderItem={({ item }) => <SessionRow session={item} />}
        // A new session at the top must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <AppText variant="overline" color="textMuted" style={styles.summary}>
            {searchText.trim()
              ? `${sessions.data.length} found`
              : usage.data && describeStorageUsage(usage.data)}
          </AppText>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No matching recordings"
            message="Try part of a call sign, a decoded word, a name or a month."
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  summary: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
