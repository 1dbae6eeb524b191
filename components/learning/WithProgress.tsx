import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import type { Progress } from '@/core/learning/Progress';
import { useStores } from '@/hooks/useStores';
import { createProgressQuery } from '@/store/learning/progressActions';

interface WithProgressProps {
  /** Of the screen that is shown until the progress has been read. */
  title: string;
  children: (progress: Progress) => ReactNode;
}

export function WithProgress({ title, children }: WithProgressProps) {
  const query = useQuery(createProgressQuery(useStores()));
  return query.data ? (
    children(query.data)
  ) : (
    <PendingScreen title={title} query={query} />
  );
}

interface PendingScreenProps {
  title: string;
  /** A query of the learner's progress that has no data. */
  query: UseQueryResult;
}

export function PendingScreen({ title, query }: PendingScreenProps) {
  return (
    <Screen title={title}>
      {query.isError ? (
        <ErrorState
          title="Your progress could not be read"
          message="Nothing was lost. If it fails again, close Zerobeat and reopen it."
          onRetry={query.refetch}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
