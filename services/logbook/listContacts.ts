import type { Contact } from '@/core/logbook/Contact';
import { splitSearchTerms } from '@/core/logbook/searchText';
import type { SqlExecutor, SqlValue } from '@/services/database/SqlConnection';

import {
  CONTACT_COLUMN_LIST,
  convertToContact,
  repeatPlaceholder,
  type ContactRow,
} from './contactRows';

export type Grouping = 'date' | 'callsign';

export interface ContactFilter {
  grouping: Grouping;
  /** Words that must all occur in a contact. */
  searchQuery?: string;
  /** Limits the list to exactly this call sign. */
  callsign?: string;
}

export interface ListedContact {
  contact: Contact;
  /** The date (YYYYMMDD) or call sign that the contact is listed under. */
  groupKey: string;
  /** The matching contacts of that group, on all pages. */
  groupSize: number;
}

interface Condition {
  sql: string;
  parameters: SqlValue[];
}

const NEWEST_FIRST = 'qsoDateUtc DESC, timeOnUtc DESC, rowid DESC';
const GROUPINGS = {
  date: { column: 'qsoDateUtc', order: NEWEST_FIRST },
  callsign: { column: 'callsign', order: `callsign, ${NEWEST_FIRST}` },
} as const;

/** Returns up to `limit` matching contacts from `offset` on, in group order. */
export async function listContacts(
  executor: SqlExecutor,
  filter: ContactFilter,
  { offset, limit }: { offset: number; limit: number },
): Promise<ListedContact[]> {
  const { column, order } = GROUPINGS[filter.grouping];
  const condition = createCondition(filter);
  // A search may read every row, which is fastest in the order of storage.
  const table = filter.searchQuery ? 'Contact NOT INDEXED' : 'Contact';
  const rows = await executor.getRows<ContactRow>(
    `SELECT ${CONTACT_COLUMN_LIST} FROM Contact WHERE rowid IN (
       SELECT rowid FROM ${table} WHERE ${condition.sql}
       ORDER BY ${order} LIMIT ? OFFSET ?
     ) ORDER BY ${order}`,
    [...condition.parameters, limit, offset],
  );
  const groupKeys = [...new Set(rows.map((row) => row[column]))];
  const groupSizes = await countByGroup(executor, column, groupKeys, condition);
  return rows.map((row) => ({
    contact: convertToContact(row),
    groupKey: row[column],
    groupSize: groupSizes.get(row[column]) ?? 0,
  }));
}

function createCondition({
  searchQuery = '',
  callsign,
}: ContactFilter): Condition {
  const parameters = splitSearchTerms(searchQuery);
  // Unlike LIKE, instr gives no character of a term a special meaning.
  const clauses = parameters.map(() => 'instr(searchText, ?)');
  if (callsign !== undefined) {
    clauses.push('callsign = ?');
    parameters.push(callsign);
  }
  return { sql: clauses.join(' AND ') || 'TRUE', parameters };
}

async function countByGroup(
  executor: SqlExecutor,
  column: string,
  groupKeys: string[],
  condition: Condition,
): Promise<Map<string, number>> {
  const groups = await executor.getRows<{ groupKey: string; size: number }>(
    `SELECT ${column} AS groupKey, COUNT(*) AS size FROM Contact
     WHERE ${column} IN (${repeatPlaceholder(groupKeys.length)})
       AND ${condition.sql}
     GROUP BY ${column}`,
    [...groupKeys, ...condition.parameters],
  );
  return new Map(groups.map(({ groupKey, size }) => [groupKey, size]));
}
