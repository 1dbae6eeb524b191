import * as v from 'valibot';

import {
  MAX_CALLSIGN_LENGTH,
  MIN_CALLSIGN_LENGTH,
} from '@/core/callsign/parseCallsign';

import { findBandName } from './bands';
import type { Tuning } from './Contact';
import {
  formatFrequency,
  MAX_FREQ_MHZ,
  MIN_FREQ_MHZ,
  parseFrequency,
} from './parseFrequency';
import { filterByProgramme, parseReferences } from './references';

/** A Tuning as the user enters it. `band` counts only without a frequency. */
export interface TuningFormValues {
  frequency: string;
  band: string | null;
}

type TextSchema<Value> = v.GenericSchema<string, Value>;

export const CALLSIGN_MESSAGE = `Enter a call sign of ${MIN_CALLSIGN_LENGTH} to ${MAX_CALLSIGN_LENGTH} letters and digits, like K1ABC or K1ABC/P.`;

/** A text field that `parse` converts, or rejects by returning null. */
export function createFieldSchema<Value>(
  parse: (text: string) => Value | null,
  message: string,
): TextSchema<Value> {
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

/** An imported value may break any rule, so `schema` applies once it is edited. */
export function validateIfEdited<Value>(
  schema: TextSchema<Value>,
  savedText: string,
  savedValue: Value,
): TextSchema<Value> {
  const uneditedSchema = v.pipe(
    v.string(),
    v.transform(() => savedValue),
  );
  return v.lazy((text) => (text === savedText ? uneditedSchema : schema));
}

export const referencesSchema: TextSchema<string[]> = v.pipe(
  createFieldSchema(
    parseReferences,
    'Enter references like US-1234, W7Y/TT-172 or KFF-1234, with commas between them.',
  ),
  v.check(
    (references) =>
      filterByProgramme(references, 'SOTA').length <= 1 &&
      filterByProgramme(references, 'WWFF').length <= 1,
    'SOTA and WWFF each allow one reference at a time.',
  ),
);

/** Gives 0 for an empty field. */
export function createFrequencySchema(saved: Tuning): TextSchema<number> {
  return validateIfEdited(
    createFieldSchema(
      (text) => (text.trim() === '' ? 0 : parseFrequency(text)),
      `Enter ${MIN_FREQ_MHZ} to ${MAX_FREQ_MHZ} MHz, like 14.025, or leave it empty and pick a band.`,
    ),
    createTuningValues(saved).frequency,
    saved.freqMHz ?? 0,
  );
}

/** `freqMHz` is the output of createFrequencySchema. */
export function createTuning(freqMHz: number, band: string | null): Tuning {
  return freqMHz
    ? { freqMHz, band: findBandName(freqMHz) }
    : { freqMHz: null, band };
}

export function createTuningValues(tuning: Tuning): TuningFormValues {
  const { freqMHz, band } = tuning;
  return { frequency: freqMHz === null ? '' : formatFrequency(freqMHz), band };
}
