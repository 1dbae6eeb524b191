import type { Contact } from '@/core/logbook/Contact';
import { parseSearchQuery } from '@/core/logbook/searchText';
import { convertToTimeMs, MS_PER_DAY } from '@/core/logbook/utcDateTime';
import type { SqlExecutor, SqlValue } from '@/services/database/SqlConnection';

import { convertToContact, type ContactRow } from './contactRows';

export type Grouping = 'date' | 'callsign';

/** Selects every contact if it is empty. */
export interface ContactSelection {
  /** Words that must all occur in a contact. */
  searchQuery?: string;
  /** Exactly this call sign. */
  callsign?: string;
  activationId?: string;
}

export interface ContactFilter extends ContactSelection {
  grouping: Grouping;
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

const NEWEST_FIRST = 'startTimeMs DESC, versionId DESC';
/** `membership` tests a contact against the `value` that `getValue` returns. */
const GROUPINGS = {
  date: {
    column: 'qsoDateUtc',
    order: NEWEST_FIRST,
    membership: `startTimeMs >= value AND startTimeMs < value + ${MS_PER_DAY}`,
    getValue: (qsoDateUtc: string) =>
      convertToTimeMs({ qsoDateUtc, timeOnUtc: '0000' }),
  },
  callsign: {
    column: 'callsign',
    order: `callsign, ${NEWEST_FIRST}`,
    membership: 'callsign = value',
    getValue: (callsign: string) => callsign,
  },
} as const;

/** Returns up to `limit` matching contacts from `offset` on, in group order. */
export async function listContacts(
  executor: SqlExecutor,
  filter: ContactFilter,
  { offset, limit }: { offset: number; limit: number },
): Promise<ListedContact[]> {
  const { column, order, membership, getValue } = GROUPINGS[filter.grouping];
  const condition = createCondition(filter);
  // A search may read every row, which is fastest in the order of storage.
  // The unary plus stops SQLite from reading them in the order of an index.
  const scanOrder = filter.searchQuery ? `+${order}` : order;
  const rows = await executor.getRows<ContactRow>(
    `SELECT * FROM Contact WHERE versionId IN (
       SELECT versionId FROM Contact WHERE ${condition.sql}
       ORDER BY ${scanOrder} LIMIT ? OFFSET ?
     ) ORDER BY +${order}`,
    [...condition.parameters, limit, offset],
  );
  const groupKeys = [...new Set(rows.map((row) => row[column]))];
  const groups = await executor.getRows<{ size: number }>(
    `SELECT (
       SELECT COUNT(*) FROM Contact WHERE ${membership} AND ${condition.sql}
     ) AS size FROM json_each(?) ORDER BY key`,
    [
      ...condition.parameters,
      JSON.stringify(groupKeys.map((key) => getValue(key))),
    ],
  );
  return rows.map((row) => ({
    contact: convertToContact(row),
    groupKey: row[column],
    groupSize: groups[groupKeys.indexOf(row[column])].size,
  }));
}

/** Returns the WHERE clause of `selection` for the Contact view. */
export function createCondition(selection: ContactSelection): Condition {
  const terms = parseSearchQuery(selection.searchQuery ?? '');
  const parameters = terms.flat();
  // Unlike LIKE, instr gives no character of a term a special meaning.
  const clauses = terms.map(
    (term) => `(${term.map(() => 'instr(searchText, ?)').join(' OR ')})`,
  );
  for (const column of ['callsign', 'activationId'] as const) {
    if (selection[column] !== undefined) {
      clauses.push(`${column} = ?`);
      parameters.push(selection[column]);
    }
  }
  return { sql: clauses.join(' AND ') || 'TRUE', parameters };
}
