import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';

interface QueryBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows the loading or error state of a logbook query until it has data. */
export function QueryBoundary<Data>({
  query,
  children,
}: QueryBoundaryProps<Data>) {
  switch (query.status) {
    case 'pending':
      return <LoadingState />;
    case 'error':
      return (
        <ErrorState
          title="The logbook could not be read"
          message="Your contacts have not been changed."
          onRetry={query.refetch}
        />
      );
    case 'success':
      return children(query.data);
  }
}
