import { lookupCountry } from '@/core/callsign/lookupCountry';
import { BAND_NAMES } from '@/core/logbook/bands';
import type { WorkedStatus } from '@/core/logbook/Contact';
import type { BandSlot } from '@/core/logbook/countryProgress';
import type { SqlExecutor } from '@/services/database/SqlConnection';

import { createCondition, type ContactSelection } from './listContacts';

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
  /** The stated country of the latest contact. */
  dxccCode: number | null;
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
            TOTAL(exportNumber > (SELECT savedExportNumber FROM LogbookState))
              AS unexportedCount
     FROM Contact`,
  );
  return statistics;
}

export async function countContacts(
  executor: SqlExecutor,
  selection: ContactSelection,
): Promise<number> {
  const { sql, parameters } = createCondition(selection);
  const [{ contactCount }] = await executor.getRows<{ contactCount: number }>(
    `SELECT COUNT(*) AS contactCount FROM Contact WHERE ${sql}`,
    parameters,
  );
  return contactCount;
}

/** Returns each pair of country and band that has a contact. */
export async function listBandSlots(
  executor: SqlExecutor,
): Promise<BandSlot[]> {
  const rows = await executor.getRows<
    Omit<BandSlot, 'isConfirmed'> & { confirmed: number }
  >(
    `SELECT dxccPrefix, band, MAX(confirmed) AS confirmed FROM Contact
     WHERE dxccPrefix IS NOT NULL GROUP BY dxccPrefix, band`,
  );
  return rows.map(({ confirmed, ...slot }) => ({
    ...slot,
    isConfirmed: confirmed === 1,
  }));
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
            GROUP_CONCAT(DISTINCT band) AS bandList,
            (SELECT dxccCode FROM Contact WHERE callsign = ?
             ORDER BY startTimeMs DESC LIMIT 1) AS dxccCode
     FROM Contact WHERE callsign = ?`,
    [callsign, callsign],
  );
  const workedBands = new Set(bandList?.split(','));
  return {
    ...totals,
    bands: BAND_NAMES.filter((band) => workedBands.has(band)),
  };
}

/** `band` is the one that the user is on, or null if that is unknown. */
export async function getWorkedStatus(
  executor: SqlExecutor,
  callsign: string,
  band: string | null = null,
): Promise<WorkedStatus> {
  const listBands = (column: string, value: string | null) =>
    executor.getRows<{ band: string | null }>(
      `SELECT DISTINCT band FROM Contact WHERE ${column} = ?`,
      [value],
    );
  const dxccPrefix = lookupCountry(callsign)?.dxccPrefix ?? null;
  const callRows = await listBands('callsign', callsign);
  const isWorked = callRows.length > 0;
  const rows = isWorked ? callRows : await listBands('dxccPrefix', dxccPrefix);
  if (rows.length === 0) {
    return dxccPrefix === null ? 'newCall' : 'newCountry';
  }
  const workedBands = rows.flatMap((row) => row.band ?? []);
  if (band !== null && workedBands.length > 0 && !workedBands.includes(band)) {
    return 'newBand';
  }
  return isWorked ? 'worked' : 'newCall';
}
