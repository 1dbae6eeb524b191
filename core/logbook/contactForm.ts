import * as v from 'valibot';

import { parseCallsign } from '@/core/callsign/parseCallsign';
import { formatInteger } from '@/core/text/formatCount';
import { normalizeTypedText } from '@/core/text/normalizeTypedText';

import type { ContactDetails } from './Contact';
import {
  CALLSIGN_MESSAGE,
  createFieldSchema,
  createFrequencySchema,
  createTuning,
  createTuningValues,
  referencesSchema,
  validateIfEdited,
} from './formFields';
import { parseRst } from './parseRst';
import { formatReferences } from './references';
import { formatIsoDate, formatTime, parseDate, parseTime } from './utcDateTime';

/** ContactDetails as the user types them. */
export type ContactFormValues = ReturnType<typeof createFormValues>;

/** At four bytes a character, the longest value that AdifReader accepts has room. */
const MAX_TEXT_LENGTH = 100_000;

const textSchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(
    MAX_TEXT_LENGTH,
    `Enter at most ${formatInteger(MAX_TEXT_LENGTH)} characters.`,
  ),
);

const rstSchema = createFieldSchema(
  parseRst,
  'Enter a report like 579: R is 1 to 5, S and T are 1 to 9.',
);
const serialSchema = createPatternSchema(
  /^\d{0,6}$/,
  'Enter a number, like 42.',
);

const FIELD_SCHEMAS = {
  callsign: createFieldSchema(parseCallsign, CALLSIGN_MESSAGE),
  qsoDateUtc: createFieldSchema(
    parseDate,
    'Enter year, month and day, like 20261231.',
  ),
  timeOnUtc: createFieldSchema(parseTime, 'Enter a time from 00:00 to 23:59.'),
  rstSent: rstSchema,
  rstRcvd: rstSchema,
  name: textSchema,
  notes: textSchema,
  qth: textSchema,
  state: createPatternSchema(/^[A-Z0-9]{0,4}$/, 'Enter its code, like MA.'),
  gridSquare: createPatternSchema(
    /^([A-R]{2}\d\d([A-X]{2}(\d\d)?)?)?$/,
    'Enter 4, 6 or 8 characters, like FN42 or FN42AB.',
  ),
  references: referencesSchema,
  serialSent: serialSchema,
  serialRcvd: serialSchema,
  ownCall: createFieldSchema(
    (text) => text.trim() && parseCallsign(text),
    CALLSIGN_MESSAGE,
  ),
  ownReferences: referencesSchema,
};

function createPatternSchema(pattern: RegExp, message: string) {
  return createFieldSchema((text) => {
    const value = normalizeTypedText(text).replace(/\s/g, '');
    return pattern.test(value) ? value : null;
  }, message);
}

/** Validates the ContactFormValues of a form that opened with `initial`. */
export function createContactFormSchema(initial: ContactDetails) {
  const initialValues = createFormValues(initial);
  const names = Object.keys(FIELD_SCHEMAS) as (keyof typeof FIELD_SCHEMAS)[];
  const fieldSchemas = Object.fromEntries(
    names.map((name) => [
      name,
      validateIfEdited<string | string[]>(
        FIELD_SCHEMAS[name],
        initialValues[name],
        initial[name],
      ),
    ]),
  ) as typeof FIELD_SCHEMAS;

  return v.pipe(
    v.object({
      ...fieldSchemas,
      callsign: (initial.callsign ? fieldSchemas : FIELD_SCHEMAS).callsign,
      frequency: createFrequencySchema(initial),
      band: v.nullable(v.string()),
      dxccCode: v.nullable(v.number()),
      confirmed: v.boolean(),
    }),
    v.transform(({ frequency, band, ...details }): ContactDetails => ({
      ...details,
      ...createTuning(frequency, band),
    })),
  );
}

export function createFormValues(details: ContactDetails) {
  return {
    callsign: details.callsign,
    dxccCode: details.dxccCode,
    qsoDateUtc: formatIsoDate(details.qsoDateUtc),
    timeOnUtc: formatTime(details.timeOnUtc),
    ...createTuningValues(details),
    rstSent: details.rstSent,
    rstRcvd: details.rstRcvd,
    name: details.name,
    notes: details.notes,
    confirmed: details.confirmed,
    qth: details.qth,
    state: details.state,
    gridSquare: details.gridSquare,
    references: formatReferences(details.references),
    serialSent: details.serialSent,
    serialRcvd: details.serialRcvd,
    ownCall: details.ownCall,
    ownReferences: formatReferences(details.ownReferences),
  };
}
