import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { RootStackParamList } from '@/app/routes';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { AutocorrectControl } from '@/components/recordings/AutocorrectControl';
import { SessionActions } from '@/components/recordings/SessionActions';
import { SessionDetailView } from '@/components/recordings/SessionDetailView';
import { Screen } from '@/components/Screen';
import { formatStartDate } from '@/core/recordings/formatSession';
import { useSessionDetail } from '@/hooks/recordings/useSessionDetail';

type SessionDetailScreenProps = NativeStackScreenProps<
  RootStackParamList,
  'SessionDetail'
>;

export function SessionDetailScreen({ route }: SessionDetailScreenProps) {
  const query = useSessionDetail(route.params.sessionId);
  const detail = query.status === 'success' ? query.data : null;

  if (detail === null) {
    return (
      <Screen title="Session">
        {query.status === 'pending' && <LoadingState />}
        {query.status === 'error' && (
          <ErrorState
            title="The session could not be loaded"
            onRetry={query.refetch}
          />
        )}
        {query.status === 'success' && (
          <EmptyState
            icon="trash-outline"
            title="This session has been deleted"
            message="Go back to see your other recordings."
          />
        )}
      </Screen>
    );
  }
  const { session } = detail;
  return (
    <Screen
      title={formatStartDate(session.startedAt)}
      actions={<SessionActions detail={detail} />}
      footer={
        detail.audioStatus === 'available' && (
          <AutocorrectControl session={session} />
        )
      }
    >
      <SessionDetailView key={session.id} detail={detail} />
    </Screen>
  );
}
