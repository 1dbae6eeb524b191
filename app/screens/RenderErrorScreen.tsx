import type { FallbackProps } from 'react-error-boundary';

import { ErrorState } from '@/components/ErrorState';

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <ErrorState
      title="Something went wrong"
      message="Your log and recordings are safe."
      onRetry={resetErrorBoundary}
    />
  );
}
