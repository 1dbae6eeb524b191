import * as v from 'valibot';

import { parseCallsign } from '@/core/callsign/parseCallsign';

import type { ActivationDetails } from './activation';
import {
  CALLSIGN_MESSAGE,
  createFieldSchema,
  createFrequencySchema,
  createTuning,
  createTuningValues,
  referencesSchema,
} from './formFields';
import { formatReferences } from './references';

/** Validates the values of a form that opened with `initial`. */
export function createActivationFormSchema(initial: ActivationDetails) {
  return v.pipe(
    v.object({
      references: v.pipe(
        referencesSchema,
        v.nonEmpty('Enter your park or summit, like US-1234 or W7Y/TT-172.'),
      ),
      ownCall: createFieldSchema(parseCallsign, CALLSIGN_MESSAGE),
      frequency: createFrequencySchema(initial),
      band: v.nullable(v.string()),
    }),
    v.transform(({ frequency, band, ...details }): ActivationDetails => ({
      ...details,
      ...createTuning(frequency, band),
    })),
  );
}

export function createActivationFormValues(details: ActivationDetails) {
  return {
    references: formatReferences(details.references),
    ownCall: details.ownCall,
    ...createTuningValues(details),
  };
}
