import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, useMemo } from 'react';

import type { RootStackParamList } from '@/app/routes';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { CallsignSummary } from '@/components/logbook/CallsignSummary';
import { ContactList } from '@/components/logbook/ContactList';
import { LogbookErrorState } from '@/components/logbook/LogbookErrorState';
import { Screen } from '@/components/Screen';
import { useContactPages } from '@/hooks/logbook/useContactPages';
import { useEditorNavigation } from '@/hooks/logbook/useEditorNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { SqlExecutor } from '@/services/database/SqlConnection';
import { getCallsignStatistics } from '@/services/logbook/contactStatistics';

export function CallsignDetailScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'CallsignDetail'>) {
  const { callsign } = route.params;
  const { openEditor } = useEditorNavigation();
  return (
    <Screen
      title="Call sign"
      footer={
        <Button
          label="Log contact"
          icon="add"
          onPress={() => openEditor({ prefill: { callsign } })}
        />
      }
    >
      <CallsignDetail callsign={callsign} />
    </Screen>
  );
}

function CallsignDetail({ callsign }: { callsign: string }) {
  const statistics = useDatabaseQuery(
    'logbook',
    useCallback(
      (executor: SqlExecutor) => getCallsignStatistics(executor, callsign),
      [callsign],
    ),
  );
  const pages = useContactPages(
    useMemo(() => ({ grouping: 'callsign', callsign }), [callsign]),
  );

  if (statistics.status === 'error' || pages.status === 'error') {
    return (
      <LogbookErrorState
        onRetry={() => {
          statistics.retry();
          pages.retry();
        }}
      />
    );
  }
  if (statistics.status === 'loading' || pages.status === 'loading') {
    return <LoadingState />;
  }
  return (
    <ContactList
      pages={pages.data}
      onEndReached={pages.loadNextPage}
      header={
        <CallsignSummary callsign={callsign} statistics={statistics.data} />
      }
      emptyState={
        <EmptyState
          icon="sparkles-outline"
          title="Not worked yet"
          message="Contacts that you log with this station appear here."
        />
      }
    />
  );
}
