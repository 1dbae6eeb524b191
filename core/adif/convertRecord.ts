import { parseCallsign } from '@/core/callsign/parseCallsign';
import { deriveActivationId } from '@/core/logbook/activation';
import type { Contact, ContactDetails } from '@/core/logbook/Contact';
import { createContact } from '@/core/logbook/createContact';
import { formatIsoDate, formatTime } from '@/core/logbook/utcDateTime';

import type { ParsedRecord } from './AdifReader';
import type { AdifFields } from './AdifRecord';
import { APP_FIELDS } from './applicationFields';
import { readDetails, writeDetails } from './contactFields';
import type { FileOrigin } from './detectOrigin';
import { hasFrequency } from './mappings/tuningMappings';
import { deriveContactId, hashRecord } from './recordIdentity';

export type RejectionReason =
  | 'otherMode'
  | 'missingMode'
  | 'invalidCallsign'
  | 'invalidDate'
  | 'invalidTime'
  | 'wrongLength'
  | 'incomplete';

export type ConversionWarning =
  'unusualCallsign' | 'frequencyOutOfBand' | 'lengthCorrected';

export interface Conversion {
  contact: Contact;
  /**
   * Set if another logger has written a record that the app exported. It is
   * the ID to use if that logger has copied the record to make a new contact.
   */
  fallbackId?: string;
  hash: number;
  warnings: ConversionWarning[];
}

/** CW, as ADIF, radios (`CW-R`) and emission designators (`A1A`) name it. */
const CW_MODE_PATTERN = /^(P?CW(-?[RUL])?|A1A?)$/i;
/** Also matches a listener's number (`F-12345`) and a doubtful call (`K1AB?`). */
const UNUSUAL_CALLSIGN_PATTERN = /^(?=.*[A-Z])(?=.*\d).{3,32}$/;
/** A guess at the end of one of these could log the wrong contact. */
const KEY_FIELDS = ['CALL', 'QSO_DATE', 'TIME_ON', 'BAND', 'FREQ', 'MODE'];
const METADATA_FIELDS: string[] = [
  APP_FIELDS.id,
  APP_FIELDS.updatedAt,
  APP_FIELDS.activationId,
];

/** Returns the CW contact that `record` describes, or why it describes none. */
export function convertRecord(
  record: ParsedRecord,
  origin: FileOrigin,
): Conversion | { rejectionReason: RejectionReason } {
  const recordFault = findRecordFault(record);
  if (recordFault) {
    return { rejectionReason: recordFault };
  }
  const fields = selectKeptFields(record.fields, origin);
  const details = readDetails(fields);
  const detailFault = findDetailFault(details);
  if (detailFault) {
    return { rejectionReason: detailFault };
  }

  const exportedUpdatedAt = readUpdatedAt(record.fields);
  const exportedId = exportedUpdatedAt && record.fields[APP_FIELDS.id];
  const derivedActivationId = deriveActivationId(details);
  const hash = hashRecord(record.fields);
  const derivedId = deriveContactId(details, hash);
  const fallbackId =
    exportedId && origin !== 'zerobeat' ? derivedId : undefined;
  // The time of the import would outrank an earlier edit on another phone.
  const updatedAt = exportedUpdatedAt ?? formatStartTimestamp(details);
  // Version 1.0 exported only details, with line breaks that COMMENT forbids.
  const hasOnlyDetails = origin === 'zerobeat' && !exportedId;
  const contact = createContact(details, {
    id: exportedId || derivedId,
    sessionId: null,
    activationId:
      derivedActivationId &&
      (record.fields[APP_FIELDS.activationId] || derivedActivationId),
    importedRecord: {
      fields: hasOnlyDetails ? writeDetails(details) : fields,
      dataTypes: record.dataTypes,
    },
    createdAt: updatedAt,
    updatedAt,
  });
  const warnings = findWarnings(record, details);
  return { contact, fallbackId, hash, warnings };
}

function formatStartTimestamp(details: ContactDetails): string {
  return `${formatIsoDate(details.qsoDateUtc)}T${formatTime(details.timeOnUtc)}:00.000Z`;
}

/** Returns when the contact of an exported record was last changed, or null. */
function readUpdatedAt(fields: AdifFields): string | null {
  const text = fields[APP_FIELDS.updatedAt];
  // toJSON returns null for an invalid date.
  return text ? new Date(text).toJSON() : null;
}

function findRecordFault(record: ParsedRecord): RejectionReason | null {
  const { MODE, SUBMODE, APP_LOTW_MODE } = record.fields;
  const mode = (MODE || SUBMODE || APP_LOTW_MODE)?.trim();
  if (!record.isComplete) {
    return 'incomplete';
  }
  if (record.overlongFieldNames.some((name) => KEY_FIELDS.includes(name))) {
    return 'wrongLength';
  }
  if (!mode) {
    return 'missingMode';
  }
  return CW_MODE_PATTERN.test(mode) ? null : 'otherMode';
}

function findDetailFault(details: ContactDetails): RejectionReason | null {
  const { callsign, qsoDateUtc, timeOnUtc } = details;
  if (!UNUSUAL_CALLSIGN_PATTERN.test(callsign) && !parseCallsign(callsign)) {
    return 'invalidCallsign';
  }
  if (!qsoDateUtc) {
    return 'invalidDate';
  }
  return timeOnUtc ? null : 'invalidTime';
}

function selectKeptFields(fields: AdifFields, origin: FileOrigin): AdifFields {
  const keptFields: AdifFields = {};
  for (const name in fields) {
    if (fields[name] && !METADATA_FIELDS.includes(name)) {
      keptFields[name] = fields[name];
    }
  }
  if (origin === 'lotw' && keptFields.QSL_RCVD) {
    keptFields.LOTW_QSL_RCVD ??= keptFields.QSL_RCVD;
  }
  if (origin === 'eqslInbox') {
    keptFields.EQSL_QSL_RCVD ??= 'Y';
    keptFields[APP_FIELDS.isReceivedCard] = 'Y';
  }
  return keptFields;
}

function findWarnings(
  record: ParsedRecord,
  { callsign, freqMHz }: ContactDetails,
): ConversionWarning[] {
  const warnings: ConversionWarning[] = [];
  if (parseCallsign(callsign) === null) {
    warnings.push('unusualCallsign');
  }
  if (freqMHz === null && hasFrequency(record.fields)) {
    warnings.push('frequencyOutOfBand');
  }
  if (record.overlongFieldNames.length > 0) {
    warnings.push('lengthCorrected');
  }
  return warnings;
}
