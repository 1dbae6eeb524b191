import { useQuery } from '@tanstack/react-query';

import { useStores } from '@/hooks/useStores';
import type { SqlExecutor } from '@/services/database/SqlConnection';
import { LOGBOOK_QUERY_KEY } from '@/store/logbook/writeLogbook';

/** Runs `query`, and again after each change to the logbook. `name` identifies it. */
export function useLogbookQuery<Parameters extends unknown[], Data>(
  name: string,
  query: (executor: SqlExecutor, ...parameters: Parameters) => Promise<Data>,
  ...parameters: Parameters
) {
  const { database } = useStores();
  return useQuery({
    queryKey: [LOGBOOK_QUERY_KEY, name, ...parameters],
    queryFn: () => query(database, ...parameters),
  });
}
