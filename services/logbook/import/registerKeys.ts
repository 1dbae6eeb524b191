import type { SqlExecutor } from '@/services/database/SqlConnection';
import { createRowSource } from '@/services/logbook/createRowSource';

/**
 * Stores the key of each record. Returns the records whose key an earlier
 * record of the import has, each with the hash of that first record.
 */
export async function registerKeys<
  Item extends { recordNumber: number; hash: number },
>(
  transaction: SqlExecutor,
  records: Item[],
  getKey: (record: Item) => string,
): Promise<{ record: Item; firstHash: number }[]> {
  if (records.length === 0) {
    return [];
  }
  const { sql, parameters } = createRowSource(
    records.map((record) => [getKey(record), record.recordNumber, record.hash]),
  );
  const insertedCount = await transaction.run(
    `INSERT OR IGNORE INTO ImportedKey SELECT * FROM ${sql}`,
    parameters,
  );
  if (insertedCount === records.length) {
    return [];
  }
  const rows = await transaction.getRows<{ value1: number; hash: number }>(
    `SELECT value1, hash FROM ${sql}
     JOIN ImportedKey ON key = value0 AND recordNumber <> value1`,
    parameters,
  );
  const firstHashes = new Map(rows.map((row) => [row.value1, row.hash]));
  return records.flatMap((record) => {
    const firstHash = firstHashes.get(record.recordNumber);
    return firstHash === undefined ? [] : { record, firstHash };
  });
}
