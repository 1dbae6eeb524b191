import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useQuery } from '@/hooks/useQuery';
import { useStores } from '@/hooks/useStores';
import type { SqlExecutor } from '@/services/database/SqlConnection';

/** Runs the memoized `query`, and again after each change to the logbook. */
export function useLogbookQuery<Data>(
  query: (executor: SqlExecutor) => Promise<Data>,
) {
  const { database, logbook } = useStores();
  const revision = useStore(logbook, (state) => state.revision);
  return useQuery(
    useCallback(() => query(database), [query, database]),
    revision,
  );
}
