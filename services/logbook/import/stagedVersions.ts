import type { Contact } from '@/core/logbook/Contact';
import type { SqlExecutor } from '@/services/database/SqlConnection';
import { insertContacts } from '@/services/logbook/contactRepository';
import { JSON_LIST } from '@/services/logbook/contactRows';

import {
  runInShortTransactions,
  type TaskContext,
} from './runInShortTransactions';

const DELETE_BATCH_SIZE = 500;

/** The tables that an import fills, with their primary keys. */
const IMPORT_TABLES = {
  StagedVersion: 'versionId',
  ReplacedVersion: 'versionId',
  MatchedVersion: 'versionId',
  DeferredRecord: 'recordNumber',
  CandidateMatch: 'distanceMs, differenceCount, recordNumber, versionId',
  ImportedId: 'id',
};

/** Adds versions that the Contact view hides until the import is published. */
export async function stageContacts(
  transaction: SqlExecutor,
  contacts: readonly Contact[],
  options: { isExported: boolean },
): Promise<void> {
  if (contacts.length > 0) {
    await insertContacts(transaction, contacts, options);
    await transaction.run(
      `INSERT OR FAIL INTO StagedVersion
       SELECT versionId FROM ContactVersion
       WHERE versionId > (SELECT MAX(versionId) FROM ContactVersion) - ?`,
      [contacts.length],
    );
  }
}

export async function addVersionIds(
  transaction: SqlExecutor,
  table: 'MatchedVersion' | 'ReplacedVersion',
  versionIds: number[],
): Promise<void> {
  if (versionIds.length > 0) {
    await transaction.run(
      `INSERT OR IGNORE INTO ${table} SELECT * FROM ${JSON_LIST}`,
      [JSON.stringify(versionIds)],
    );
  }
}

/** Shows the staged versions and hides the replaced ones, in one small write. */
export async function publishImport(executor: SqlExecutor): Promise<void> {
  await executor.run('UPDATE LogbookState SET isImportPublished = 1');
}

/**
 * Deletes what the last import left, whether it was published, cancelled or
 * killed. No step changes what the Contact view shows.
 */
export async function cleanUpImport(context: TaskContext): Promise<void> {
  const { database } = context;
  const [{ isImportPublished }] = await database.getRows<{
    isImportPublished: number;
  }>('SELECT isImportPublished FROM LogbookState');
  const hiddenTable = isImportPublished ? 'ReplacedVersion' : 'StagedVersion';

  for (const [table, key] of Object.entries(IMPORT_TABLES)) {
    const batch = `SELECT ${key} FROM ${table} ORDER BY ${key} LIMIT ${DELETE_BATCH_SIZE}`;
    if ((await database.getRows(batch)).length === 0) {
      continue;
    }
    await runInShortTransactions(context, async (transaction) => {
      const deleteBatchFrom = (target: string) =>
        transaction.run(`DELETE FROM ${target} WHERE (${key}) IN (${batch})`);
      if (table === hiddenTable) {
        await deleteBatchFrom('ContactVersion');
      }
      return (await deleteBatchFrom(table)) === DELETE_BATCH_SIZE;
    });
  }
  if (isImportPublished) {
    await database.run('UPDATE LogbookState SET isImportPublished = 0');
  }
}
