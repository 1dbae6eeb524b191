import { deriveActivationId } from '@/core/logbook/activation';
import type { Contact } from '@/core/logbook/Contact';
import { getSeconds } from '@/core/logbook/contactTime';
import { createContact, getNextUpdatedAt } from '@/core/logbook/createContact';

import type { AdifFields } from './AdifRecord';
import { APP_FIELDS } from './applicationFields';
import { readDetails, writeDetails } from './contactFields';
import type { FileOrigin } from './detectOrigin';
import { selectExtraFields } from './extraFields';
import {
  CONFIRMATION_FIELDS,
  isPositiveStatus,
} from './mappings/confirmedMapping';
import { convertReportsToOwnSide } from './mappings/reportMappings';

const QSL_STATUS_FIELD_PATTERN = /QSL_(RCVD|SENT)$/;

/** The details in which a second value is worth the user's attention. */
const COMPARED_DETAILS = [
  'rstSent',
  'rstRcvd',
  'name',
  'notes',
  'qth',
  'state',
] as const;

/**
 * Returns `existing` with the fields that it lacks and the confirmations of
 * `incoming`, or null if `incoming` adds nothing.
 */
export function fillContact(
  existing: Contact,
  incoming: Contact,
  { origin, timeMs }: { origin: FileOrigin; timeMs: number },
): Contact | null {
  const incomingFields = incoming.importedRecord?.fields ?? {};
  if (hasAllFields(existing.importedRecord?.fields ?? {}, incomingFields)) {
    return null;
  }
  const fields = getOwnSideFields(existing);
  const offeredFields = getOwnSideFields(incoming);
  const additions = findAdditions(
    fields,
    origin === 'lotw' ? convertLotwStatus(offeredFields) : offeredFields,
  );
  if (addsSeconds(existing, incoming)) {
    additions.TIME_ON = offeredFields.TIME_ON;
  }
  const filledFields = { ...fields, ...additions };
  // One SIG_INFO cannot hold the references of two programmes.
  const details = {
    ...readDetails(filledFields),
    references: uniteLists(existing.references, incoming.references),
    ownReferences: uniteLists(existing.ownReferences, incoming.ownReferences),
  };
  const mergedFields = writeDetails(details, filledFields);
  return hasAllFields(fields, mergedFields)
    ? null
    : createContact(details, {
        ...existing,
        activationId: existing.activationId ?? deriveActivationId(details),
        importedRecord: {
          fields: mergedFields,
          dataTypes: uniteDataTypes(incoming, existing),
        },
        updatedAt: getNextUpdatedAt(existing, timeMs),
      });
}

/**
 * Returns the `newer` version of `existing`. The user cannot delete an extra
 * field, so one that only `existing` has is from another import, and stays.
 */
export function replaceContact(existing: Contact, newer: Contact): Contact {
  const newerFields = newer.importedRecord?.fields ?? {};
  const extraFields = selectExtraFields(existing.importedRecord?.fields ?? {});
  const fields = { ...newerFields, ...findAdditions(newerFields, extraFields) };
  return createContact(readDetails(fields), {
    ...newer,
    sessionId: existing.sessionId,
    createdAt: existing.createdAt,
    importedRecord: { fields, dataTypes: uniteDataTypes(existing, newer) },
  });
}

/** True if `incoming` states a report or text that `merged` does not contain. */
export function hasOtherValues(merged: Contact, incoming: Contact): boolean {
  return COMPARED_DETAILS.some(
    (name) =>
      merged[name] !== incoming[name] &&
      !merged[name].toUpperCase().includes(incoming[name].toUpperCase()),
  );
}

function hasAllFields(fields: AdifFields, subset: AdifFields): boolean {
  return Object.keys(subset).every((name) => fields[name] === subset[name]);
}

function getOwnSideFields(contact: Contact): AdifFields {
  return convertReportsToOwnSide(
    writeDetails(contact, contact.importedRecord?.fields),
  );
}

/** In a LoTW report `QSL_RCVD` is LoTW's confirmation, not a paper card. */
function convertLotwStatus(fields: AdifFields): AdifFields {
  const { QSL_RCVD, QSLRDATE, ...otherFields } = fields;
  return { LOTW_QSLRDATE: QSLRDATE, ...otherFields };
}

function findAdditions(fields: AdifFields, offered: AdifFields): AdifFields {
  const additions: AdifFields = {};
  for (const name in offered) {
    if (
      isImprovement(name, fields[name], offered[name]) &&
      !hidesOtherValue(name, fields, offered)
    ) {
      additions[name] = offered[name];
    }
  }
  if (
    fields[APP_FIELDS.isUnconfirmed] &&
    CONFIRMATION_FIELDS.some((name) => isPositiveStatus(additions[name]))
  ) {
    additions[APP_FIELDS.isUnconfirmed] = '';
  }
  return additions;
}

function isImprovement(name: string, oldValue = '', newValue = ''): boolean {
  if (oldValue === newValue || name === APP_FIELDS.isUnconfirmed) {
    return false;
  }
  return QSL_STATUS_FIELD_PATTERN.test(name)
    ? rankStatus(newValue) > rankStatus(oldValue)
    : !hasValue(name, oldValue) && hasValue(name, newValue);
}

/** `NAME_INTL` is shown in place of `NAME`, so it must spell the same name. */
function hidesOtherValue(
  name: string,
  fields: AdifFields,
  offered: AdifFields,
): boolean {
  const plainName = /^(.*)_INTL$/.exec(name)?.[1];
  return Boolean(
    plainName && fields[plainName] && fields[plainName] !== offered[plainName],
  );
}

function hasValue(name: string, value: string): boolean {
  return name === 'FREQ' ? Number(value) !== 0 : value.trim() !== '';
}

/** Orders a QSL status: absent, no, pending or ignored, yes. */
function rankStatus(status: string): number {
  if (isPositiveStatus(status)) {
    return 3;
  }
  const index = ['', 'N'].indexOf(status.trim().toUpperCase());
  return index < 0 ? 2 : index;
}

function addsSeconds(existing: Contact, incoming: Contact): boolean {
  return (
    existing.timeOnUtc === incoming.timeOnUtc &&
    getSeconds(existing) === null &&
    getSeconds(incoming) !== null
  );
}

function uniteLists(first: string[], second: string[]): string[] {
  return [...new Set([...first, ...second])];
}

function uniteDataTypes(first: Contact, second: Contact): AdifFields {
  return {
    ...first.importedRecord?.dataTypes,
    ...second.importedRecord?.dataTypes,
  };
}
