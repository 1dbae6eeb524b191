import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { SqlExecutor } from '@/services/database/SqlConnection';

import { useQuery } from './useQuery';
import { useStores } from './useStores';

/** Runs the memoized `query`, and again at each revision of the named store. */
export function useDatabaseQuery<Data>(
  storeName: 'recordings',
  query: (executor: SqlExecutor) => Promise<Data>,
) {
  const stores = useStores();
  const { database } = stores;
  const revision = useStore(stores[storeName], (state) => state.revision);
  return useQuery(
    useCallback(() => query(database), [query, database]),
    revision,
  );
}
