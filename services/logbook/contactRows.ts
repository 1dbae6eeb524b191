import type { Contact } from '@/core/logbook/Contact';

/** The columns that hold the Contact property of the same name. */
export const CONTACT_COLUMNS = [
  'id',
  'callsign',
  'countryName',
  'dxccPrefix',
  'qsoDateUtc',
  'timeOnUtc',
  'freqMHz',
  'band',
  'mode',
  'rstSent',
  'rstRcvd',
  'name',
  'notes',
  'confirmed',
  'sessionId',
  'createdAt',
  'updatedAt',
] as const satisfies (keyof Contact)[];

export const CONTACT_COLUMN_LIST = CONTACT_COLUMNS.join(', ');

/** SQLite has no boolean type. */
export type ContactRow = Omit<Contact, 'confirmed'> & { confirmed: number };

export function convertToContact(row: ContactRow): Contact {
  return { ...row, confirmed: row.confirmed === 1 };
}

export function convertToRow(contact: Contact): ContactRow {
  return { ...contact, confirmed: Number(contact.confirmed) };
}

/** Returns `count` comma-separated copies of `placeholder`. */
export function repeatPlaceholder(count: number, placeholder = '?'): string {
  return Array(count).fill(placeholder).join(', ');
}
