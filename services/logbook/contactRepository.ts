import { MS_PER_MINUTE } from '@/constants/limits';
import type { Contact, Tuning } from '@/core/logbook/Contact';
import type { SqlExecutor } from '@/services/database/SqlConnection';

import {
  CONTACT_COLUMNS,
  convertToContact,
  listColumnValues,
  type ContactRow,
} from './contactRows';
import { createRowSource } from './createRowSource';

/** A radio is probably still on the frequency of a contact this recent. */
const RECENT_CONTACT_AGE_MS = 60 * MS_PER_MINUTE;

const NEXT_EXPORT_NUMBER = '(SELECT nextExportNumber FROM LogbookState)';

/** Adds a version of each contact. `contacts` must not be empty. */
export async function insertContacts(
  executor: SqlExecutor,
  contacts: readonly Contact[],
  { isExported = false } = {},
): Promise<void> {
  const exportNumber = isExported ? 0 : NEXT_EXPORT_NUMBER;
  const { sql, parameters } = createRowSource(contacts.map(listColumnValues));
  await executor.run(
    `INSERT INTO ContactVersion (${CONTACT_COLUMNS.join()}, exportNumber)
     SELECT *, ${exportNumber} FROM ${sql}`,
    parameters,
  );
}

/**
 * Applies `edit` to the contact, and to the version of it that a running
 * import has staged.
 */
export async function updateContact(
  transaction: SqlExecutor,
  contactId: string,
  edit: (contact: Contact) => Contact,
): Promise<void> {
  const rows = await transaction.getRows<ContactRow>(
    'SELECT * FROM ContactVersion WHERE id = ?',
    [contactId],
  );
  const assignments = CONTACT_COLUMNS.map((column) => `${column} = ?`);
  for (const row of rows) {
    await transaction.run(
      `UPDATE ContactVersion
       SET ${assignments.join()}, exportNumber = ${NEXT_EXPORT_NUMBER}
       WHERE versionId = ?`,
      [...listColumnValues(edit(convertToContact(row))), row.versionId],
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
