import type { Contact } from '@/core/logbook/Contact';

import type { AdifFields } from './AdifRecord';
import { APP_FIELDS } from './applicationFields';
import { writeDetails } from './contactFields';

/** In ADIF a file that starts with `<` has no header, so text comes first. */
export const EXPORT_TITLE = 'Zerobeat logbook';

const NON_ASCII_PATTERN = /[^ -~]/;

export function formatHeader(title = EXPORT_TITLE): string {
  return `${title}\n<ADIF_VER:5>3.1.4 <EOH>\n`;
}

/** Returns the record from which an import restores `contact`. */
export function formatContact(contact: Contact): string {
  const { importedRecord } = contact;
  const fields = writeDetails(contact, importedRecord?.fields);
  fields[APP_FIELDS.activationId] = contact.activationId ?? '';
  fields[APP_FIELDS.id] = contact.id;
  fields[APP_FIELDS.updatedAt] = contact.updatedAt;
  return formatRecord(fields, importedRecord?.dataTypes);
}

/** Importers reject empty fields, so none is written. */
export function formatRecord(
  fields: AdifFields,
  dataTypes: AdifFields = {},
): string {
  let text = '';
  for (const name in fields) {
    const value = fields[name];
    if (value) {
      const typeSuffix = dataTypes[name] ? `:${dataTypes[name]}` : '';
      text += `<${name}:${countBytes(value)}${typeSuffix}>${value} `;
    }
  }
  return `${text}<EOR>\n`;
}

function countBytes(value: string): number {
  return NON_ASCII_PATTERN.test(value)
    ? new TextEncoder().encode(value).length
    : value.length;
}
