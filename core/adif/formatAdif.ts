import type { ContactDetails } from '@/core/logbook/Contact';
import { formatFrequency } from '@/core/logbook/parseFrequency';

/** In ADIF a file that starts with `<` has no header, so text comes first. */
export const EXPORT_TITLE = 'Zerobeat logbook';
export const ADIF_HEADER = `${EXPORT_TITLE}\n<ADIF_VER:5>3.1.4 <EOH>\n`;

/** Returns a whole ADIF file. `ownCall` is empty if the user has not set it. */
export function formatAdif(
  contacts: readonly ContactDetails[],
  ownCall: string,
): string {
  return ADIF_HEADER + formatRecords(contacts, ownCall);
}

/** Returns one line per contact. Importers reject empty fields, so none is written. */
export function formatRecords(
  contacts: readonly ContactDetails[],
  ownCall: string,
): string {
  const encoder = new TextEncoder();
  const formatField = ([name, value]: [string, string | null]) =>
    value ? `<${name}:${encoder.encode(value).length}>${value} ` : '';
  return contacts
    .map((contact) => Object.entries(createFields(contact, ownCall)))
    .map((fields) => `${fields.map(formatField).join('')}<EOR>\n`)
    .join('');
}

function createFields(contact: ContactDetails, ownCall: string) {
  return {
    CALL: contact.callsign,
    QSO_DATE: contact.qsoDateUtc,
    TIME_ON: contact.timeOnUtc,
    BAND: contact.band,
    FREQ: contact.freqMHz ? formatFrequency(contact.freqMHz) : null,
    MODE: 'CW',
    RST_SENT: contact.rstSent,
    RST_RCVD: contact.rstRcvd,
    NAME: contact.name,
    COMMENT: contact.notes,
    QSL_RCVD: contact.confirmed ? 'Y' : 'N',
    STATION_CALLSIGN: ownCall,
  };
}
