import type { Contact } from '@/core/logbook/Contact';
import { createContact } from '@/core/logbook/createContact';
import { convertToTimeMs } from '@/core/logbook/utcDateTime';

import type { AdifFields } from './AdifRecord';
import { readDetails, writeDetails } from './contactFields';
import type { FileOrigin } from './detectOrigin';
import { selectExtraFields } from './extraFields';
import { findAdditions } from './findAdditions';
import { convertReportsToOwnSide } from './mappings/reportMappings';

export interface Merge {
  outcome: 'filled' | 'updated' | 'unchanged';
  merged: Contact;
}

/** The details in which a second value is worth the user's attention. */
const COMPARED_DETAILS = [
  'rstSent',
  'rstRcvd',
  'name',
  'notes',
  'qth',
  'state',
  'gridSquare',
] as const;

/**
 * Merges the contact that a record describes into its match. Only an edit
 * changes `updatedAt`, so that a fill cannot outrank another phone's edit.
 */
export function mergeContacts(
  existing: Contact,
  incoming: Contact,
  { origin, isReexported }: { origin: FileOrigin; isReexported: boolean },
): Merge {
  const hasSameId = existing.id === incoming.id;
  if (hasSameId && incoming.updatedAt > existing.updatedAt) {
    return { outcome: 'updated', merged: replaceContact(existing, incoming) };
  }
  const fields = getFields(incoming);
  if (hasAllFields(getFields(existing), fields)) {
    return { outcome: 'unchanged', merged: existing };
  }
  // An older version must not bring back what the user has since removed,
  // but another logger adds to an exported record and keeps its `updatedAt`.
  const isOutdated =
    hasSameId && incoming.updatedAt < existing.updatedAt && !isReexported;
  const newFields = isOutdated ? selectExtraFields(fields) : fields;
  const merged = fillContact(
    existing,
    incoming,
    origin === 'lotw' ? convertLotwStatus(newFields) : newFields,
  );
  return { outcome: merged === existing ? 'unchanged' : 'filled', merged };
}

/** True if two contacts with one ID differ in a way that no edit explains. */
export function isCopy(existing: Contact, incoming: Contact): boolean {
  return (
    existing.updatedAt === incoming.updatedAt &&
    (existing.callsign !== incoming.callsign ||
      convertToTimeMs(existing) !== convertToTimeMs(incoming))
  );
}

/** True if `incoming` states a report or text that `merged` does not contain. */
export function hasOtherValues(merged: Contact, incoming: Contact): boolean {
  return COMPARED_DETAILS.some(
    (name) =>
      merged[name] !== incoming[name] &&
      !merged[name].toUpperCase().includes(incoming[name].toUpperCase()),
  );
}

/** True if the record of `incoming` holds every field of `merged`. */
export function isRestoredBy(merged: Contact, incoming: Contact): boolean {
  return hasAllFields(getFields(incoming), getFields(merged));
}

/** Keeps what other imports gave `existing`, which `newer` may never have had. */
function replaceContact(existing: Contact, newer: Contact): Contact {
  const { sessionId, createdAt, importedRecord } = existing;
  const keptFields = selectExtraFields(getFields(existing));
  for (const name of importedRecord?.filledNames ?? []) {
    keptFields[name] = importedRecord?.fields[name];
  }
  return fillContact({ ...newer, sessionId, createdAt }, existing, keptFields);
}

/** Returns `contact` itself if the `sourceFields` of `source` add nothing. */
function fillContact(
  contact: Contact,
  source: Contact,
  sourceFields: AdifFields,
): Contact {
  const oldFields = convertReportsToOwnSide(
    writeDetails(contact, getFields(contact)),
  );
  const additions = findAdditions(
    oldFields,
    convertReportsToOwnSide(sourceFields),
  );
  const addedNames = Object.keys(additions);
  if (addedNames.length === 0) {
    return contact;
  }

  const fields = { ...oldFields, ...additions };
  const details = readDetails(fields);
  const activationId = contact.activationId ?? source.activationId;
  const { dataTypes, filledNames = [] } = contact.importedRecord ?? {};
  return createContact(details, {
    ...contact,
    activationId: details.ownReferences.length > 0 ? activationId : null,
    importedRecord: {
      fields,
      dataTypes: { ...source.importedRecord?.dataTypes, ...dataTypes },
      filledNames: [...new Set([...filledNames, ...addedNames])],
    },
  });
}

function getFields(contact: Contact): AdifFields {
  return contact.importedRecord?.fields ?? {};
}

function hasAllFields(fields: AdifFields, subset: AdifFields): boolean {
  return Object.keys(subset).every((name) => fields[name] === subset[name]);
}

/** In a LoTW report `QSL_RCVD` is LoTW's confirmation, not a paper card. */
function convertLotwStatus(fields: AdifFields): AdifFields {
  const { QSL_RCVD, QSLRDATE, ...otherFields } = fields;
  return { LOTW_QSLRDATE: QSLRDATE, ...otherFields };
}
