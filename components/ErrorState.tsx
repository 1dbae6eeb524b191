import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      color="error"
      title={title}
      message={message}
    >
      <Button label="Try again" icon="refresh-outline" onPress={onRetry} />
    </EmptyState>
  );
}
