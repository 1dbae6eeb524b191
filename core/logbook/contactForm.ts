import * as v from 'valibot';

import {
  MAX_CALLSIGN_LENGTH,
  MIN_CALLSIGN_LENGTH,
  parseCallsign,
} from '@/core/callsign/parseCallsign';

import { findBandName } from './bands';
import type { ContactDetails, Tuning } from './Contact';
import type { ContactPrefill } from './ContactPrefill';
import {
  formatFrequency,
  MAX_FREQ_MHZ,
  MIN_FREQ_MHZ,
  parseFrequency,
} from './parseFrequency';
import { DEFAULT_RST, parseRst } from './parseRst';
import {
  formatIsoDate,
  formatTime,
  getUtcDateTime,
  parseDate,
  parseTime,
} from './utcDateTime';

/** ContactDetails as the user types them. */
export interface ContactFormValues extends Omit<ContactDetails, 'freqMHz'> {
  frequency: string;
}

const ERROR_MESSAGES = {
  callsign: `Enter a call sign of ${MIN_CALLSIGN_LENGTH} to ${MAX_CALLSIGN_LENGTH} letters and digits, like K1ABC or K1ABC/P.`,
  date: 'Enter year, month and day, like 20261231.',
  time: 'Enter a time from 00:00 to 23:59.',
  frequency: `Enter ${MIN_FREQ_MHZ} to ${MAX_FREQ_MHZ} MHz, like 14.025, or leave it empty and pick a band.`,
  rst: 'Enter a report like 579: R is 1 to 5, S and T are 1 to 9.',
};

/** A text field that `parse` converts, or rejects by returning null. */
function createFieldSchema<Value>(
  parse: (text: string) => Value | null,
  message: string,
) {
  return v.pipe(
    v.string(),
    v.rawTransform<string, Value>(({ dataset, addIssue, NEVER }) => {
      const value = parse(dataset.value);
      if (value === null) {
        addIssue({ message });
        return NEVER;
      }
      return value;
    }),
  );
}

/** An imported report may be empty or like `579K`. It is valid until edited. */
function createRstSchema(initialRst: string) {
  return createFieldSchema(
    (text) => (text === initialRst ? text : parseRst(text)),
    ERROR_MESSAGES.rst,
  );
}

/** Validates the ContactFormValues of a form that opened with `initial`. */
export function createContactFormSchema(initial: ContactDetails) {
  return v.pipe(
    v.object({
      callsign: createFieldSchema(parseCallsign, ERROR_MESSAGES.callsign),
      qsoDateUtc: createFieldSchema(parseDate, ERROR_MESSAGES.date),
      timeOnUtc: createFieldSchema(parseTime, ERROR_MESSAGES.time),
      frequency: createFieldSchema(
        (text) => (text.trim() === '' ? 'unknown' : parseFrequency(text)),
        ERROR_MESSAGES.frequency,
      ),
      band: v.nullable(v.string()),
      rstSent: createRstSchema(initial.rstSent),
      rstRcvd: createRstSchema(initial.rstRcvd),
      name: v.pipe(v.string(), v.trim()),
      notes: v.pipe(v.string(), v.trim()),
      confirmed: v.boolean(),
    }),
    v.transform(({ frequency, ...details }): ContactDetails =>
      frequency === 'unknown'
        ? { ...details, freqMHz: null }
        : { ...details, freqMHz: frequency, band: findBandName(frequency) },
    ),
  );
}

export function createFormValues(details: ContactDetails): ContactFormValues {
  return {
    callsign: details.callsign,
    qsoDateUtc: formatIsoDate(details.qsoDateUtc),
    timeOnUtc: formatTime(details.timeOnUtc),
    frequency: details.freqMHz === null ? '' : formatFrequency(details.freqMHz),
    band: details.band,
    rstSent: details.rstSent,
    rstRcvd: details.rstRcvd,
    name: details.name,
    notes: details.notes,
    confirmed: details.confirmed,
  };
}

/** Returns what a contact logged at `timeMs` starts with. */
export function createDefaultDetails(
  prefill: ContactPrefill,
  recentTuning: Tuning | null,
  timeMs: number,
): ContactDetails {
  return {
    callsign: prefill.callsign ?? '',
    ...getUtcDateTime(timeMs),
    freqMHz: recentTuning?.freqMHz ?? null,
    band: recentTuning?.band ?? null,
    rstSent: prefill.rstSent ?? DEFAULT_RST,
    rstRcvd: prefill.rstRcvd ?? DEFAULT_RST,
    name: prefill.name ?? '',
    notes: '',
    confirmed: false,
  };
}
