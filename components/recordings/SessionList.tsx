import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import {
  listSessions,
  measureStorageUsage,
} from '@/services/recordings/sessionRepository';
import { spacing } from '@/theme/tokens';

import { describeStorageUsage } from './sessionLabels';
import { SessionRow } from './SessionRow';

export function SessionList() {
  const sessions = useDatabaseQuery('recordings', listSessions);
  const usage = useDatabaseQuery('recordings', measureStorageUsage);
  if (sessions.status === 'loading' || usage.status === 'loading') {
    return <LoadingState />;
  }
  if (sessions.status === 'error') {
    return (
      <ErrorState
        title="Recordings could not be loaded"
        onRetry={sessions.retry}
      />
    );
  }
  if (sessions.data.length === 0) {
    return (
      <EmptyState
        icon="recording-outline"
        title="No recordings yet"
        message="Tap Start on Decode, or import an audio file. Each session is kept here to replay and autocorrect."
      />
    );
  }
  return (
    <FlashList
      data={sessions.data}
      keyExtractor={(session) => session.id}
      renderItem={({ item }) => <SessionRow session={item} />}
      // A new session at the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        usage.status === 'success' ? (
          <AppText variant="overline" color="textMuted" style={styles.summary}>
            {describeStorageUsage(usage.data)}
          </AppText>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  summary: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
