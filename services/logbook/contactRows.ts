import type { Contact } from '@/core/logbook/Contact';
import { getStartTimeMs } from '@/core/logbook/contactTime';
import { createSearchText } from '@/core/logbook/searchText';

/** Contacts per statement in a long task: a few milliseconds of work. */
export const CONTACT_BATCH_SIZE = 100;

/** Passes a list of any length as one parameter, which holds it in JSON. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

type StructuredProperty =
  'confirmed' | 'references' | 'ownReferences' | 'importedRecord';

/** The columns that follow from a Contact. */
export interface ContactColumns extends Omit<Contact, StructuredProperty> {
  confirmed: number;
  referenceList: string;
  ownReferenceList: string;
  importedJson: string | null;
  startTimeMs: number;
  searchText: string;
}

/** A row of the ContactVersion table, or of the Contact view over it. */
export interface ContactRow extends ContactColumns {
  versionId: number;
}

/** The columns that hold the Contact property of the same name. */
const PLAIN_COLUMNS = [
  'id',
  'callsign',
  'countryName',
  'dxccPrefix',
  'dxccCode',
  'qsoDateUtc',
  'timeOnUtc',
  'freqMHz',
  'band',
  'mode',
  'rstSent',
  'rstRcvd',
  'name',
  'notes',
  'qth',
  'state',
  'gridSquare',
  'serialSent',
  'serialRcvd',
  'ownCall',
  'activationId',
  'sessionId',
  'createdAt',
  'updatedAt',
] as const satisfies (keyof Contact)[];

type PlainColumns = Pick<Contact, (typeof PLAIN_COLUMNS)[number]>;

export function convertToContact(row: ContactColumns): Contact {
  return Object.assign(pickPlainColumns(row), {
    confirmed: row.confirmed === 1,
    references: splitList(row.referenceList),
    ownReferences: splitList(row.ownReferenceList),
    importedRecord: JSON.parse(row.importedJson ?? 'null'),
  });
}

export function convertToColumns(contact: Contact): ContactColumns {
  const { importedRecord } = contact;
  return Object.assign(pickPlainColumns(contact), {
    confirmed: Number(contact.confirmed),
    referenceList: contact.references.join(),
    ownReferenceList: contact.ownReferences.join(),
    importedJson: importedRecord && JSON.stringify(importedRecord),
    startTimeMs: getStartTimeMs(contact),
    searchText: createSearchText(contact),
  });
}

/** Returns the distinct items of a comma-separated column. */
export function splitList(list: string | null): string[] {
  return list ? [...new Set(list.split(','))] : [];
}

function pickPlainColumns(source: PlainColumns): PlainColumns {
  const columns: Partial<Record<keyof PlainColumns, unknown>> = {};
  for (const column of PLAIN_COLUMNS) {
    columns[column] = source[column];
  }
  return columns as PlainColumns;
}
