import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useQuery } from '@/hooks/useQuery';
import { useStores } from '@/hooks/useStores';
import type { SqlExecutor } from '@/services/database/SqlConnection';

/** Runs a repository query, and again whenever a session is added or deleted. */
export function useRecordingsQuery<Data>(
  runQuery: (executor: SqlExecutor) => Promise<Data>,
) {
  const { database, recordings } = useStores();
  return useQuery(
    useCallback(() => runQuery(database), [runQuery, database]),
    useStore(recordings, (state) => state.revision),
  );
}
