import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';

import type { RootStackParamList } from '@/app/routes';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { SessionDetailView } from '@/components/recordings/SessionDetailView';
import { Screen } from '@/components/Screen';
import { useSetting } from '@/hooks/useSetting';
import { useStores } from '@/hooks/useStores';
import { createSessionDetailQuery } from '@/store/recordings/recordingQueries';

type SessionDetailScreenProps = NativeStackScreenProps<
  RootStackParamList,
  'SessionDetail'
>;

export function SessionDetailScreen({ route }: SessionDetailScreenProps) {
  const { sessionId } = route.params;
  const [ownCall] = useSetting('ownCall');
  const query = useQuery(
    createSessionDetailQuery(useStores(), sessionId, ownCall),
  );

  if (query.data) {
    return <SessionDetailView key={sessionId} detail={query.data} />;
  }
  return (
    <Screen title="Session">
      {query.isPending && <LoadingState />}
      {query.isError && (
        <ErrorState
          title="The session could not be loaded"
          onRetry={query.refetch}
        />
      )}
      {query.isSuccess && (
        <EmptyState
          icon="trash-outline"
          title="This session has been deleted"
          message="Go back to see your other recordings."
        />
      )}
    </Screen>
  );
}
