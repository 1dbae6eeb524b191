import type {
  Activation,
  ActivationDetails,
  CountedContact,
} from '@/core/logbook/activation';
import { filterByProgramme } from '@/core/logbook/references';
import { getUtcDateTime } from '@/core/logbook/utcDateTime';
import type { SqlExecutor } from '@/services/database/SqlConnection';

import { splitList, type ContactRow } from './contactRows';

export interface RunningActivation extends ActivationDetails {
  id: string;
  /** Since the Unix epoch. */
  startTimeMs: number;
}

export interface ActivationSummary {
  id: string;
  isRunning: boolean;
  references: string[];
  /** YYYYMMDD. */
  firstDateUtc: string;
  contactCount: number;
}

type WithReferenceList<Value> = Omit<Value, 'references'> & {
  referenceList: string;
};

/** YYYYMMDD, both included. */
type DateRange = [firstDateUtc: string, lastDateUtc: string];

const MAX_DATE_UTC = '99991231';

export async function getRunningActivation(
  executor: SqlExecutor,
): Promise<RunningActivation | null> {
  const rows = await executor.getRows<WithReferenceList<RunningActivation>>(
    'SELECT * FROM RunningActivation',
  );
  return rows.map(splitReferenceList)[0] ?? null;
}

/** Null ends the running activation. */
export async function setRunningActivation(
  transaction: SqlExecutor,
  activation: RunningActivation | null,
): Promise<void> {
  await transaction.run('DELETE FROM RunningActivation');
  if (activation) {
    const { id, ownCall, references, freqMHz, band, startTimeMs } = activation;
    await transaction.run(
      `INSERT INTO RunningActivation
         (id, ownCall, referenceList, freqMHz, band, startTimeMs)
       VALUES (?, ?, ?, ?, ?, ?)`,
      [id, ownCall, references.join(), freqMHz, band, startTimeMs],
    );
  }
}

/** Returns the running activation, then those that have contacts, newest first. */
export async function listActivations(
  executor: SqlExecutor,
): Promise<ActivationSummary[]> {
  const running = await getRunningActivation(executor);
  const rows = await executor.getRows<WithReferenceList<ActivationSummary>>(
    `SELECT activationId AS id,
            GROUP_CONCAT(DISTINCT ownReferenceList) AS referenceList,
            MIN(qsoDateUtc) AS firstDateUtc,
            COUNT(*) AS contactCount
     FROM Contact WHERE activationId IS NOT NULL
     GROUP BY activationId ORDER BY firstDateUtc DESC, MAX(versionId) DESC`,
  );
  const ended = rows
    .filter((row) => row.id !== running?.id)
    .map((row) => ({ ...splitReferenceList(row), isRunning: false }));
  if (running === null) {
    return ended;
  }
  const runningSummary = {
    id: running.id,
    isRunning: true,
    references: running.references,
    firstDateUtc: getUtcDateTime(running.startTimeMs).qsoDateUtc,
    contactCount: rows.find((row) => row.id === running.id)?.contactCount ?? 0,
  };
  return [runningSummary, ...ended];
}

/** Returns null if the activation is not running and has no contacts. */
export async function getActivation(
  executor: SqlExecutor,
  activationId: string,
): Promise<Activation | null> {
  const running = await getRunningActivation(executor);
  const isRunning = running?.id === activationId;
  const logged = await describeByContacts(executor, activationId);
  const stored = isRunning ? running : logged;
  if (stored === null) {
    return null;
  }
  const { startTimeMs, ...details } = stored;
  const firstDateUtc = getUtcDateTime(
    logged?.startTimeMs ?? startTimeMs,
  ).qsoDateUtc;
  const [{ lastDateUtc }] = await executor.getRows<{ lastDateUtc: string }>(
    'SELECT MAX(qsoDateUtc) AS lastDateUtc FROM Contact WHERE activationId = ?',
    [activationId],
  );
  const days: DateRange = [
    firstDateUtc,
    isRunning ? MAX_DATE_UTC : lastDateUtc,
  ];
  return {
    ...details,
    isRunning,
    firstDateUtc,
    contacts: await listCountedContacts(executor, details, days),
    otherDayCounts: await countOtherDays(executor, details.references, days),
  };
}

async function describeByContacts(
  executor: SqlExecutor,
  activationId: string,
): Promise<RunningActivation | null> {
  const rows = await executor.getRows<WithReferenceList<RunningActivation>>(
    `SELECT activationId AS id, MAX(ownCall) AS ownCall,
            GROUP_CONCAT(DISTINCT ownReferenceList) AS referenceList,
            NULL AS freqMHz, NULL AS band, MIN(startTimeMs) AS startTimeMs
     FROM Contact WHERE activationId = ? GROUP BY activationId`,
    [activationId],
  );
  return rows.map(splitReferenceList)[0] ?? null;
}

async function listCountedContacts(
  executor: SqlExecutor,
  { id, references }: Pick<Activation, 'id' | 'references'>,
  days: DateRange,
): Promise<CountedContact[]> {
  const conditions = references.map(() => 'instr(ownReferenceList, ?)');
  const rows = await executor.getRows<ContactRow>(
    `SELECT activationId, callsign, band, qsoDateUtc, ownReferenceList
     FROM Contact
     WHERE activationId IS NOT NULL AND qsoDateUtc BETWEEN ? AND ?
       AND (activationId = ? OR ${conditions.join(' OR ')})`,
    [...days, id, ...references],
  );
  return rows.map(({ ownReferenceList, ...row }) => ({
    ...row,
    ownReferences: splitList(ownReferenceList),
  }));
}

/** A home park may have thousands of contacts, which are too slow to load. */
async function countOtherDays(
  executor: SqlExecutor,
  references: string[],
  days: DateRange,
): Promise<Activation['otherDayCounts']> {
  const counts: Activation['otherDayCounts'] = {};
  for (const reference of filterByProgramme(references, 'WWFF')) {
    const [{ contactCount }] = await executor.getRows<{ contactCount: number }>(
      `SELECT COUNT(*) AS contactCount FROM (
         SELECT DISTINCT qsoDateUtc, callsign, band FROM Contact
         WHERE activationId IS NOT NULL AND qsoDateUtc NOT BETWEEN ? AND ?
           AND instr(',' || ownReferenceList, ?))`,
      [...days, `,${reference}`],
    );
    counts[reference] = contactCount;
  }
  return counts;
}

function splitReferenceList<Row extends { referenceList: string }>({
  referenceList,
  ...row
}: Row) {
  return { ...row, references: splitList(referenceList) };
}
