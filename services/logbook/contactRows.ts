import type { Contact } from '@/core/logbook/Contact';
import { getStartTimeMs } from '@/core/logbook/contactTime';
import { createSearchText } from '@/core/logbook/searchText';
import type { SqlValue } from '@/services/database/SqlConnection';

/** Contacts per statement in a long task: a few milliseconds of work. */
export const CONTACT_BATCH_SIZE = 100;

/** Passes a list of any length as one parameter, which holds it in JSON. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

type StructuredProperty =
  'confirmed' | 'references' | 'ownReferences' | 'importedRecord';

/** A row of the ContactVersion table, or of the Contact view over it. */
export interface ContactRow extends Omit<Contact, StructuredProperty> {
  versionId: number;
  startTimeMs: number;
  confirmed: number;
  referenceList: string;
  ownReferenceList: string;
  importedJson: string | null;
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

/** The columns that follow from a Contact, in the order of listColumnValues. */
export const CONTACT_COLUMNS = [
  ...PLAIN_COLUMNS,
  'confirmed',
  'referenceList',
  'ownReferenceList',
  'importedJson',
  'startTimeMs',
  'searchText',
];

export function listColumnValues(contact: Contact): SqlValue[] {
  const values = PLAIN_COLUMNS.map((column) => contact[column]);
  values.push(
    Number(contact.confirmed),
    contact.references.join(),
    contact.ownReferences.join(),
    contact.importedRecord && JSON.stringify(contact.importedRecord),
    getStartTimeMs(contact),
    createSearchText(contact),
  );
  return values;
}

export function convertToContact(row: ContactRow): Contact {
  return {
    id: row.id,
    callsign: row.callsign,
    countryName: row.countryName,
    dxccPrefix: row.dxccPrefix,
    dxccCode: row.dxccCode,
    qsoDateUtc: row.qsoDateUtc,
    timeOnUtc: row.timeOnUtc,
    freqMHz: row.freqMHz,
    band: row.band,
    mode: row.mode,
    rstSent: row.rstSent,
    rstRcvd: row.rstRcvd,
    name: row.name,
    notes: row.notes,
    qth: row.qth,
    state: row.state,
    gridSquare: row.gridSquare,
    serialSent: row.serialSent,
    serialRcvd: row.serialRcvd,
    ownCall: row.ownCall,
    activationId: row.activationId,
    sessionId: row.sessionId,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    confirmed: row.confirmed === 1,
    references: splitList(row.referenceList),
    ownReferences: splitList(row.ownReferenceList),
    importedRecord: JSON.parse(row.importedJson ?? 'null'),
  };
}

/** Returns the distinct items of a comma-separated column. */
export function splitList(list: string | null): string[] {
  return list ? [...new Set(list.split(','))] : [];
}
