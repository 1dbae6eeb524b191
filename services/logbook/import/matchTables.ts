import { MS_PER_MINUTE } from '@/constants/limits';
import type { MatchRank } from '@/core/adif/rankMatch';
import type { Contact } from '@/core/logbook/Contact';
import { convertToTimeMs } from '@/core/logbook/utcDateTime';
import type { SqlExecutor } from '@/services/database/SqlConnection';
import {
  CONTACT_BATCH_SIZE,
  convertToContact,
  JSON_LIST,
  type ContactRow,
} from '@/services/logbook/contactRows';
import { createRowSource } from '@/services/logbook/createRowSource';

/** A record of the file, as the contact that it would add. */
export interface IncomingContact {
  recordNumber: number;
  contact: Contact;
  /** As in Conversion. Only a match by ID needs it, so it is not deferred. */
  fallbackId?: string;
}

/** A record, and a contact of the log that it may describe. */
export interface Pairing extends IncomingContact {
  existing: Contact;
  versionId: number;
}

/** Tests a contact against a row of createTimeProbes. */
const IS_CANDIDATE = `callsign = value1 AND startTimeMs >= value2
  AND startTimeMs < value3 AND versionId NOT IN MatchedVersion`;
const RANK_ORDER = 'distanceMs, differenceCount, recordNumber, versionId';

export async function pairById(
  transaction: SqlExecutor,
  records: IncomingContact[],
): Promise<Pairing[]> {
  if (records.length === 0) {
    return [];
  }
  const ids = records.map((record) => record.contact.id);
  const rows = await transaction.getRows<ContactRow>(
    `SELECT * FROM Contact WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(ids)],
  );
  return rows.map((row) => createPairing(records[ids.indexOf(row.id)], row));
}

/** Pairs each record with every unmatched contact of its call within `windowMs`. */
export async function pairByTime(
  transaction: SqlExecutor,
  records: IncomingContact[],
  windowMs: number,
): Promise<Pairing[]> {
  if (records.length === 0) {
    return [];
  }
  const probes = createRowSource(createTimeProbes(records, windowMs));
  // Reads a contact once, however many records it is a candidate for.
  const rows = await transaction.getRows<ContactRow & { indexList: string }>(
    `SELECT * FROM (
       SELECT versionId, GROUP_CONCAT(value0) AS indexList
       FROM ${probes.sql} CROSS JOIN Contact ON ${IS_CANDIDATE}
       GROUP BY versionId
     ) CROSS JOIN ContactVersion USING (versionId)`,
    probes.parameters,
  );
  return rows.flatMap((row) => {
    const existing = convertToContact(row);
    return row.indexList
      .split(',')
      .map((index) => createPairing(records[Number(index)], row, existing));
  });
}

/** Returns the records for which pairByTime would find a contact. */
export async function filterPairable(
  transaction: SqlExecutor,
  records: IncomingContact[],
  windowMs: number,
): Promise<IncomingContact[]> {
  if (records.length === 0) {
    return [];
  }
  const probes = createRowSource(createTimeProbes(records, windowMs));
  const rows = await transaction.getRows<{ value0: number }>(
    `SELECT value0 FROM ${probes.sql}
     WHERE EXISTS (SELECT 1 FROM Contact WHERE ${IS_CANDIDATE})`,
    probes.parameters,
  );
  return rows.map((row) => records[row.value0]);
}

/** Returns each record's index, call and window, which includes its last minute. */
function createTimeProbes(records: IncomingContact[], windowMs: number) {
  return records.map(({ contact }, index) => {
    const minuteMs = convertToTimeMs(contact);
    const endMs = minuteMs + windowMs + MS_PER_MINUTE;
    return [index, contact.callsign, minuteMs - windowMs, endMs];
  });
}

function createPairing(
  { recordNumber, contact, fallbackId }: IncomingContact,
  row: ContactRow,
  existing = convertToContact(row),
): Pairing {
  const { versionId } = row;
  return { recordNumber, contact, fallbackId, existing, versionId };
}

export async function deferRecords(
  transaction: SqlExecutor,
  records: IncomingContact[],
): Promise<void> {
  if (records.length > 0) {
    await transaction.run(
      `INSERT INTO DeferredRecord VALUES ${records.map(() => '(?, ?)').join()}`,
      records.flatMap(({ recordNumber, contact }) => [
        recordNumber,
        JSON.stringify(contact),
      ]),
    );
  }
}

/** Returns the next batch of the records that have no match yet. */
export async function listDeferredRecords(
  transaction: SqlExecutor,
  afterRecordNumber: number,
): Promise<IncomingContact[]> {
  const rows = await transaction.getRows<DeferredRow>(
    `SELECT * FROM DeferredRecord WHERE recordNumber > ?
     ORDER BY recordNumber LIMIT ${CONTACT_BATCH_SIZE}`,
    [afterRecordNumber],
  );
  return rows.map(convertDeferredRow);
}

export async function addCandidateMatches(
  transaction: SqlExecutor,
  matches: (Pairing & MatchRank)[],
): Promise<void> {
  if (matches.length === 0) {
    return;
  }
  const rows = matches.map((match) => [
    match.distanceMs,
    match.differenceCount,
    match.recordNumber,
    match.versionId,
  ]);
  await transaction.run(
    `INSERT INTO CandidateMatch (${RANK_ORDER})
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

/**
 * Removes a batch of the best-ranked candidates. Returns those whose record
 * and contact were both unmatched, or null if there were no candidates.
 */
export async function takeBestCandidates(
  transaction: SqlExecutor,
): Promise<Pairing[] | null> {
  const batch = `SELECT ${RANK_ORDER} FROM CandidateMatch
    ORDER BY ${RANK_ORDER} LIMIT ${CONTACT_BATCH_SIZE}`;
  const rows = await transaction.getRows<ContactRow & DeferredRow>(
    `SELECT * FROM (${batch})
     CROSS JOIN DeferredRecord USING (recordNumber)
     CROSS JOIN Contact USING (versionId)
     WHERE versionId NOT IN MatchedVersion ORDER BY ${RANK_ORDER}`,
  );
  const removedCount = await transaction.run(
    `DELETE FROM CandidateMatch WHERE (${RANK_ORDER}) IN (${batch})`,
  );
  if (removedCount === 0) {
    return null;
  }
  return rows.map((row) => createPairing(convertDeferredRow(row), row));
}

export async function deleteDeferredRecords(
  transaction: SqlExecutor,
  records: IncomingContact[],
): Promise<void> {
  await transaction.run(
    `DELETE FROM DeferredRecord WHERE recordNumber IN ${JSON_LIST}`,
    [JSON.stringify(records.map((record) => record.recordNumber))],
  );
}

interface DeferredRow {
  recordNumber: number;
  contactJson: string;
}

function convertDeferredRow(row: DeferredRow): IncomingContact {
  return {
    recordNumber: row.recordNumber,
    contact: JSON.parse(row.contactJson),
  };
}
