import { parseCallsign } from '@/core/callsign/parseCallsign';
import { BAND_NAMES, findBandName } from '@/core/logbook/bands';
import type { ContactDetails, Tuning } from '@/core/logbook/Contact';
import { MAX_FREQ_MHZ, parseFrequency } from '@/core/logbook/parseFrequency';
import { parseRst } from '@/core/logbook/parseRst';
import { parseDate, parseTime } from '@/core/logbook/utcDateTime';

import type { AdifFields, AdifRecord } from './AdifReader';

export type RejectionReason =
  | 'otherMode'
  | 'missingMode'
  | 'invalidCallsign'
  | 'invalidDate'
  | 'invalidTime'
  | 'unsupportedBand'
  | 'wrongLength'
  | 'incomplete';

export type ConversionWarning = 'frequencyDropped' | 'unreadableText';

type Conversion =
  | { details: ContactDetails; warnings: ConversionWarning[] }
  | { rejectionReason: RejectionReason };

const CONFIRMATION_FIELDS = [
  'QSL_RCVD',
  'LOTW_QSL_RCVD',
  'EQSL_QSL_RCVD',
  'DCL_QSL_RCVD',
];

/** The fields whose values reach a Contact. */
export const KEPT_FIELDS: ReadonlySet<string> = new Set([
  'CALL',
  'QSO_DATE',
  'TIME_ON',
  'BAND',
  'FREQ',
  'MODE',
  'RST_SENT',
  'RST_RCVD',
  'NAME',
  'COMMENT',
  'NOTES',
  'NAME_INTL',
  'COMMENT_INTL',
  'NOTES_INTL',
  ...CONFIRMATION_FIELDS,
]);

/** CW, as ADIF, radios (`CW-R`) and emission designators (`A1A`) name it. */
const CW_MODE_PATTERN = /^(P?CW(-?[RUL])?|A1A?)$/i;
/** Yes, or verified for an award. */
const CONFIRMED_PATTERN = /^\s*[YV]/i;
const REPLACEMENT_CHARACTER = '\ufffd';

/** Returns the CW contact that `record` describes, or why it describes none. */
export function convertRecord(
  record: AdifRecord,
  header: AdifFields,
): Conversion {
  const mode = record.fields.MODE?.trim();
  if (!record.isComplete) {
    return { rejectionReason: 'incomplete' };
  }
  if (record.truncatedFieldNames.some((name) => KEPT_FIELDS.has(name))) {
    return { rejectionReason: 'wrongLength' };
  }
  if (!mode || !CW_MODE_PATTERN.test(mode)) {
    return { rejectionReason: mode ? 'otherMode' : 'missingMode' };
  }
  const isEqslInbox = header.PROGRAMID?.startsWith('eQSL.cc DownloadInBox');
  return convertFields(
    isEqslInbox ? convertReceivedCard(record.fields) : record.fields,
  );
}

/** An eQSL inbox holds the other stations' cards, with the report that they sent. */
function convertReceivedCard(fields: AdifFields): AdifFields {
  return {
    ...fields,
    RST_SENT: fields.RST_RCVD,
    RST_RCVD: fields.RST_SENT,
    EQSL_QSL_RCVD: 'Y',
  };
}

function convertFields(fields: AdifFields): Conversion {
  const callsign = parseCallsign(fields.CALL ?? '');
  if (callsign === null) {
    return { rejectionReason: 'invalidCallsign' };
  }
  const qsoDateUtc = parseDate(fields.QSO_DATE ?? '');
  if (qsoDateUtc === null) {
    return { rejectionReason: 'invalidDate' };
  }
  const timeOnUtc = parseTime(fields.TIME_ON ?? '');
  if (timeOnUtc === null) {
    return { rejectionReason: 'invalidTime' };
  }
  const tuning = readTuning(fields);
  if (tuning === null) {
    return { rejectionReason: 'unsupportedBand' };
  }

  const details = {
    callsign,
    qsoDateUtc,
    timeOnUtc,
    freqMHz: tuning.freqMHz,
    band: tuning.band,
    rstSent: readRst(fields.RST_SENT),
    rstRcvd: readRst(fields.RST_RCVD),
    name: readText(fields.NAME_INTL || fields.NAME),
    notes: readNotes(fields),
    confirmed: CONFIRMATION_FIELDS.some((name) =>
      CONFIRMED_PATTERN.test(fields[name] ?? ''),
    ),
  };
  return { details, warnings: findWarnings(fields, details) };
}

/** Loggers write an unknown frequency as an empty field or as zero. */
function hasFrequency({ FREQ = '' }: AdifFields): boolean {
  return /[1-9]/.test(FREQ);
}

/** Returns null outside 160m to 70cm. BAND wins over a FREQ that contradicts it. */
function readTuning(fields: AdifFields): Tuning | null {
  const freqMHz = parseFrequency(fields.FREQ ?? '');
  const derivedBand = freqMHz === null ? null : findBandName(freqMHz);
  const bandText = fields.BAND?.replace(/\s/g, '').toLowerCase();
  if (bandText) {
    const band = BAND_NAMES.find(
      (name) => name === bandText || name === `${bandText}m`,
    );
    return band
      ? { band, freqMHz: band === derivedBand ? freqMHz : null }
      : null;
  }
  // FREQ is in MHz, so 14025 is a mistake for 20m but 10368 is microwave.
  const isSupported =
    derivedBand !== null ||
    (freqMHz !== null && parseFloat(fields.FREQ ?? '') <= MAX_FREQ_MHZ);
  return isSupported || !hasFrequency(fields)
    ? { freqMHz, band: derivedBand }
    : null;
}

/** A report in another form, such as `579K`, is kept as it is. */
function readRst(value = ''): string {
  return parseRst(value) ?? value.trim();
}

function readText(value = ''): string {
  return value.replace(/\r\n/g, '\n').trim();
}

function readNotes(fields: AdifFields): string {
  const comment = readText(fields.COMMENT_INTL || fields.COMMENT);
  const notes = readText(fields.NOTES_INTL || fields.NOTES);
  return comment === notes ? comment : `${comment}\n${notes}`.trim();
}

function findWarnings(
  fields: AdifFields,
  { freqMHz, name, notes }: ContactDetails,
): ConversionWarning[] {
  const warnings: ConversionWarning[] = [];
  if (freqMHz === null && hasFrequency(fields)) {
    warnings.push('frequencyDropped');
  }
  if ((name + notes).includes(REPLACEMENT_CHARACTER)) {
    warnings.push('unreadableText');
  }
  return warnings;
}
