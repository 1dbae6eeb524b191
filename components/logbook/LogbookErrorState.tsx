import { ErrorState } from '@/components/ErrorState';

export function LogbookErrorState({ onRetry }: { onRetry: () => void }) {
  return (
    <ErrorState
      title="The logbook could not be read"
      message="Your contacts have not been changed."
      onRetry={onRetry}
    />
  );
}
