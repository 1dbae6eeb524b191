import { isDuplicate } from '@/core/logbook/activation';
import type { WorkedStatus } from '@/core/logbook/Contact';
import { useStores } from '@/hooks/useStores';
import type { SqlExecutor } from '@/services/database/SqlConnection';
import { getWorkedStatus } from '@/services/logbook/contactStatistics';
import { getOwnStation } from '@/services/logbook/saveContact';

import { useLogbookQuery } from './useLogbookQuery';

/** Judges `callsign` on the band that a new contact would get. Null while it loads. */
export function useWorkedStatus(callsign: string): WorkedStatus | null {
  const { logbook, services } = useStores();

  async function loadStatus(executor: SqlExecutor, call: string) {
    const timeMs = services.clock.getTimeMs();
    if (isDuplicate(logbook.getState().activation, call, timeMs)) {
      return 'duplicate';
    }
    const { band } = await getOwnStation(executor, '', timeMs);
    return getWorkedStatus(executor, call, band);
  }

  return useLogbookQuery('workedStatus', loadStatus, callsign).data ?? null;
}
