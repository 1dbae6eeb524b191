import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { NewerSchemaError } from '@/services/database/openDatabase';

interface LaunchErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function LaunchErrorScreen({ error, onRetry }: LaunchErrorScreenProps) {
  if (error instanceof NewerSchemaError) {
    return (
      <EmptyState
        icon="arrow-up-circle-outline"
        color="warning"
        title="Update Zerobeat to open your log"
        message="A newer version of the app saved your log and recordings. They are untouched."
      />
    );
  }
  return (
    <ErrorState
      title="Your log could not be opened"
      message="Nothing was changed or deleted. Check that the phone has free storage, then try again."
      onRetry={onRetry}
    />
  );
}
