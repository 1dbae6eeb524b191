import { writeDetails } from '@/core/adif/contactFields';
import { findEntity } from '@/core/callsign/entities';

import type { Contact, ContactDetails, ContactMetadata } from './Contact';

/** Completes `details` with the country of its `dxccCode` or call sign. */
export function createContact(
  details: ContactDetails,
  metadata: ContactMetadata,
): Contact {
  const entity = findEntity(details);
  // A spread of this size would take a tenth of an import's time.
  return {
    callsign: details.callsign,
    qsoDateUtc: details.qsoDateUtc,
    timeOnUtc: details.timeOnUtc,
    band: details.band,
    freqMHz: details.freqMHz,
    rstSent: details.rstSent,
    rstRcvd: details.rstRcvd,
    name: details.name,
    notes: details.notes,
    confirmed: details.confirmed,
    dxccCode: details.dxccCode,
    qth: details.qth,
    state: details.state,
    gridSquare: details.gridSquare,
    references: details.references,
    serialSent: details.serialSent,
    serialRcvd: details.serialRcvd,
    ownCall: details.ownCall,
    ownReferences: details.ownReferences,
    id: metadata.id,
    sessionId: metadata.sessionId,
    activationId: metadata.activationId,
    importedRecord: metadata.importedRecord,
    createdAt: metadata.createdAt,
    updatedAt: metadata.updatedAt,
    countryName: entity?.countryName ?? null,
    dxccPrefix: entity?.dxccPrefix ?? null,
    mode: 'CW',
  };
}

/** Returns `contact` after the user has made `changes` at `timeMs`. */
export function editContact(
  contact: Contact,
  changes: Partial<ContactDetails>,
  timeMs: number,
): Contact {
  const details = { ...contact, ...changes };
  const { importedRecord } = contact;
  return createContact(details, {
    ...contact,
    importedRecord: importedRecord && {
      ...importedRecord,
      fields: writeDetails(details, importedRecord.fields),
    },
    updatedAt: getNextUpdatedAt(contact, timeMs),
  });
}

/** Increases even if the clock does not, since import keeps the later version. */
function getNextUpdatedAt(contact: Contact, timeMs: number): string {
  const minTimeMs = Date.parse(contact.updatedAt) + 1;
  return new Date(Math.max(timeMs, minTimeMs)).toISOString();
}
