import { MS_PER_MINUTE } from '@/constants/limits';
import type { Contact, Tuning } from '@/core/logbook/Contact';
import type { SqlExecutor } from '@/services/database/SqlConnection';

import {
  CONTACT_BATCH_SIZE,
  CONTACT_COLUMNS,
  convertToContact,
  JSON_LIST,
  listColumnValues,
  type ContactRow,
} from './contactRows';
import { createRowSource } from './createRowSource';

/** A radio is probably still on the frequency of a contact this recent. */
const RECENT_CONTACT_AGE_MS = 60 * MS_PER_MINUTE;

const NEXT_EXPORT_NUMBER = '(SELECT nextExportNumber FROM LogbookState)';

/** Adds a version of each contact. `contacts` must not be empty. */
export async function insertContacts(
  transaction: SqlExecutor,
  contacts: readonly Contact[],
  { isExported = false } = {},
): Promise<void> {
  const exportNumber = isExported ? 0 : NEXT_EXPORT_NUMBER;
  const { sql, parameters } = createRowSource(contacts.map(listColumnValues));
  // OR FAIL spares SQLite a statement journal; the transaction rolls back.
  await transaction.run(
    `INSERT OR FAIL INTO ContactVersion (${CONTACT_COLUMNS.join()}, exportNumber)
     SELECT *, ${exportNumber} FROM ${sql}`,
    parameters,
  );
}

/**
 * Applies `edit` to each contact, and to the version of it that a running
 * import has staged. Every contact must exist.
 */
export async function updateContacts(
  transaction: SqlExecutor,
  contactIds: string[],
  edit: (contact: Contact) => Contact,
): Promise<void> {
  const assignments = CONTACT_COLUMNS.map(
    (column, index) => `${column} = value${index + 1}`,
  );
  for (let start = 0; start < contactIds.length; start += CONTACT_BATCH_SIZE) {
    const rows = await transaction.getRows<ContactRow>(
      `SELECT * FROM ContactVersion WHERE id IN ${JSON_LIST}`,
      [JSON.stringify(contactIds.slice(start, start + CONTACT_BATCH_SIZE))],
    );
    const { sql, parameters } = createRowSource(
      rows.map((row) => [
        row.versionId,
        ...listColumnValues(edit(convertToContact(row))),
      ]),
    );
    await transaction.run(
      `UPDATE ContactVersion
       SET ${assignments.join()}, exportNumber = ${NEXT_EXPORT_NUMBER}
       FROM ${sql} WHERE versionId = value0`,
      parameters,
    );
  }
}

export async function deleteContact(
  executor: SqlExecutor,
  contactId: string,
): Promise<void> {
  await executor.run('DELETE FROM ContactVersion WHERE id = ?', [contactId]);
}

export async function getContact(
  executor: SqlExecutor,
  contactId: string,
): Promise<Contact | null> {
  const [row] = await executor.getRows<ContactRow>(
    'SELECT * FROM Contact WHERE id = ?',
    [contactId],
  );
  return row ? convertToContact(row) : null;
}

/** Returns the latest frequency or band logged in the hour up to `timeMs`. */
export async function findRecentTuning(
  executor: SqlExecutor,
  timeMs: number,
): Promise<Tuning | null> {
  const [tuning] = await executor.getRows<Tuning>(
    `SELECT freqMHz, band FROM Contact
     WHERE startTimeMs BETWEEN ? AND ? AND COALESCE(freqMHz, band) IS NOT NULL
     ORDER BY startTimeMs DESC, versionId DESC LIMIT 1`,
    [timeMs - RECENT_CONTACT_AGE_MS, timeMs],
  );
  return tuning ?? null;
}
