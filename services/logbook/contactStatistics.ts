import { lookupCountry } from '@/core/callsign/lookupCountry';
import { BAND_NAMES } from '@/core/logbook/bands';
import type { WorkedStatus } from '@/core/logbook/Contact';
import type { SqlExecutor } from '@/services/database/SqlConnection';

export interface LogbookStatistics {
  contactCount: number;
  confirmedCount: number;
  countryCount: number;
  /** Contacts added or changed since the last export. */
  unexportedCount: number;
}

export interface CallsignStatistics {
  contactCount: number;
  confirmedCount: number;
  /** YYYYMMDD; null if there is no contact. */
  firstDateUtc: string | null;
  lastDateUtc: string | null;
  /** In order of frequency. */
  bands: string[];
}

export async function getLogbookStatistics(
  executor: SqlExecutor,
): Promise<LogbookStatistics> {
  const [statistics] = await executor.getRows<LogbookStatistics>(
    `SELECT COUNT(*) AS contactCount,
            TOTAL(confirmed) AS confirmedCount,
            COUNT(DISTINCT dxccPrefix) AS countryCount,
            (SELECT COUNT(*) FROM Contact WHERE isExported = 0) AS unexportedCount
     FROM Contact`,
  );
  return statistics;
}

export async function getCallsignStatistics(
  executor: SqlExecutor,
  callsign: string,
): Promise<CallsignStatistics> {
  const [{ bandList, ...totals }] = await executor.getRows<
    Omit<CallsignStatistics, 'bands'> & { bandList: string | null }
  >(
    `SELECT COUNT(*) AS contactCount,
            TOTAL(confirmed) AS confirmedCount,
            MIN(qsoDateUtc) AS firstDateUtc,
            MAX(qsoDateUtc) AS lastDateUtc,
            GROUP_CONCAT(DISTINCT band) AS bandList
     FROM Contact WHERE callsign = ?`,
    [callsign],
  );
  const workedBands = new Set(bandList?.split(','));
  return {
    ...totals,
    bands: BAND_NAMES.filter((band) => workedBands.has(band)),
  };
}

export async function getWorkedStatus(
  executor: SqlExecutor,
  callsign: string,
): Promise<WorkedStatus> {
  const dxccPrefix = lookupCountry(callsign)?.dxccPrefix ?? null;
  const [{ hasCall, hasCountry }] = await executor.getRows<{
    hasCall: number;
    hasCountry: number;
  }>(
    `SELECT EXISTS (SELECT 1 FROM Contact WHERE callsign = ?) AS hasCall,
            EXISTS (SELECT 1 FROM Contact WHERE dxccPrefix = ?) AS hasCountry`,
    [callsign, dxccPrefix],
  );
  if (hasCall) {
    return 'worked';
  }
  return hasCountry || dxccPrefix === null ? 'newCall' : 'newCountry';
}
