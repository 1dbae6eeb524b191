import { useEffect, useState } from 'react';

import { getUtcDateTime, MS_PER_DAY } from '@/core/logbook/utcDateTime';
import { MS_PER_MINUTE } from '@/constants/limits';
import { useStores } from '@/hooks/useStores';

/** Returns today's date as YYYYMMDD, and renders again at 00:00 UTC. */
export function useUtcDate(): string {
  const { clock } = useStores().services;
  const [dayNumber, setDayNumber] = useState(() =>
    Math.floor(clock.getTimeMs() / MS_PER_DAY),
  );

  useEffect(() => {
    // A timer stands still while the phone sleeps, so it runs each minute.
    const scheduleCheck = () =>
      clock.setTimer(
        checkDate,
        MS_PER_MINUTE - (clock.getTimeMs() % MS_PER_MINUTE),
      );
    function checkDate(): void {
      setDayNumber(Math.floor(clock.getTimeMs() / MS_PER_DAY));
      cancelCheck = scheduleCheck();
    }
    let cancelCheck = scheduleCheck();
    return () => cancelCheck();
  }, [clock]);

  return getUtcDateTime(dayNumber * MS_PER_DAY).qsoDateUtc;
}
