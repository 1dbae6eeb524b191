import { MS_PER_MINUTE } from '@/constants/limits';
import type { Contact, Tuning } from '@/core/logbook/Contact';
import { createSearchText } from '@/core/logbook/searchText';
import { getUtcDateTime } from '@/core/logbook/utcDateTime';
import type { SqlExecutor, SqlValue } from '@/services/database/SqlConnection';

import {
  CONTACT_COLUMN_LIST,
  CONTACT_COLUMNS,
  convertToContact,
  convertToRow,
  repeatPlaceholder,
  type ContactRow,
} from './contactRows';

/** Contacts per statement in an import or export: a few milliseconds of work. */
export const CONTACT_BATCH_SIZE = 100;

/** A radio is probably still on the frequency of a contact this recent. */
const RECENT_CONTACT_AGE_MS = 60 * MS_PER_MINUTE;

/** The session may have been deleted, which must not fail the save. */
const COLUMN_PLACEHOLDERS = CONTACT_COLUMNS.map((column) =>
  column === 'sessionId' ? '(SELECT id FROM Session WHERE id = ?)' : '?',
).join(', ');

const COLUMN_UPDATES = [...CONTACT_COLUMNS, 'searchText']
  .filter((column) => column !== 'id' && column !== 'createdAt')
  .map((column) => `${column} = excluded.${column}`)
  .join(', ');

/** Inserts each contact, or updates the row with its id but for `createdAt`. */
export async function upsertContacts(
  executor: SqlExecutor,
  contacts: readonly Contact[],
): Promise<void> {
  await executor.run(
    `INSERT INTO Contact (${CONTACT_COLUMN_LIST}, searchText)
     VALUES ${repeatPlaceholder(contacts.length, `(${COLUMN_PLACEHOLDERS}, ?)`)}
     ON CONFLICT (id) DO UPDATE SET ${COLUMN_UPDATES}, isExported = 0`,
    contacts.flatMap(getInsertParameters),
  );
}

function getInsertParameters(contact: Contact): SqlValue[] {
  const row = convertToRow(contact);
  return [
    ...CONTACT_COLUMNS.map((column) => row[column]),
    createSearchText(contact),
  ];
}

export async function confirmContacts(
  executor: SqlExecutor,
  contactIds: string[],
  timeMs: number,
): Promise<void> {
  await executor.run(
    `UPDATE Contact SET confirmed = 1, updatedAt = ?, isExported = 0
     WHERE id IN (${repeatPlaceholder(contactIds.length)})`,
    [new Date(timeMs).toISOString(), ...contactIds],
  );
}

/** Marks the contacts that have not changed since `exportTimeMs`. */
export async function markContactsExported(
  executor: SqlExecutor,
  exportTimeMs: number,
): Promise<void> {
  await executor.run(
    'UPDATE Contact SET isExported = 1 WHERE isExported = 0 AND updatedAt <= ?',
    [new Date(exportTimeMs).toISOString()],
  );
}

export async function deleteContact(
  executor: SqlExecutor,
  contactId: string,
): Promise<void> {
  await executor.run('DELETE FROM Contact WHERE id = ?', [contactId]);
}

export async function getContact(
  executor: SqlExecutor,
  contactId: string,
): Promise<Contact | null> {
  const [row] = await executor.getRows<ContactRow>(
    `SELECT ${CONTACT_COLUMN_LIST} FROM Contact WHERE id = ?`,
    [contactId],
  );
  return row ? convertToContact(row) : null;
}

/** Passes the whole logbook to `visitBatch`, oldest first, in linear time. */
export async function visitAllContacts(
  executor: SqlExecutor,
  visitBatch: (contacts: Contact[]) => Promise<void>,
): Promise<void> {
  let cursor: SqlValue[] = ['', '', 0];
  for (;;) {
    const rows = await executor.getRows<ContactRow & { rowid: number }>(
      `SELECT rowid, ${CONTACT_COLUMN_LIST} FROM Contact
       WHERE (qsoDateUtc, timeOnUtc, rowid) > (?, ?, ?)
       ORDER BY qsoDateUtc, timeOnUtc, rowid LIMIT ${CONTACT_BATCH_SIZE}`,
      cursor,
    );
    if (rows.length === 0) {
      return;
    }
    await visitBatch(rows.map(({ rowid, ...row }) => convertToContact(row)));
    const { qsoDateUtc, timeOnUtc, rowid } = rows[rows.length - 1];
    cursor = [qsoDateUtc, timeOnUtc, rowid];
  }
}

/** Returns the latest frequency or band logged in the hour up to `timeMs`. */
export async function findRecentTuning(
  executor: SqlExecutor,
  timeMs: number,
): Promise<Tuning | null> {
  const start = getUtcDateTime(timeMs - RECENT_CONTACT_AGE_MS);
  const end = getUtcDateTime(timeMs);
  const [tuning] = await executor.getRows<Tuning>(
    `SELECT freqMHz, band FROM Contact
     WHERE (qsoDateUtc, timeOnUtc) BETWEEN (?, ?) AND (?, ?)
       AND COALESCE(freqMHz, band) IS NOT NULL
     ORDER BY qsoDateUtc DESC, timeOnUtc DESC, rowid DESC LIMIT 1`,
    [start.qsoDateUtc, start.timeOnUtc, end.qsoDateUtc, end.timeOnUtc],
  );
  return tuning ?? null;
}
