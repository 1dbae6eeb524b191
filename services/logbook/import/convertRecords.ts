import type { ParsedRecord } from '@/core/adif/AdifReader';
import { convertRecord, type Conversion } from '@/core/adif/convertRecord';
import type { FileOrigin } from '@/core/adif/detectOrigin';
import { addToReport, type ImportReport } from '@/core/adif/ImportReport';
import { deriveContactId } from '@/core/adif/recordIdentity';
import { parseDate } from '@/core/logbook/utcDateTime';
import type { SqlExecutor } from '@/services/database/SqlConnection';
import { createRowSource } from '@/services/logbook/createRowSource';

import type { IncomingContact } from './matchTables';

type ConvertedRecord = Conversion & IncomingContact;

/**
 * Returns the CW contacts of the file's next `records`, each with an ID that no
 * other record of the file has. Counts the records and skips in `report`.
 */
export async function convertRecords(
  transaction: SqlExecutor,
  records: ParsedRecord[],
  origin: FileOrigin,
  report: ImportReport,
): Promise<IncomingContact[]> {
  const conversions = records.flatMap(
    (record) => convertNextRecord(record, origin, report) ?? [],
  );
  const repeats = await assignUniqueIds(transaction, conversions);
  for (const conversion of conversions) {
    const { recordNumber, contact, warnings } = conversion;
    const isRepeat = repeats.includes(conversion);
    for (const topic of isRepeat ? ['repeated' as const] : warnings) {
      addToReport(report, topic, recordNumber, contact);
    }
  }
  return conversions.filter((conversion) => !repeats.includes(conversion));
}

function convertNextRecord(
  record: ParsedRecord,
  origin: FileOrigin,
  report: ImportReport,
): ConvertedRecord | null {
  const recordNumber = ++report.recordCount;
  const conversion = convertRecord(record, origin);
  if ('contact' in conversion) {
    return { recordNumber, ...conversion };
  }
  const { CALL = '', QSO_DATE = '' } = record.fields;
  addToReport(report, conversion.rejectionReason, recordNumber, {
    callsign: CALL,
    qsoDateUtc: parseDate(QSO_DATE),
  });
  return null;
}

/** Returns the records that get none, being identical to an earlier one. */
async function assignUniqueIds(
  transaction: SqlExecutor,
  records: ConvertedRecord[],
): Promise<ConvertedRecord[]> {
  const collisions = await registerIds(transaction, records);
  const repeats = collisions.filter(({ isIdentical }) => isIdentical);
  // Another logger may copy a record, ID included, to make a new contact.
  const copies = collisions
    .filter(({ isIdentical }) => !isIdentical)
    .map(({ record }) => record);
  for (const { contact, hash } of copies) {
    // The ID that collided may itself be derived from `hash`.
    contact.id = deriveContactId(contact, hash + 1);
  }
  const repeatedCopies = await registerIds(transaction, copies);
  return [...repeats, ...repeatedCopies].map(({ record }) => record);
}

/** Stores each ID. Returns the records whose ID an earlier record has. */
async function registerIds(
  transaction: SqlExecutor,
  records: ConvertedRecord[],
): Promise<{ record: ConvertedRecord; isIdentical: boolean }[]> {
  if (records.length === 0) {
    return [];
  }
  const { sql, parameters } = createRowSource(
    records.map(({ contact, recordNumber, hash }) => [
      contact.id,
      recordNumber,
      hash,
    ]),
  );
  const insertedCount = await transaction.run(
    `INSERT OR IGNORE INTO ImportedId SELECT * FROM ${sql}`,
    parameters,
  );
  if (insertedCount === records.length) {
    return [];
  }
  const rows = await transaction.getRows<{ value1: number; hash: number }>(
    `SELECT value1, hash FROM ${sql}
     JOIN ImportedId ON id = value0 AND recordNumber <> value1`,
    parameters,
  );
  const firstHashes = new Map(rows.map((row) => [row.value1, row.hash]));
  return records
    .filter((record) => firstHashes.has(record.recordNumber))
    .map((record) => ({
      record,
      isIdentical: firstHashes.get(record.recordNumber) === record.hash,
    }));
}
