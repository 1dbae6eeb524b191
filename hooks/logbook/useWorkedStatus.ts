import { useCallback } from 'react';

import type { WorkedStatus } from '@/core/logbook/Contact';
import type { SqlExecutor } from '@/services/database/SqlConnection';
import { getWorkedStatus } from '@/services/logbook/contactStatistics';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

/** Returns null until the logbook has answered. */
export function useWorkedStatus(callsign: string): WorkedStatus | null {
  const result = useDatabaseQuery(
    'logbook',
    useCallback(
      (executor: SqlExecutor) => getWorkedStatus(executor, callsign),
      [callsign],
    ),
  );
  return result.status === 'success' ? result.data : null;
}
