import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { RootStackParamList } from '@/app/routes';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { CallsignSummary } from '@/components/logbook/CallsignSummary';
import { ContactList } from '@/components/logbook/ContactList';
import { QueryBoundary } from '@/components/logbook/QueryBoundary';
import { Screen } from '@/components/Screen';
import { useEditorNavigation } from '@/hooks/logbook/useEditorNavigation';
import { useLogbookQuery } from '@/hooks/logbook/useLogbookQuery';
import { getCallsignStatistics } from '@/services/logbook/contactStatistics';

export function CallsignDetailScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'CallsignDetail'>) {
  const { callsign } = route.params;
  const { openEditor } = useEditorNavigation();
  const query = useLogbookQuery('callsign', getCallsignStatistics, callsign);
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
      <ContactList
        filter={{ grouping: 'callsign', callsign }}
        header={
          <QueryBoundary query={query}>
            {(statistics) => (
              <CallsignSummary callsign={callsign} statistics={statistics} />
            )}
          </QueryBoundary>
        }
        emptyState={
          <EmptyState
            icon="sparkles-outline"
            title="Not worked yet"
            message="Contacts that you log with this station appear here."
          />
        }
      />
    </Screen>
  );
}
